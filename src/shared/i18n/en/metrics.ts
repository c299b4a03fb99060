export const metrics = {
  builtIn: {
    conversion: 'Conversion rate',
    visitCompletion: 'Visit completion',
    applications: 'Applications',
    amountRequested: 'Amount requested',
    distance: 'Distance travelled',
  },
  removed: 'Deleted metric',
  removedHint: 'An administrator deleted it. Go back to see the others.',
  period: {
    label: 'Period',
    day: 'Day',
    week: 'Week',
    month: 'Month',
    current: {day: 'Today', week: 'This week', month: 'This month'},
    earlier: 'Earlier period',
    later: 'Later period',
    compared: 'vs. {{days}}',
  },
  scope: {
    label: 'Team or agent',
    everyone: 'Everyone',
    team: 'Whole team',
    formerAgent: 'Former agent',
  },
  units: {months: 'months', thousand: '{{number}}k', million: '{{number}}M'},
  rows: {
    applications_one: '{{number}} application',
    applications_other: '{{number}} applications',
    appointments_one: '{{number}} visit',
    appointments_other: '{{number}} visits',
    pings_one: '{{number}} field day',
    pings_other: '{{number}} field days',
  },
  share: '{{part}} of {{rows}}',
  change: {
    none: 'No change',
    points: '{{number}} pts',
    before: 'Before: {{value}}',
  },
  target: 'Target: {{value}}',
  limit: 'Target: at most {{value}}',
  standing: {
    reached: 'Reached',
    onPace: 'On pace',
    underway: 'Under way',
    below: 'Behind',
    within: 'Within target',
    over: 'Over target',
  },
  chart: {
    byDay: 'By day',
    unitByDay: 'By day, in {{unit}}',
    target: 'Target',
    dailyTarget: 'Daily pace',
    blank: 'Nothing to chart in these days.',
  },
  awaitingFigures: 'The figures will appear after the next sync.',
  notLoaded: 'Not loaded',
  offline:
    'This phone has no figures for this period. They will load when you have signal.',
  empty: {
    title: 'No metrics yet',
    admin: 'Add one to follow applications, visits or distance.',
    others: 'Ask your administrator to define one.',
  },
  ranking: {
    title: 'Ranking',
    top: 'Top agents',
    metric: 'Rank by',
    by: {agent: 'Agents', team: 'Teams'},
    empty: 'No ranking to show for this period',
  },
  agent: {
    mine: 'My figures',
    myTip: 'A tip for you',
    theirTip: 'The tip they see',
    gone: 'This agent is no longer in your teams',
  },
  tips: {
    tooEarly: {
      title: 'It starts with a visit',
      message:
        'There is no work in this period yet. Visits and applications count as soon as they sync.',
    },
    confirmVisits: {
      title: 'Confirm the day before',
      message:
        'You found the applicant on {{part}} of {{whole}} visits. A quick call before you set out saves a wasted trip.',
    },
    checkEligibility: {
      title: 'Check before you submit',
      message:
        'Approved so far: {{part}} of your {{whole}} applications. Go over the review step with the applicant, and make sure that the instalment fits their income.',
    },
    catchUp: {
      title: 'Pick up the pace',
      message_one:
        '“{{name}}” is {{missing}} short of your target, and today is the last day. Finish any drafts first.',
      message_other:
        '“{{name}}” is {{missing}} short of your target, with {{count}} days left. Finish any drafts, and book visits close to each other.',
    },
    offTarget: {
      title: 'One figure to work on',
      message:
        '“{{name}}” is {{value}}, and the target is {{target}}. Ask your supervisor what works for others.',
    },
    reached: {
      title: 'Target reached',
      message:
        '“{{name}}” is {{value}}, and the target was {{target}}. Tell your team what worked.',
    },
    improved: {
      title: 'You are improving',
      message:
        '“{{name}}” went from {{previous}} to {{value}}. Keep doing what you changed.',
    },
    steady: {
      title: 'Keep it going',
      message:
        'Nothing in your figures needs attention. Ask each applicant who else could use a visit.',
    },
  },
  sources: {
    applications: {
      label: 'Applications',
      description: 'On the day they were submitted. Drafts never count.',
    },
    appointments: {
      label: 'Appointments',
      description: 'On the day they were booked for.',
    },
    pings: {
      label: 'Location pings',
      description: 'Conditions, averages and rates look at each agent’s day.',
    },
  },
  aggregates: {
    count: {label: 'Count', description: 'How many there are.'},
    sum: {label: 'Sum', description: 'The total of an amount or number.'},
    avg: {label: 'Average', description: 'The mean of an amount or number.'},
    rate: {
      label: 'Rate',
      description: 'The percentage that meets a condition.',
    },
  },
  columns: {
    status: 'Status',
    productId: 'Product',
    amount: 'Amount',
    term: 'Term in months',
    checkIn: 'Check-in',
    durationMin: 'Booked minutes',
    distanceKm: 'Kilometres in the day',
    pings: 'Pings in the day',
  },
  checkIn: {clean: 'On the spot', flagged: 'Flagged'},
  directions: {higher: 'Higher', lower: 'Lower', neither: 'Neither'},
  editor: {
    new: 'New metric',
    edit: 'Edit metric',
    name: 'Name',
    nameExample: 'Such as Average amount',
    source: 'Source',
    aggregate: 'Calculation',
    sumOf: 'Sum of',
    averageOf: 'Average of',
    filter: 'Include only',
    numerator: 'Counts toward the rate',
    numeratorHelp:
      'The rate is those that meet this, out of all that are included.',
    target: 'Target',
    agentTarget: 'Target for one agent',
    agentTargetHelp: 'For a team, it is multiplied by its active agents.',
    targetPer: 'To reach each',
    better: 'Which is better?',
    changeSourceTitle: 'Change the source?',
    changeSourceMessage:
      'Your conditions belong to the present source, so they will be removed.',
    save: 'Save metric',
    saved: 'Metric saved',
    delete: 'Delete metric',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage:
      'It disappears for everyone. The applications and visits behind it stay.',
    deleted: 'Metric deleted',
    tooMany: 'There is room for {{most}} metrics. Delete one to add another.',
    errors: {
      name: 'Give the metric a name.',
      field: 'Choose an amount or number.',
      numerator: 'Add the condition that the rate counts.',
      target: 'Enter a number from 0 to {{max}}.',
    },
  },
  preview: {
    title: 'Preview: everyone, this month',
    incomplete: 'Finish the definition to see its figures.',
    offline: 'The preview needs a connection. You can still save.',
  },
} as const;
