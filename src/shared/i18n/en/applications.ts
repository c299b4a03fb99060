import {STOCK_REASONS} from '@vereda/domain/coreBanking/reasons';

export const applications = {
  list: {
    empty: 'No applications yet',
    emptyHint: 'Tap + to start one, with or without signal.',
    delete: 'Delete draft: {{name}}',
    deleteTitle: 'Delete this draft?',
    deleteMessage:
      'The answers and photos in the draft for {{name}} will be lost.',
    deleted: 'Draft deleted',
  },
  start: {
    title: 'New application',
    noForms: 'Ask your administrator to publish a product form',
    noFormsHint: 'It will be here after the next sync.',
    checkAgain: 'Check again',
    product: 'Product',
    productNeeded: 'Choose a product.',
    applicantNeeded: 'Find the applicant, or add a new one.',
    earlier: 'Earlier applications',
    alreadyOpen:
      'This person already has an open application for this product. Look at it before you start another.',
    start: 'Start application',
  },
  consent: {
    title: 'Consent: read this aloud',
    agrees: 'The applicant agrees',
    needed: 'An application cannot start without their consent.',
  },
  rate: {
    flat: '{{percent}}% a year, flat',
    declining: '{{percent}}% a year on the balance',
  },
  form: {
    saved: 'Saved',
    editing: 'Editing',
    failed: 'Not saved',
    storageFull:
      'This phone’s storage is full. Keep the form open and free some space, and your latest answers will be saved.',
    missing: 'This draft’s form is not on the phone yet',
    missingHint: 'Your answers are safe. The form comes with the next sync.',
  },
  identity: {
    title: 'Correct the applicant’s details?',
    change:
      '{{label}}: the form says {{after}}, but their record says {{before}}.',
    correct: 'Correct and submit',
    check: 'Check the form',
    takenHint:
      'Check the number. If it is right, start a new application for that person.',
  },
  estimate: {
    title: 'Monthly instalment',
    mark: 'Estimate',
    term_one: 'for {{count}} month',
    term_other: 'for {{count}} months',
    last: ', the last one {{amount}}',
    interest: 'Interest',
    total: 'Total to repay',
    note: 'At {{rate}}, before fees. The final figures come with the approval.',
  },
  outcome: {
    queued: 'Safe on this phone. It will go by itself when you have signal.',
    sending: 'Safe on this phone, and on its way to the server.',
    awaitingFiles_one:
      'The server has it, and is waiting for {{count}} photo or signature.',
    awaitingFiles_other:
      'The server has it, and is waiting for {{count}} photos or signatures.',
    submitted: 'The server has it, and is passing it to the core.',
    qualifying: 'The core is assessing it. The answer will appear here.',
    approved:
      'The branch takes it from here. The applicant can quote the reference below.',
    declined: 'It cannot go ahead on these terms.',
    referred:
      'It needs a closer look at the branch. The answer will appear here.',
    refused: 'Not accepted',
    replaced: 'Another application has taken this one’s place.',
    unknown: 'Its status is newer than this version of Vereda can show.',
    openSuccessor: 'Open that application',
    openOriginal: 'Open the original',
  },
  failures: {
    core_unavailable:
      'The core banking system did not answer. Nothing is lost, and Retry never opens a second account.',
    core_rejected:
      'The core banking system did not accept these details. Copy it to a new draft and correct them. Your administrator can see what the core said.',
    rejectedForSupervisor:
      'The core banking system did not accept these details. The agent can correct them in a copy, and your administrator can see what the core said.',
    core_misconfigured:
      'The connection to the core banking system is not set up correctly. Tell your administrator, and retry once it is fixed.',
    core_not_connected:
      'This product is not connected to a core banking system yet. Tell your administrator, and retry once it is.',
    original_has_account:
      'The core had already booked the original application, so this copy was not sent. Follow the original instead.',
  },
  reasons: STOCK_REASONS,
  copy: {
    action: 'Copy to a new draft',
    continue: 'Continue the copy',
    missingTitle_one: '{{count}} photo is not on this phone',
    missingTitle_other: '{{count}} photos are not on this phone',
    missingMessage:
      'Copy it when you have signal to bring its photos along, or copy it now and take them again.',
    anyway: 'Copy now',
    overtaken:
      'This copy cannot be submitted: the original, or another copy of it, has gone ahead since.',
  },
  detail: {
    title: 'Application',
    gone: 'This application is no longer on this phone',
    goneHint:
      'It was deleted, it finished long ago, or the applicant’s data was erased.',
    amount: 'Amount requested',
    term: 'Term',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    coreRef: 'Core reference',
    date: 'Date',
    reasons_one: 'Reason',
    reasons_other: 'Reasons',
    duplicateId: 'This ID number was captured twice',
    duplicateIdHint:
      'Check that the same person has not also applied through another agent.',
    version: 'Form version',
    place: 'Agent’s location',
    noGps: 'No GPS',
  },
  files: {
    title: 'Photos and signatures',
    show_one: 'Show {{count}} picture',
    show_other: 'Show {{count}} pictures',
    onItsWay: 'On its way',
    lost_one: 'A picture is no longer on this phone',
    lost_other: '{{count}} pictures are no longer on this phone',
    lostHint_one: 'There can be no decision until you replace it.',
    lostHint_other: 'There can be no decision until you replace them.',
    retake: {photo: 'Take it again', signature: 'Sign again'},
    retaken: 'Replaced. It will be sent by itself.',
  },
  timeline: {
    title: 'Timeline',
    draft: 'Draft started',
    queued: 'Submitted on the phone',
    submitted: 'Received by the server',
    attachmentsReceived: 'Photos and signatures received',
    qualifying: 'Sent to the core',
    clientReady: 'Client record ready',
    accountCreated: 'Application registered',
    documentsSent: 'Documents filed',
    decision: 'Decision',
    approved: 'Approved',
    declined: 'Declined',
    referred: 'Referred to the branch',
    error: 'Stopped by an error',
    refused: 'Not accepted by the server',
    retried: 'Retry requested',
    replaced: 'Replaced by a copy',
  },
} as const;
