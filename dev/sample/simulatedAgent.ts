import {dayOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {TOWN} from '../town';
import type {Dossier, Request} from './applications';
import {createDice} from './dice';
import {SHIFT_CUTOFF, type Colleague} from './lender';
import type {Pictures} from './pictures';
import {sendTrail, sendWork, uploadFiles, workDone} from './sending';
import {localTime, planRound, type Round} from './round';

/** About 100 m on a motorbike. */
const PING_EVERY_MS = 20 * SECOND_MS;
const SECOND_REQUESTS: Request[] = [
  'strainedLoan',
  'savings',
  'loan',
  'strainedLoan',
];

interface Habits {
  /** Which of the simulated agents this is, so that no two days are alike. */
  rank: number;
  /** How long work waits on the phone for signal. Files wait as long again. */
  lagMs: number;
}

/**
 * An agent's phone with nobody holding it. The result sends what has happened by a
 * given time. It ignores refusals, since people trying the app change the same records.
 */
export async function simulateAgent(
  agent: Colleague,
  pictures: Pictures,
  {rank, lagMs}: Habits,
) {
  const second = SECOND_REQUESTS[rank % SECOND_REQUESTS.length];
  const plan = (startMs: number) =>
    planRound(
      agent,
      startMs,
      ['loan', second, undefined, 'insurance', undefined],
      pictures,
    );

  // A round follows from its start, so one left open by an earlier run can go on.
  let round = (await agent.download('shift'))
    .filter(({endedAt}) => !endedAt)
    .map(({id, startedAt}) => ({id, ...plan(Date.parse(startedAt))}))
    .find(({id, shiftId}) => id === shiftId) as Round | undefined;
  let sentUpToMs = 0;
  let unsent: {dueMs: number; files: Dossier['files']}[] = [];

  async function send(from: Round, toMs: number) {
    const stretch = {fromMs: sentUpToMs, toMs: Math.min(toMs, from.endMs)};
    const {work, files} = workDone(agent, from, stretch);
    await sendWork(agent, work);
    await sendTrail(agent, from, stretch, PING_EVERY_MS);
    unsent.push({dueMs: toMs + lagMs, files});
    sentUpToMs = Math.max(sentUpToMs, stretch.toMs);
  }

  return async (nowMs: number) => {
    const toMs = nowMs - lagMs;
    const today = dayOf(toMs, TOWN.timeZone);
    if (round) {
      await send(round, toMs);
    }
    const freeMs = (round?.endMs ?? 0) + SECOND_MS;
    if (freeMs <= toMs && toMs < localTime(today, SHIFT_CUTOFF)) {
      // Whenever the preview is opened, the agent is about halfway round.
      const underWayMs = createDice(agent.email).between(145, 175) * MINUTE_MS;
      round = plan(
        Math.max(toMs - underWayMs, freeMs, localTime(today, '00:00')),
      );
      await send(round, toMs);
    }

    const due = unsent.filter(({dueMs}) => dueMs <= toMs);
    unsent = unsent.filter(({dueMs}) => dueMs > toMs);
    await uploadFiles(
      agent,
      due.flatMap(({files}) => files),
    );
  };
}
