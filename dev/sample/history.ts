import {setTimeout as sleep} from 'node:timers/promises';
import {addDays, dayOf} from '@vereda/domain/time/calendar';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '@vereda/domain/time/units';
import {PING_EVERY_MS} from '@vereda/domain/tracking/fixes';
import type {Backend} from '../backend';
import {TOWN} from '../town';
import type {Request} from './applications';
import {connectCore} from './core';
import {createDice, idFor} from './dice';
import {foundLender, type Colleague} from './lender';
import {drawPictures} from './pictures';
import {saveWork, sendTrail, uploadFiles, workDone} from './sending';
import {localTime, planRound} from './round';

const DAYS = 21;
const PATIENCE_MS = 60 * SECOND_MS;
const USUAL_REQUESTS: Request[] = [
  'loan',
  'loan',
  'loan',
  'strainedLoan',
  'strainedLoan',
  'savings',
  'insurance',
];
/** So that an agent's latest work shows every kind of decision. */
const LAST_DAY: Request[] = ['savings', 'strainedLoan', 'largeLoan', 'loan'];

async function untilTheCoreHasAnswered({server}: Backend) {
  const waiting = server.services.db
    .selectFrom('applications')
    .select('id')
    .where('status', 'in', ['submitted', 'qualifying']);
  const deadline = Date.now() + PATIENCE_MS;
  while (await waiting.executeTakeFirst()) {
    if (Date.now() > deadline) {
      throw new Error('The sample applications got no decision.');
    }
    await sleep(10);
  }
}

async function annotateReferrals(supervisor: Colleague, atMs: number) {
  const applications = await supervisor.download('application');
  const note = applications
    .filter(({status}) => status === 'referred')
    .map(({id, applicantId}) => ({
      id: idFor(`Note on ${id}`),
      subjectType: 'application',
      subjectId: id,
      applicantId,
      text: 'The committee wants to see last season’s sales receipts. Please ask for them on your next visit.',
      createdAt: toInstant(atMs),
    }));
  await saveWork(supervisor, {note});
}

/** Founds the lender some weeks ago, then lives through each day since, on the server's clock. */
export async function seedHistory(backend: Backend) {
  const pictures = await drawPictures();
  const today = dayOf(Date.now(), TOWN.timeZone);
  const yesterday = addDays(today, -1);
  const setClock = (ms: number) => {
    backend.controls.clockOffsetMs = ms - Date.now();
  };

  /** The rounds reach the server together, when the last agent is back in signal. */
  async function work(
    outings: {
      agent: Colleague;
      startMs: number;
      requests: (Request | undefined)[];
    }[],
  ) {
    const rounds = outings.map(({agent, startMs, requests}) => ({
      agent,
      round: planRound(agent, startMs, requests, pictures),
    }));
    const whole = {
      fromMs: 0,
      toMs: Math.max(...rounds.map(({round}) => round.endMs)),
    };
    setClock(whole.toMs + MINUTE_MS);
    await Promise.all(
      rounds.map(async ({agent, round}) => {
        const done = workDone(agent, round, whole);
        await saveWork(agent, done.work);
        await uploadFiles(agent, done.files);
        await sendTrail(agent, round, whole, PING_EVERY_MS);
      }),
    );
    await untilTheCoreHasAnswered(backend);
  }

  setClock(localTime(addDays(today, -DAYS - 1), '09:00'));
  const staff = await foundLender(backend);
  await connectCore(backend, staff);

  for (let day = addDays(today, -DAYS); day < today; day = addDays(day, 1)) {
    const isSunday = new Date(day).getUTCDay() === 0;
    if (isSunday && day !== yesterday) {
      continue;
    }
    await work(
      staff.agents.map(agent => {
        const {between, chance, pick} = createDice(`${agent.email} ${day}`);
        const knack = createDice(agent.email).between(14, 30) / 100;
        const usual = Array.from({length: between(3, 5)}, () =>
          chance(knack) ? pick(USUAL_REQUESTS) : undefined,
        );
        return {
          agent,
          startMs: localTime(day, '07:30') + between(0, 75) * MINUTE_MS,
          requests: agent.isPlayed && day === yesterday ? LAST_DAY : usual,
        };
      }),
    );
  }

  // Late yesterday the core was down, which leaves an application to retry.
  const lateMs = localTime(yesterday, '16:00');
  backend.core.setMode('500');
  await work(
    staff.agents
      .slice(0, 1)
      .map(agent => ({agent, startMs: lateMs, requests: ['loan']})),
  );
  backend.core.setMode('recommendation');

  setClock(lateMs + 2 * HOUR_MS);
  for (const supervisor of staff.supervisors) {
    await annotateReferrals(supervisor, lateMs);
  }
  backend.controls.clockOffsetMs = 0;
}
