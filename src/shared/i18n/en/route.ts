export const route = {
  newVisit: 'New visit',
  navigate: 'Navigate',
  noMapsApp: 'No maps app on this phone could open the directions.',
  empty: {
    title: 'No visits today, create one',
    message: 'Today’s scheduled and confirmed visits make up your route.',
  },
  allDone: {
    title: 'Today’s visits are done',
    message: 'Nothing is left on your route.',
  },
  hero: {
    next: 'Next visit · {{time}}',
    underWay: 'Visit in progress',
    openRoute: 'Open route',
    openVisit: 'Open visit',
  },
  disclosure: {
    title: 'Your location during your shift',
    message_one:
      'Vereda sends your location and battery level to your supervisors every 2 minutes or 100\u00a0m, even when the app is out of view or locked.\n\nIt stops when you tap “End day”, or at {{cutoff}}. The trail is kept for {{count}} day.',
    message_other:
      'Vereda sends your location and battery level to your supervisors every 2 minutes or 100\u00a0m, even when the app is out of view or locked.\n\nIt stops when you tap “End day”, or at {{cutoff}}. The trail is kept for {{count}} days.',
    agree: 'Agree and start',
    decline: 'Not now',
  },
  notice: {
    title: 'Shift in progress',
    body: 'Vereda shares your location until you end the day.',
  },
  shift: {
    start: 'Start route',
    end: 'End day',
    sharing: 'Sharing your location',
    silent: 'Waiting for GPS',
    notSharing: 'Location not shared',
    until: 'On shift until {{time}}',
    endTitle: 'End your day?',
    endMessage: 'Your location will no longer be shared.',
    stillOpen_one: '{{count}} visit is still open.',
    stillOpen_other: '{{count}} visits are still open.',
    ended: 'Day ended',
  },
  location: {
    off: 'Location is not allowed',
    allow: 'Allow location',
    cost: 'The route starts at its first stop, and check-ins record “no GPS”.',
  },
  gap: {
    title: 'Tracking has resumed',
    message:
      'Your phone gave no location from {{from}} to {{to}}, so your trail has a gap. If it happens often, turn off battery saving for Vereda.',
    dismiss: 'Got it',
  },
  map: 'Map of today’s route',
  you: 'You are here',
  pile: {label: '{{top}}, and {{count}} more here', title: 'At this spot'},
  stopLabel: 'Stop {{number}}: {{name}}',
  stops_one: '{{count}} stop',
  stops_other: '{{count}} stops',
  order: {
    booked: 'By start time · done by {{time}}',
    optimized: 'Optimized · done by {{time}}',
    adjusted: 'Changed since optimizing · done by {{time}}',
  },
  straightLines: 'Distances are straight lines, and times are estimates.',
  optimize: 'Optimize',
  outcome: {
    shorter: '{{distance}} shorter than going by start time.',
    punctual: 'Reordered so that you are late as little as possible.',
    same: 'Going by start time is already the best order.',
    failed:
      'The route could not be optimized, so the stops are ordered by start time.',
  },
  offline: 'No connection. This is your last saved order, in straight lines.',
  eta: 'ETA {{time}}',
  booked: 'Booked for {{time}}',
  late: 'Late for {{time}}',
  move: {
    short: 'Move',
    action: 'Move {{name}} to {{time}}',
    title: 'Move this visit to {{time}}?',
    message: '{{name}} expects you at {{booked}}. Let them know the new time.',
    confirm: 'Move visit',
    done: 'Visit moved to {{time}}',
  },
  overflow: {
    title: 'Later today',
    message:
      'A route holds the earliest {{limit}} stops. These join it as you finish the others.',
  },
} as const;
