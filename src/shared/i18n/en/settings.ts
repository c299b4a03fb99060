export const settings = {
  language: 'Language',
  about: '{{institution}} · Vereda {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'All your work has been sent. It is removed from this phone, and you will need a connection to sign in again.',
    unsentTitle: 'You have unsent work',
    unsent_one:
      '{{count}} item exists only on this phone. Signing out destroys it for good.',
    unsent_other:
      '{{count}} items exist only on this phone. Signing out destroys them for good.',
    discard: 'Discard and sign out',
    stay: 'Stay signed in',
  },
} as const;
