export const sync = {
  title: 'Sync',
  lastUpdated: 'Last updated {{ago}}.',
  badge: {
    label: 'Sync status: {{state}}',
    synced: 'Synced',
    sending: 'Sending',
    waiting: 'Waiting',
    offline: 'Offline',
    attention: 'Check sync',
  },
  headline: {
    synced: 'Everything is sent',
    sending: 'Sending your work',
    waiting: 'Waiting to sync',
    offline: 'No connection',
    attention: 'Something needs your attention',
  },
  advice: {
    synced: 'The server has all of your work.',
    sending: 'You can keep working in the meantime.',
    waiting: 'Your work is safe on this phone, and Vereda keeps trying.',
    offline:
      'Your work is safe on this phone, and goes out as soon as there is signal.',
    attention: 'Nothing has been dropped. See the reason below.',
  },
  lastSync: 'Last sync',
  unsentPings: 'Positions to send',
  nextSync: 'Next sync',
  whenSignalReturns: 'when signal returns',
  withinAMinute: 'within a minute',
  syncNow: 'Sync now',
  onlyHere: 'Only on this phone',
  entities: {
    applicant: 'Applicant',
    application: 'Application',
    appointment: 'Visit',
    reassignment: 'Reassignment',
    note: 'Note',
    shift: 'Shift',
    deletionRequest: 'Deletion request',
    product: 'Product',
    formTemplate: 'Form',
    metricDefinition: 'Metric',
    institution: 'Institution',
    team: 'Team',
    user: 'User',
  },
  item: {
    deletion: 'to be deleted',
    files_one: '{{count}} file to send',
    files_other: '{{count}} files to send',
    filesSent: 'Files sent',
    waiting: 'Waiting',
    failing: 'Error',
    refused: 'Not accepted',
    tried_one: 'Tried once. Next try at {{time}}.',
    tried_other: 'Tried {{count}} times. Next try at {{time}}.',
    sendAgain: 'Send again',
    discardTitle: 'Discard this unsent work?',
    discardWithDependents:
      'It is lost for good, along with the unsent work that needs it:\n\n{{list}}',
    discardChange:
      'Your latest changes are lost for good, and the server’s version comes back.',
    discardMessage: 'It exists only on this phone, and cannot be brought back.',
  },
  clockWrong:
    'This phone’s clock is wrong. Vereda corrects for it, but set the date and time to automatic.',
  storageFull:
    'This phone’s storage is full, so new work cannot be saved or downloaded. Free some space.',
  dismiss: 'Got it',
  notices: {
    visitReassigned:
      'Your supervisor gave one or more of your visits to another agent.',
    editSuperseded: 'A change of yours was replaced by a later one.',
    workErased:
      'A person’s data was erased at their request, along with your unsent work about them.',
    vaultDamaged:
      'Part of this phone’s storage was damaged. All that had been sent is downloaded again; check your latest unsent work.',
  },
} as const;
