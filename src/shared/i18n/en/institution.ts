import {NEW_INSTITUTION} from '@vereda/domain/records/institution';

export const institution = {
  needsName: 'Enter a name.',
  needsWhole: 'Enter a whole number from 1 to {{max}}.',
  setup: {
    title: 'Setting up',
    position: 'Setting up · {{position}} of {{total}}',
    start: 'Start',
    all: 'All steps',
    steps: {
      region: {
        title: 'Set your time zone and currency',
        why: 'Every date and amount depends on them, and a later change converts nothing.',
      },
      consent: {
        title: 'Word the consent',
        why: 'Agents read it to each applicant, and Vereda keeps the words that were agreed to.',
      },
      core: {
        title: 'Connect your core',
        why: 'It decides every application. Have its address and its password or token at hand.',
      },
      form: {
        title: 'Publish a product’s form',
        why: 'Begin from a starter form or a blank one. Agents see the product once it is published.',
      },
      terms: {
        title: 'Link the product to the core',
        why: 'Pick the core product that it opens. For a loan, add the rate that agents estimate with.',
      },
      team: {
        title: 'Create a team',
        why: 'A team is a branch or a zone. Its supervisors see its agents’ work.',
      },
      supervisor: {
        title: 'Invite a supervisor',
        why: 'They follow the team’s visits and applications, which an administrator does not see.',
      },
      agent: {
        title: 'Invite an agent',
        why: 'They get a code by email, and can then take the first application. Invite the rest from People.',
      },
    },
  },

  status: {
    eyebrow: 'Core banking',
    checking: 'Checking…',
    checkingHint: 'Looking for applications that the core did not take.',
    unknown: 'Status not available',
    offline:
      'This phone has no signal. The server keeps sending applications to the core.',
    unconnected: 'No core connected',
    unconnectedHint:
      'Agents can fill in applications, but none is decided until you connect your core.',
    connect: 'Connect your core',
    failed_one: '1 application failed',
    failed_other: '{{count}} applications failed',
    failedHint:
      'See what the core said, then retry. A retry never opens a second account.',
    stalled_one: '1 referral cannot be checked',
    stalled_other: '{{count}} referrals cannot be checked',
    stalledHint:
      'Vereda keeps asking the core. Until it answers, agents do not see the decision.',
    review: 'Review failures',
  },
  hub: {
    connections: 'Connections',
    addConnection: 'Add a connection',
    products: 'Products',
    code: 'Code {{code}}',
    rate: '{{percent}}% a year',
    noConnection: 'Needs a core connection',
    noCode: 'Needs its core product',
    unchosen: 'Not set yet',
    noRate: 'No rate',
    upTo: 'Up to {{amount}}',
    requests_one: '1 deletion request to decide',
    requests_other: '{{count}} deletion requests to decide',
    settings: 'General',
    privacy: 'Data protection',
    integrations: 'Other systems',
  },
  links: {
    InstitutionRegion: {
      label: 'Name and region',
      help: '{{zone}} · {{currency}} · {{numberFormat}}',
    },
    FieldWork: {
      label: 'Field work',
      help: 'Shifts end by {{time}}',
    },
    ConsentWording: {
      label: 'Consent wording',
      help: 'What applicants agree to',
    },
    DeletionRequests: {
      label: 'Deletion requests',
      help: 'Erase a person’s data',
    },
    AuditLog: {
      label: 'Audit log',
      help: 'Who did what, and when',
    },
    Webhooks: {
      label: 'Webhooks',
      help: 'Send decisions and visit outcomes',
    },
    ApiKeys: {
      label: 'API keys',
      help: 'Let other systems read data',
    },
    Exports: {
      label: 'Exports',
      help: 'Figures as spreadsheets',
    },
  },
  region: {
    name: 'Institution name',
    timeZone: 'Time zone',
    timeThere: 'Time there now: {{time}}',
    timeZoneHelp:
      'Search for your country’s main city. Visits and metrics count days in this zone.',
    noSuchZone:
      'Each zone is named after one city. Try your capital, or the largest city that keeps your time.',
    needsTimeZone: 'Choose a city that keeps your time.',
    amounts: 'Amounts',
    currency: 'Currency code',
    currencyExample: 'Such as COP, MXN or USD',
    needsCurrency: 'Enter three letters, such as COP, MXN or USD.',
    decimals: 'Decimal places',
    needsDecimals: 'Choose how many: 0 if you use no cents.',
    numberFormat: 'Number format',
    needsFormat: 'Choose how your agents write numbers.',
    example: 'Shown as',
    confirmTitle: 'Change the currency to {{currency}}?',
    confirmMessage:
      'Nothing is converted: 500 entered as {{from}} will be read as 500 {{to}}.',
    confirm: 'Change currency',
  },
  consent: {
    label: 'Wording',
    help: 'Agents read this aloud before an application. Write it in your applicants’ language.',
    needed: 'Enter the wording, in 4,000 characters at most.',
    suggestion: NEW_INSTITUTION.consentText,
    suggested:
      'This is a starting point. Check it against your country’s data protection law.',
    kept: 'Consent already given keeps the wording that the applicant heard.',
  },
  fieldWork: {
    cutoff: 'Shifts end by',
    cutoffHelp:
      'Location sharing stops then, even if an agent forgets to end the day.',
    flex: 'Route flexibility',
    flexHelp: 'How far the planner may move a visit that is not confirmed.',
    eitherWay: '{{duration}} either way',
    noFlex: 'Keep booked times',
    retention: 'Keep location trails for',
    retentionHelp: 'Older positions are deleted for good.',
    days: 'days',
    confirmTitle: 'Delete older trails?',
    confirmMessage_one:
      'Positions more than a day old will be deleted for good.',
    confirmMessage_other:
      'Positions more than {{count}} days old will be deleted for good.',
    confirm: 'Save and delete',
  },
  kinds: {
    fineract: {
      name: 'Apache Fineract',
      about:
        'Registers clients, opens loans and savings accounts, and files their documents. It never disburses.',
      addressHelp: 'It usually ends in /fineract-provider/api/v1',
      secret: 'Password',
      needsSecret: 'Enter the password for this address.',
    },
    http: {
      name: 'Other core',
      about:
        'For any core or middleware that answers the four calls in Vereda’s core banking guide.',
      addressHelp: 'Whoever runs the core can give you this.',
      secret: 'Access token',
      needsSecret:
        'Enter the token for this address, with no spaces or accents.',
    },
  },
  connection: {
    new: 'New connection',
    kind: 'Kind of core',
    name: 'Name',
    address: 'Address',
    needsAddress:
      'Enter a secure address: it starts with https:// and has no spaces, “?” or login.',
    username: 'User name',
    usernameHelp: 'A head-office user made for Vereda.',
    needsUsername: 'Enter the user name, with no colon.',
    secretHelp: 'Stored encrypted, and never shown again.',
    secretKept: 'Leave it empty to keep the stored one.',
    clients: 'Where clients go',
    tenant: 'Tenant',
    needsTenant: 'Enter the tenant, with no spaces.',
    office: 'Office number',
    officeHelp: 'The head office is 1.',
    needsOffice: 'Enter the office’s number.',
    idType: 'ID type',
    idTypeHelp: 'As named in Fineract’s “Customer Identifier” list.',
    needsIdType: 'Enter the ID type.',
    limits: 'Limits',
    timeout: 'Wait for an answer up to',
    seconds: 'seconds',
    concurrency: 'Applications at once',
    concurrencyHelp: 'The rest wait their turn.',
    remove: 'Delete connection',
    removeTitle: 'Delete “{{name}}”?',
    removeMessage:
      'No more applications will go to this core. What it already holds stays there.',
    removed: 'Connection deleted',
    inUse:
      'It cannot be deleted yet. Move its products to another connection, and let its failed and referred applications reach a decision.',
  },
  test: {
    action: 'Test connection',
    title: 'Connection test',
    works: 'The core answered',
    products_one: 'It offers 1 product.',
    products_other: 'It offers {{count}} products.',
    advice:
      'Check the address and the credentials, or pass this on to whoever runs the core.',
  },
  failures: {
    title: 'Recent failures',
    none: 'No failed applications',
    noneHint: 'If the core fails to take one, you will see why here.',
    detail: 'Technical detail',
    older_one: 'And 1 older one, which is retried too.',
    older_other: 'And {{count}} older ones, which are retried too.',
    openConnection: 'Open the connection',
    openProduct: 'Open the product',
    retryAll: 'Retry all failed',
    retried_one: 'Sending 1 application again',
    retried_other: 'Sending {{count}} applications again',
  },
  causes: {
    core_unavailable: {
      title: 'The core is not available',
      advice: 'Retry once it is running again.',
    },
    core_rejected: {
      title: 'The core refused the details',
      advice:
        'The agent can copy the application to a new draft and correct it.',
    },
    core_misconfigured: {
      title: 'The settings do not fit the core',
      advice: 'Test the connection and check the core product, then retry.',
    },
    core_not_connected: {
      title: 'The product has no connection',
      advice: 'Give the product a connection, then retry.',
    },
    original_has_account: {
      title: 'The original has an account',
      advice: 'The original is finished instead of this copy.',
    },
  },
  terms: {
    title: 'Core product and terms',
    gone: 'This product is no longer here',
    connection: 'Connection',
    coreProduct: 'Core product',
    code: 'Core product code',
    typeCode: 'Type the code instead',
    loadingList: 'Asking the core for its products…',
    noList:
      'The core’s list cannot be read now. Type the code, or come back later.',
    noneOfType: 'The core lists no product of this type.',
    unlisted: 'The core does not list the code {{code}}.',
    noConnection: 'With a connection, you can pick it from the core’s list.',
    interest: 'Interest',
    rate: 'Nominal annual rate',
    rateHelp:
      'Only for the estimate that agents show. The core sets the real terms.',
    needsRate: 'Enter a rate from 0 to {{max}}, such as {{example}}.',
    method: 'How interest is charged',
    methods: {
      declining: 'Declining',
      flat: 'Flat',
    },
    example:
      '{{amount}} over {{months}} months is {{instalment}} a month, with {{interest}} of interest.',
    autoApprove: 'Approve automatically',
    autoApproveHelp:
      'When no eligibility rule objects. Otherwise an officer decides in the core.',
    ceiling: 'Up to',
    ceilingHelp: 'Larger loans are referred to an officer.',
    needsCeiling: 'Enter an amount, such as {{example}}.',
  },
} as const;
