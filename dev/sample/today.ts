import {dayOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {TOWN} from '../town';
import {inventDossier} from './applications';
import {createDice} from './dice';
import type {Colleague} from './lender';
import {inventApplicant} from './people';
import {INSURANCE, LOAN, SAVINGS} from './products';
import {saveWork} from './sending';
import {bookVisit, localTime, toQuarterHour, villagesOf} from './round';

const GAP_MS = 45 * MINUTE_MS;

/** Booked as the calls came in, to and fro across the district, so Optimize has work to do. */
const BOOKINGS = [
  {eastward: 0.25, offer: LOAN, status: 'confirmed'},
  {eastward: 0.8, offer: SAVINGS, status: 'scheduled'},
  {eastward: 0.1, offer: LOAN, status: 'scheduled'},
  {eastward: 0.95, offer: INSURANCE, status: 'scheduled'},
  {eastward: 0.5, offer: LOAN, status: 'scheduled'},
] as const;

/** Soon, but not before morning, and early enough that the last visit is still today. */
export function firstVisitMs(nowMs: number) {
  const today = dayOf(nowMs, TOWN.timeZone);
  return Math.min(
    Math.max(toQuarterHour(nowMs + 25 * MINUTE_MS), localTime(today, '08:00')),
    localTime(today, '23:30') - (BOOKINGS.length - 1) * GAP_MS,
  );
}

/** Gives an agent whom a person plays visits for today and a draft, if they have none. */
export async function prepareToday(agent: Colleague, nowMs: number) {
  const today = dayOf(nowMs, TOWN.timeZone);
  const booked = await agent.download('appointment');
  if (booked.some(({start}) => dayOf(start, TOWN.timeZone) === today)) {
    return;
  }

  const dice = createDice(`${agent.id} ${nowMs}`);
  const villages = villagesOf(agent);
  const visits = BOOKINGS.map(({eastward, offer, status}, index) => {
    const village =
      villages[Math.floor(eastward * villages.length)] ?? dice.pick(villages);
    const applicant = inventApplicant(dice, village, agent.id);
    const visit = bookVisit(
      dice,
      applicant,
      firstVisitMs(nowMs) + index * GAP_MS,
    );
    return {
      applicant,
      appointment: {...visit, productId: offer.product.id, status},
    };
  });
  await saveWork(agent, {
    applicant: visits.map(({applicant}) => applicant),
    appointment: visits.map(({appointment}) => appointment),
  });

  const applications = await agent.download('application');
  if (!applications.some(({status}) => status === 'draft')) {
    const {applicant, application} = inventDossier(dice, {
      applicant: inventApplicant(dice, dice.pick(villages), agent.id),
      request: 'loan',
      endMs: nowMs - 40 * MINUTE_MS,
    });
    await saveWork(agent, {applicant: [applicant], application: [application]});
  }
}
