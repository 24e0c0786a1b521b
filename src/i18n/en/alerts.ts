export const alerts = {
  all: 'All',
  severities: { critical: 'Critical', warning: 'Warning', info: 'Info' },
  acknowledge: 'Acknowledge',
  acknowledgeAlert: 'Acknowledge: {{title}}',
  acknowledgedBy: 'Acknowledged by {{name}}.',
  acknowledgedByFormerMember: 'Acknowledged by a former member.',
  notAcknowledged: 'Not acknowledged yet.',
  unresolved: 'Still going on.',
  resolved: {
    threshold: 'Back to normal at {{time}}.',
    offline: 'Back online at {{time}}.',
    fault: 'Cleared at {{time}}.',
    estop: 'Cleared at {{time}}.',
  },
  badge_one: '1 alert to acknowledge',
  badge_other: '{{count}} alerts to acknowledge',
  empty: {
    title: 'All quiet',
    message: "If a device faults, goes offline or crosses a limit, you'll see it here.",
    critical: 'No critical alerts',
    warning: 'No warnings',
    info: 'No info alerts',
    showAll: 'Show all alerts',
  },
  banner: {
    view: 'View',
    dismiss: 'Dismiss',
    otherSite: '{{site}}: {{title}}',
    more_one: 'And 1 more new alert.',
    more_other: 'And {{count}} more new alerts.',
    openDevice: 'Open device',
    openRoutine: 'Open routine',
    openHome: 'Open Home',
    allAlerts: 'All alerts',
  },
};

export const alertProblems = {};
