export const notifications = {
  title: 'Notifications',
  subtitle: 'For all your sites',
  channels: { critical: 'Critical alerts', warning: 'Warnings', info: 'Info' },
  descriptions: {
    critical: 'Faults, emergency stops and critical limits. Repeats until someone acknowledges.',
    warning: 'Offline devices, warning limits and routines that failed.',
    info: 'Things worth knowing that need no action.',
  },
  push: 'Push notification',
  email: 'E-mail',
  channelOf: '{{severity}}: {{channel}}',
  routineMessages: 'Messages from routines',
  routineMessagesHint: 'When a routine notifies members',
  criticalOff: "You'll only see critical alerts while the app is open.",
  permissionDenied:
    "Notifications are off for Steading on this phone, so it won't ring. Alerts still appear in the Alerts tab and the banner.",
  registrationFailed: "This phone couldn't be set up for push notifications, so it may not ring.",
  noRelay:
    "Push notifications aren't set up on this server. Alerts that would be pushed are e-mailed to you instead.",
  test: {
    title: 'Send a test alert',
    hint: 'Only to you, the way a critical alert would come',
    sending: 'Sending…',
    push: {
      sent: 'A push is on its way to this phone.',
      failed: "The push couldn't be sent. Try again later.",
      switched_off: 'No push: you have it switched off for critical alerts.',
      no_token: "No push: this phone isn't set up for notifications.",
      no_relay: "No push: it isn't set up on this server.",
    },
    email: {
      sent: 'An e-mail is on its way to {{email}}.',
      failed: "The e-mail couldn't be sent. Try again later.",
      rejected: 'The mail server refused {{email}}.',
      switched_off: 'No e-mail: you have it switched off for critical alerts.',
    },
  },
};
