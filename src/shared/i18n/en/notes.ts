export const notes = {
  title: 'Notes',
  empty: 'No notes yet.',
  add: 'Add a note',
  label: 'Note',
  save: 'Save note',
  saved: 'Note saved',
  required: 'Write the note first.',
  seenByAgent: 'The agent sees it too. It cannot be changed later.',
  seenBySupervisor: 'Your supervisor sees it too. It cannot be changed later.',
  unsent: 'Waiting to be sent',
  formerColleague: 'Former colleague',
} as const;
