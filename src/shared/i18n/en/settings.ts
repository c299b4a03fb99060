export const settings = {
  noTeam:
    'You are not in a team, so no supervisor sees your work. Ask your administrator to add you to one.',
  language: 'Language',
  security: 'Security',
  lockNow: 'Lock now',
  setPin: 'Set a PIN',
  changePin: 'Change or remove PIN',
  changePassword: 'Change password',
  account: 'Account and data',
  requestDeletion: 'Request data deletion',
  about: '{{institution}} · Version {{version}}',
  signOut: {
    sent: {
      title: 'Sign out?',
      message:
        'All your work has been sent. It is removed from this phone, and you will need a connection to sign in again.',
      action: 'Sign out',
    },
    unsent: {
      title: 'You have unsent work',
      message:
        'Send it first. If you are only lending the phone, use “Lock now”: a colleague can sign in, and your work stays safe.',
      action: 'Discard and sign out',
    },
    loss_one:
      '{{count}} item exists only on this phone. Signing out destroys it for good.',
    loss_other:
      '{{count}} items exist only on this phone. Signing out destroys them for good.',
    trailLoss: 'The part of your trail that has not been sent will be lost.',
    endsShift: 'Signing out ends your day and stops sharing your location.',
    discardTitle: 'Discard your unsent work?',
    review: 'See unsent work',
  },
} as const;
