export const integrations = {
  name: 'Name',
  needsName: 'Enter a name.',
  secret: {
    once: 'Shown only this once',
    copy: 'Copy or share',
    webhook: {
      label: 'Signing secret',
      advice:
        'Give this secret to whoever runs the receiving system. With it, they check that each event comes from Vereda.',
    },
    apiKey: {
      label: 'API key',
      advice:
        'Keep this key as you would a password. If it is lost, revoke it and make another.',
    },
  },
  webhooks: {
    title: 'Webhooks',
    add: 'Add webhook',
    none: 'No webhooks yet',
    noneHint:
      'A webhook tells another system as soon as an application is decided or a visit ends.',
  },
  health: {
    paused: 'Paused',
    failing: '{{count}} not delivered',
    working: 'Delivering',
    unproven: 'Nothing delivered yet',
  },
  topics: {
    decision: {
      label: 'Decisions',
      help: 'Approved, declined or referred',
      id: 'Application ID',
    },
    visit: {
      label: 'Visit outcomes',
      help: 'Completed, no-show or cancelled',
      id: 'Visit ID',
    },
  },
  events: {decision: 'Application', visit: 'Visit', test: 'Test event'},
  form: {
    new: 'New webhook',
    edit: 'Edit webhook',
    namePlaceholder: 'Such as Call centre',
    address: 'Address',
    needsAddress:
      'Enter an address such as https://example.com/vereda. It must use https, with no user or password.',
    addressRefused:
      'The server cannot find this address, or it is on a private network. Check the spelling, or ask whoever runs the server to allow it.',
    topics: 'What to send',
    topicsHelp: 'Events carry no applicant’s personal data.',
    needsTopic: 'Choose at least one.',
  },
  webhook: {
    options: 'Webhook options',
    gone: 'This webhook has been deleted',
    lastDelivered: 'Last delivery {{when}}',
    test: 'Send a test',
    pause: 'Pause',
    resume: 'Resume',
    pausedHint: 'Events are kept, and sent when you resume.',
    replace: 'Replace signing secret',
    replaceTitle: 'Replace the signing secret?',
    replaceMessage:
      'The old secret keeps working for {{hours}} hours, so that the receiving system can change over.',
    replaceConfirm: 'Replace',
    remove: 'Delete webhook',
    removeTitle: 'Delete “{{name}}”?',
    removeMessage:
      'Its log goes too, and events that are still waiting will never be sent.',
    removed: 'Webhook deleted',
  },
  log: {
    title: 'Deliveries',
    all: {
      label: 'All events',
      none: 'No events yet',
      noneHint: 'Send a test to check that the other system receives them.',
    },
    undelivered: {
      label: 'Not delivered',
      none: 'Nothing has failed',
      noneHint: 'An event that does not arrive is tried again for three days.',
    },
    standing: {
      delivered: 'Delivered',
      pending: 'Waiting',
      retrying: 'Will try again',
      failed: 'Failed',
    },
    latest: 'These are the latest {{shown}}.',
    delivery: 'Delivery',
    tries_one: '{{count}} try',
    tries_other: '{{count}} tries',
    triedAt: 'Last try',
    dueAt: 'Next try',
    eventId: 'Event ID',
    resend: 'Send again',
    resendAll: 'Retry now',
    resent_one: '{{count}} event will be sent again',
    resent_other: '{{count}} events will be sent again',
  },
  failures: {
    rejected: {
      label: 'Error {{httpStatus}}',
      advice:
        'The other system did not accept the event. Ask whoever runs it to check its log and its signing secret.',
    },
    redirected: {
      label: 'Redirected',
      advice:
        'Vereda follows no redirects. Edit the webhook and enter the final address.',
    },
    timeout: {
      label: 'No answer in time',
      advice:
        'Ask whoever runs the other system to have it answer first, and do its work afterwards.',
    },
    unreachable: {
      label: 'Could not connect',
      advice: 'Check the address, and that the other system is running.',
    },
    tls: {
      label: 'Not secure',
      advice:
        'Nothing was sent. Ask whoever runs the other system to install a valid certificate for this address.',
    },
    blocked: {
      label: 'Address not allowed',
      advice:
        'It leads to a private network. Whoever runs the Vereda server can allow it.',
    },
  },
  keys: {
    title: 'API keys',
    none: 'No API keys yet',
    noneHint:
      'A key lets another system, such as a dashboard, read applications and visits.',
    new: 'New API key',
    create: 'Create key',
    created: 'Key created',
    namePlaceholder: 'Such as Board dashboard',
    nameHelp: 'Make one key for each system.',
    terms: {
      reads: {
        label: 'It only reads',
        help: 'Applications, visits, products and staff names',
      },
      private: {
        label: 'Applicants stay private',
        help: 'No names, ID numbers, addresses or photos',
      },
      yours: {
        label: 'It is tied to you',
        help: 'It stops working if you are no longer an administrator',
      },
    },
    current: 'Current',
    former: 'Revoked',
    ending: 'Ends in {{ending}}',
    used: 'Used {{when}}',
    unused: 'Never used',
    suspended: 'Suspended',
    suspendedHint:
      'Whoever made it is no longer an administrator. Make a new key.',
    revoke: 'Revoke',
    revokeNamed: 'Revoke {{name}}',
    revokeTitle: 'Revoke “{{name}}”?',
    revokeMessage:
      'Any system that uses this key loses access at once. This cannot be undone.',
    revoked: 'Key revoked',
    forDevelopers: 'For developers',
    guide: 'API description',
    guideHelp: 'Give this address to whoever connects the other system.',
  },
  exports: {
    title: 'Exports',
    kind: 'What to export',
    kinds: {
      applications: {
        label: 'Applications',
        help: 'Status, amount and reference',
      },
      visits: {label: 'Visits', help: 'Outcome and check-in'},
      metrics: {label: 'Metrics', help: 'By agent, team or day'},
    },
    by: 'One row for each',
    rows: {agent: 'Agent', team: 'Team', day: 'Day'},
    range: 'Period',
    ranges: {
      lastSevenDays: 'Last 7 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
      custom: 'Other dates',
    },
    from: 'First day',
    to: 'Last day',
    problems: {
      notADay: 'Enter a real date, from the year 2000 on.',
      backwards: 'The last day comes before the first.',
      tooLong: 'An export covers one year at most.',
    },
    checkDays: 'Correct the dates.',
    format: 'Format',
    formats: {
      xlsx: {
        label: 'Excel',
        help: 'Ready to open, with dates and amounts formatted.',
      },
      csv: {label: 'CSV', help: 'For any number of rows.'},
    },
    privacy:
      'Exports hold no applicant’s name, ID number or address. Each one goes in the audit log.',
    download: 'Download',
    opened: 'Opening in your browser',
    tooLarge:
      'That is too many rows for an Excel file. Choose a shorter period, or CSV.',
    noBrowser:
      'No browser could open the download. Install or enable one, then try again.',
  },
} as const;
