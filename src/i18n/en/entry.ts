export const entry = {
  tagline: 'Your farm and home, watched and running wherever you are.',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter an e-mail address',
  emailInvalid: 'Enter an e-mail address like name@example.com',
  sendCode: 'Send me a code',
  noPassword: 'No password. New here? The same code creates your free account.',
  codeTitle: 'Sign in',
  codeHeading: 'Check your e-mail',
  codeMessage: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
  code: 'Code',
  codeIncomplete: 'Enter all six digits',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way',
  spamHint: "Can't find it? Look in your spam folder.",
};

export const entryProblems = {
  code_incorrect: "That code isn't right. Check the newest e-mail and try again.",
  code_expired: 'That code has expired. Send a new one.',
  mail_unavailable: "The e-mail couldn't be sent. Try again in a moment.",
  email_undeliverable: "E-mail can't be delivered to this address. Check its spelling.",
};
