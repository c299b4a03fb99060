export const session = {
  tagline: 'Lending that reaches the end of the road.',
  email: 'Email',
  password: 'Password',
  pin: 'PIN',
  signIn: 'Sign in',
  emailInvalid: 'Enter your work email, such as ana@example.org.',
  missing: {
    password: 'Enter your password.',
    pin: 'Enter your PIN.',
  },
  wrong: {
    password: 'That password is wrong.',
    pin: 'That PIN is wrong.',
  },
  forgotPassword: 'Forgot password',
  haveInvitation: 'I have an invitation code',
  signedOut: {
    deactivated:
      'Your account was deactivated, and its data has been removed from this phone. If this is a mistake, tell your administrator.',
    keyLost:
      'This phone can no longer open your saved work, which can happen after a reset or a restore. Sign in to download everything that had been sent.',
  },
  unlock: {
    title: 'Vereda is locked',
    action: 'Unlock',
    use: {
      password: 'Use password',
      pin: 'Use PIN',
    },
    someoneElse: 'Sign in as someone else',
    expired:
      'Your sign-in has ended. Sign in again with a connection. Your unsent work is safe.',
    tooManyTries:
      'After so many wrong tries, you need a connection to sign in. Your unsent work is safe.',
    wait: 'Too many wrong tries. Try again in {{time}}.',
  },
  download: {
    title: 'Getting ready to work offline',
    progress_one: '{{count}} record downloaded',
    progress_other: '{{count}} records downloaded',
  },
  broken: {
    title: 'This screen could not be shown',
    message:
      'Your saved work is safe, and Vereda keeps sending it. If this happens again, tell your administrator.',
  },
  failed: {
    title: 'Your saved work could not be opened',
    reset: 'Start over on this phone',
    resetTitle: 'Start over on this phone?',
    resetMessage:
      'Work that was never sent will be lost for good. Everything else downloads again when you sign in.',
    resetConfirm: 'Erase and start over',
  },
} as const;
