export const accounts = {
  saveAndSignIn: 'Save and sign in',
  code: {
    label: 'Code',
    placeholder: '{{digits}} digits',
    incomplete: 'Enter the {{digits}} digits from the email.',
  },
  password: {
    label: 'New password',
    help: 'At least {{min}} characters. A few words work well.',
    repeat: 'Repeat the password',
    short: 'Use at least {{min}} characters.',
    long: 'That password is too long.',
    guessable:
      'Too easy to guess. Avoid your name, common words and runs such as 1234.',
    differs: 'The two passwords differ.',
  },
  invitation: {
    title: 'Accept your invitation',
    intro: 'Enter the code from your invitation, and choose a password.',
    hint: 'A code lasts {{days}} days. If yours no longer works, ask your administrator to send another.',
  },
  forgot: {
    title: 'Forgot password',
    intro:
      'We will email you a code to choose a new one. The work on this phone is kept.',
    action: 'Send code',
    haveCode: 'I already have a code',
  },
  reset: {
    title: 'Check your email',
    intro:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    sendAgain: 'Send another code',
    sentAgain: 'Use the code in the newest email',
  },
  change: {
    title: 'Change password',
    intro:
      'You stay signed in here. Any other phone will ask for the new password.',
    current: 'Current password',
    currentMissing: 'Enter your current password.',
    action: 'Save password',
    done: 'Password changed',
  },
  pin: {
    setTitle: 'Set a PIN',
    changeTitle: 'Change or remove PIN',
    passwordFirst: 'First enter your password, to show that it is you.',
    intro:
      'A PIN of {{digits}} digits unlocks Vereda on this phone only, with or without signal.',
    label: 'New PIN',
    repeat: 'Repeat the PIN',
    incomplete: 'Use exactly {{digits}} digits.',
    guessable: 'Too easy to guess. Avoid repeats and runs.',
    differs: 'The two PINs differ.',
    save: 'Save PIN',
    saved: 'PIN saved',
    remove: 'Remove PIN',
    removed: 'PIN removed',
  },
} as const;
