export const privacy = {
  unnamed: {applicant: 'An applicant', user: 'A colleague'},
  through: 'Through {{name}}',
  stages: {
    unsent: 'Not sent yet',
    refused: 'Not accepted',
    open: 'Open',
    done: 'Erased',
    rejected: 'Rejected',
  },
  effects: {
    title: 'What deletion does',
    applicant: {
      erased: 'Erases who they are',
      erasedHint:
        'Name, ID number, phone, address, answers, photos, signatures and notes, on the server and on every phone.',
      kept: 'Keeps the figures',
      keptHint: 'Amounts, terms and outcomes stay for metrics, with no name.',
      beyond: 'Leaves the core’s copy',
      beyondHint:
        'What the core banking system holds is the institution’s to delete there.',
    },
    user: {
      erased: 'Erases personal details',
      erasedHint: 'Name, email, password and location history.',
      kept: 'Keeps the work',
      keptHint: 'Applications, visits and figures stay, with no name.',
      beyond: 'Closes the account',
      beyondHint:
        'The app is wiped at its next sync, unsent work included. An email confirms it.',
    },
  },
  ask: {
    title: 'Data deletion',
    action: {applicant: 'Request deletion', user: 'Ask to delete my data'},
    confirm: {
      applicant: 'Ask to delete {{name}}’s data?',
      user: 'Ask to delete your data?',
    },
    confirmHint:
      'An administrator decides, and nothing is erased until then. Once erased, it cannot be brought back.',
    send: 'Send request',
    forApplicants: 'Your requests for applicants',
    forApplicantsHint:
      'When an applicant asks, open their details or an application of theirs, and request it there.',
  },
  outcome: {
    unsent: 'Saved on this phone',
    unsentHint: 'The request will be sent as soon as there is signal.',
    open: 'Requested on {{day}}',
    openHint: 'An administrator has yet to decide.',
    rejected: 'Rejected on {{day}}',
    done: 'The data has been erased',
    doneHint:
      'You can tell the applicant. To apply again, they will need to give a new consent.',
  },
  inbox: {
    title: 'Deletion requests',
    open: 'Waiting for a decision',
    closed: 'Closed',
    empty: 'No requests',
    emptyHint:
      'Requests from the field arrive here. When someone asks at the office, add theirs.',
  },
  new: {
    title: 'New request',
    whose: 'Whose data',
    applicant: 'Applicant',
    user: 'Colleague',
    idNumber: 'ID number',
    idHelp: 'The whole number. Each search goes in the audit log.',
    idRequired: 'Enter the number on their ID.',
    nobody:
      'The server holds nobody with this number. Check it, or ask their agent to sync.',
    person: 'Person',
    personHelp: 'Deactivated colleagues are listed too.',
    open: 'Open a request',
  },
  holdings: {
    applications_one: 'application',
    applications_other: 'applications',
    attachments_one: 'image',
    attachments_other: 'images',
    visits_one: 'visit',
    visits_other: 'visits',
    otherNames: 'Also recorded as {{names}}',
    otherNamesHint:
      'Everyone with this ID number is erased. If that is another person, have their agent correct the number first.',
    undecided_one: '{{count}} application is undecided',
    undecided_other: '{{count}} applications are undecided',
    undecidedHint:
      'Vereda will send nothing more, and the agent will see no decision. Check for an open account in the core.',
    coreRefs: 'In the core: {{refs}}',
    coreRefsHint_one: 'Note this reference first. It is erased too.',
    coreRefsHint_other: 'Note these references first. They are erased too.',
  },
  review: {
    title: 'Deletion request',
    gone: 'This request is no longer on this phone',
    lastSync: 'Last synced {{when}}',
    lastSyncHint: 'Anything done on their phone since then will be lost.',
    openVisits_one: '{{count}} open visit',
    openVisits_other: '{{count}} open visits',
    openVisitsHint: 'Ask their supervisor to reassign their visits.',
    reject: 'Reject',
    erase: 'Erase data',
    confirm: 'Erase {{name}}’s data?',
    confirmHint: {
      applicant:
        'This cannot be undone. Check first that the institution need not keep these records.',
      user: 'This cannot be undone, and the account cannot be reactivated.',
    },
    eraseForGood: 'Erase for good',
    doneHint: {
      applicant:
        'Phones drop it at their next sync. The copy in the core banking system, and any exports, are yours to delete.',
      user: 'Their phone is wiped at its next sync.',
    },
  },
  reject: {
    title: 'Reject this request',
    reason: 'Reason',
    reasonHelp: 'Whoever made the request will read it.',
    required: 'Say why the data must be kept.',
    confirm: 'Reject request',
  },
  facts: {
    title: 'Request',
    status: 'Status',
    askedBy: 'Made by',
    askedAt: 'Made on',
    closedBy: 'Closed by',
    closedAt: 'Closed on',
  },
} as const;
