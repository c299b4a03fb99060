import {dayOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Backend} from '../backend';
import {TOWN} from '../town';
import {reconnectCore} from './core';
import {gatherStaff, type Colleague} from './lender';
import {drawPictures} from './pictures';
import {simulateAgent} from './simulatedAgent';
import {prepareToday} from './today';

export {seedHistory} from './history';
export {isEmpty} from './lender';

const TICK_MS = 5 * SECOND_MS;
/** One agent works where the signal is poor, so the live map has a stale pin. */
const POOR_SIGNAL = {rank: 2, lagMs: 6 * MINUTE_MS};

/** A clock that an earlier run moved on must not go back, or old edits would beat new ones. */
async function resumeClock({server, controls}: Backend) {
  const {latest} = await server.services.db
    .selectFrom('users')
    .select(({fn}) => fn.max('lastSyncAt').as('latest'))
    .executeTakeFirstOrThrow();
  const aheadMs = latest ? Date.parse(latest) - Date.now() : 0;
  if (aheadMs > controls.clockOffsetMs) {
    controls.clockOffsetMs = aheadMs + MINUTE_MS;
  }
}

function bookEachDay(agent: Colleague) {
  let bookedDay: string | undefined;
  return async (nowMs: number) => {
    const today = dayOf(nowMs, TOWN.timeZone);
    if (today !== bookedDay) {
      bookedDay = today;
      await prepareToday(agent, nowMs);
    }
  };
}

/** Brings the sample lender up to the present, and keeps it working until stopped. */
export async function runSample(backend: Backend) {
  await resumeClock(backend);
  const [staff, pictures] = await Promise.all([
    gatherStaff(backend),
    drawPictures(),
  ]);
  await reconnectCore(backend, staff);
  const actors = await Promise.all([
    ...staff.agents.filter(({isPlayed}) => isPlayed).map(bookEachDay),
    ...staff.agents
      .filter(({isPlayed}) => !isPlayed)
      .map((agent, rank) =>
        simulateAgent(
          agent,
          pictures,
          rank === POOR_SIGNAL.rank ? POOR_SIGNAL : {rank, lagMs: 0},
        ),
      ),
  ]);

  const tick = () =>
    Promise.all(
      actors.map(act =>
        act(backend.ports.clock.now()).catch((error: unknown) => {
          // An agent who has been deactivated or signed out is refused, as is right.
          if (!(error instanceof Refusal)) {
            console.error(error);
          }
        }),
      ),
    );

  let ticking = tick();
  await ticking;
  const timer = setInterval(() => {
    ticking = ticking.then(tick);
  }, TICK_MS);
  return async () => {
    clearInterval(timer);
    await ticking;
  };
}
