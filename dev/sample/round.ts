import {distanceM} from '@vereda/domain/geo/distance';
import type {Applicant} from '@vereda/domain/records/applicant';
import type {Appointment} from '@vereda/domain/records/appointment';
import type {Point} from '@vereda/domain/records/values';
import {dayOf, instantAt} from '@vereda/domain/time/calendar';
import {HOUR_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {offsetBy, TOWN} from '../town';
import {inventDossier, type Dossier, type Request} from './applications';
import {createDice, type Dice} from './dice';
import {SHIFT_CUTOFF, type Colleague} from './lender';
import {inventApplicant} from './people';
import type {Pictures} from './pictures';
import {LOAN} from './products';
import {BRANCH, villagesToThe, wayBetween} from './roads';

const MOTORBIKE_M_PER_MS = 18_000 / HOUR_MS;
const QUARTER_MS = 15 * MINUTE_MS;
const CANCEL_REASONS = [
  'The road is closed by a landslide.',
  'Busy with the harvest until next week.',
  'Had to go to the doctor in town.',
];

interface Visit {
  applicant: Applicant;
  /** Each state that the appointment goes through, in order. */
  states: Appointment[];
  dossier?: Dossier;
}

/** One agent's shift: out from the branch, to a few households, and back. */
export interface Round {
  shiftId: string;
  startMs: number;
  endMs: number;
  visits: Visit[];
  trail: (Point & {atMs: number})[];
}

export const localTime = (day: string, time: string) =>
  Date.parse(instantAt(day, time, TOWN.timeZone));

export const toQuarterHour = (ms: number) =>
  Math.round(ms / QUARTER_MS) * QUARTER_MS;

export const villagesOf = ({team}: Colleague) =>
  villagesToThe(team?.endsWith('North') ? 'north' : 'south');

export const bookVisit = (
  dice: Dice,
  {id, createdBy, address, lat, lng}: Applicant & Point,
  startMs: number,
): Appointment => ({
  id: dice.id(),
  applicantId: id,
  agentId: createdBy,
  productId: LOAN.product.id,
  start: toInstant(startMs),
  durationMin: 30,
  address,
  lat,
  lng,
  status: 'scheduled',
  history: [],
});

function liveThrough(
  dice: Dice,
  booked: Appointment,
  {
    arriveMs,
    leaveMs,
    isKept,
  }: {arriveMs: number; leaveMs: number; isKept: boolean},
): Appointment[] {
  const [at, updatedAt] = [toInstant(arriveMs), toInstant(leaveMs)];
  if (!isKept) {
    return dice.chance(0.6)
      ? [{...booked, status: 'noShow', updatedAt}]
      : [
          {
            ...booked,
            status: 'cancelled',
            cancelReason: dice.pick(CANCEL_REASONS),
            updatedAt,
          },
        ];
  }
  const strayM = dice.chance(0.05)
    ? dice.between(450, 900)
    : dice.between(3, 40);
  const fix = {
    ...offsetBy(booked, strayM, 0),
    accuracyM: dice.between(5, 18),
    at,
  };
  const checkIn = {at, fix, flags: []};
  return [
    {...booked, status: 'checkedIn', checkIn, updatedAt: at},
    {...booked, status: 'completed', checkIn, updatedAt},
  ];
}

/** `requests` has what each household applies for, if anything. */
export function planRound(
  agent: Colleague,
  startMs: number,
  requests: (Request | undefined)[],
  pictures: Pictures,
): Round {
  const dice = createDice(`${agent.id} ${startMs}`);
  const shiftId = dice.id();
  const cutoffMs = localTime(dayOf(startMs, TOWN.timeZone), SHIFT_CUTOFF);
  const updatedAt = toInstant(startMs);
  const visits: Visit[] = [];
  let here = {...TOWN.center, atMs: startMs};
  let junction = BRANCH;
  const trail = [here];

  function ride(way: Point[]) {
    for (const {lat, lng} of way) {
      const tookMs = Math.round(
        distanceM(here, {lat, lng}) / MOTORBIKE_M_PER_MS,
      );
      trail.push((here = {lat, lng, atMs: here.atMs + tookMs}));
    }
  }

  const villages = villagesOf(agent);
  while (villages.length > requests.length) {
    villages.splice(dice.between(0, villages.length - 1), 1);
  }
  const stops = dice.chance(0.5) ? villages : villages.reverse();
  for (const [routeOrder, village] of stops.entries()) {
    if (here.atMs + HOUR_MS > cutoffMs) {
      break;
    }
    const applicant = {...inventApplicant(dice, village, agent.id), updatedAt};
    ride([...wayBetween(junction, village), applicant]);
    junction = village;

    const request = requests[routeOrder];
    const arriveMs = here.atMs;
    const leaveMs = arriveMs + dice.between(30, 55) * MINUTE_MS;
    trail.push((here = {...here, atMs: leaveMs}));

    const dossier =
      request &&
      inventDossier(
        dice,
        {applicant, request, endMs: leaveMs - 3 * MINUTE_MS},
        pictures,
      );
    const booked: Appointment = {
      ...bookVisit(dice, applicant, toQuarterHour(arriveMs)),
      ...(dossier && {productId: dossier.application.productId}),
      status: dice.pick(['scheduled', 'confirmed']),
      durationMin: 45,
      routeOrder,
      updatedAt,
    };
    const isKept = Boolean(request) || dice.chance(0.72);
    visits.push({
      applicant,
      dossier,
      states: [
        booked,
        ...liveThrough(dice, booked, {arriveMs, leaveMs, isKept}),
      ],
    });
  }
  ride(wayBetween(junction, BRANCH));

  const endMs =
    visits.length < stops.length ? cutoffMs : Math.min(here.atMs, cutoffMs);
  return {shiftId, startMs, endMs, visits, trail};
}
