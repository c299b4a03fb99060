import type {LocationPing, Shift} from '@vereda/domain/records/shift';
import {HOUR_MS, toInstant} from '@vereda/domain/time/units';
import {sendPings} from '@vereda/domain/tracking/wire';
import {pushItems} from '@vereda/domain/wire/sync';
import {itemsOf, type Work} from '../apiClient';
import type {Dossier} from './applications';
import {idFor} from './dice';
import type {Colleague} from './lender';
import type {Round} from './round';

const BATTERY = {atStart: 96, usedPerHour: 7};

/** Sends records in one batch, and gives those that were refused. */
export async function sendWork(sender: Colleague, work: Work) {
  const {results} = await sender.call(pushItems, {
    body: {items: itemsOf(work)},
  });
  return results.filter(({code}) => code);
}

export async function saveWork(sender: Colleague, work: Work) {
  const [refused] = await sendWork(sender, work);
  if (refused) {
    throw new Error(`The server refused sample data: ${refused.message}`);
  }
}

export async function uploadFiles(agent: Colleague, files: Dossier['files']) {
  for (const {attachment, bytes} of files) {
    await agent.upload(attachment, bytes);
  }
}

/** From just after one time, up to another. */
interface Stretch {
  fromMs: number;
  toMs: number;
}

/** What a phone would have to send for a stretch of a round. */
export function workDone(
  agent: Colleague,
  round: Round,
  {fromMs, toMs}: Stretch,
) {
  /** A record's latest state, if it came about within the stretch. */
  const latest = <State extends {updatedAt?: string}>(
    ...states: (State | undefined)[]
  ) =>
    states.findLast(state => {
      const atMs = Date.parse(state?.updatedAt ?? '');
      return atMs > fromMs && atMs <= toMs;
    }) ?? [];

  const {visits} = round;
  const [startedAt, endedAt] = [
    toInstant(round.startMs),
    toInstant(round.endMs),
  ];
  const shift: Shift = {
    id: round.shiftId,
    agentId: agent.id,
    startedAt,
    updatedAt: startedAt,
  };
  const work = {
    shift: [latest(shift, {...shift, endedAt, updatedAt: endedAt})].flat(),
    applicant: visits.flatMap(visit =>
      latest(visit.applicant, visit.dossier?.applicant),
    ),
    appointment: visits.flatMap(({states}) => latest(...states)),
    application: visits.flatMap(({dossier}) => latest(dossier?.application)),
  };
  const files = visits.flatMap(({dossier}) =>
    dossier && work.application.includes(dossier.application)
      ? dossier.files
      : [],
  );
  return {work, files};
}

function pingAt(
  {shiftId, startMs, trail}: Round,
  atMs: number,
): LocationPing[] {
  const last = trail.findLast(point => point.atMs <= atMs);
  const next = trail.find(point => point.atMs > atMs) ?? last;
  if (!last || !next) {
    return [];
  }
  const share =
    next === last ? 0 : (atMs - last.atMs) / (next.atMs - last.atMs);
  const hours = (atMs - startMs) / HOUR_MS;
  return [
    {
      id: idFor(`${shiftId} ${atMs}`),
      at: toInstant(atMs),
      lat: last.lat + (next.lat - last.lat) * share,
      lng: last.lng + (next.lng - last.lng) * share,
      accuracyM: 9,
      battery: Math.round(BATTERY.atStart - BATTERY.usedPerHour * hours),
    },
  ];
}

export async function sendTrail(
  agent: Colleague,
  round: Round,
  {fromMs, toMs}: Stretch,
  everyMs: number,
) {
  const pings: LocationPing[] = [];
  for (
    let atMs = round.startMs;
    atMs <= Math.min(toMs, round.endMs);
    atMs += everyMs
  ) {
    if (atMs > fromMs) {
      pings.push(...pingAt(round, atMs));
    }
  }
  if (pings.length > 0) {
    await agent.call(sendPings, {body: {pings}});
  }
}
