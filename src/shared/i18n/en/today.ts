export const today = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  visits: 'Visits today',
  pending: 'Pending sync',
  approved: 'Approved this week',
  newApplication: 'New application',
  troubled: 'Needs your attention',
  drafts: 'Drafts to continue',
  decisions: 'Fresh decisions',
  calm: 'No drafts or fresh decisions',
  calmHint: 'They will appear here as you take applications.',
  figures: 'My figures',
  figuresHint: 'How you are doing against your targets',
} as const;
