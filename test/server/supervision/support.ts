import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {sendPings} from '@vereda/domain/tracking/wire';
import {north} from '../../domain/supervision/builders';
import {anApplicant, anAppointment} from '../../support/records';

export {north};

export const aNote = (subject, changes = {}) => ({
  id: randomUUID(),
  subjectType: 'answers' in subject ? 'application' : 'appointment',
  subjectId: subject.id,
  text: 'The dog at the gate bites.',
  createdAt: new Date().toISOString(),
  ...changes,
});

/** Moves the server to tomorrow's noon, far from midnight and the cut-off, and acts out field work. */
export function fieldDayAt(lender) {
  const {controls} = lender;
  controls.clockOffsetMs = DAY_MS + 12 * HOUR_MS - (Date.now() % DAY_MS);
  const inMinutes = (minutes: number) =>
    toInstant(Date.now() + controls.clockOffsetMs + minutes * MINUTE_MS);

  async function book(agent, fullName, minutes, changes = {}) {
    const applicant = await agent.save(
      'applicant',
      anApplicant(agent, {fullName}),
    );
    return agent.save(
      'appointment',
      anAppointment(agent, applicant, {
        start: inMinutes(minutes),
        updatedAt: inMinutes(0),
        ...changes,
      }),
    );
  }

  return {
    inMinutes,
    book,

    startShift: (agent, minutes) =>
      agent.save('shift', {
        id: randomUUID(),
        agentId: agent.id,
        startedAt: inMinutes(minutes),
      }),

    /** A ping every two minutes, between two times. `at` gives each one's place. */
    ping(agent, from, to, at = _minute => north(0)) {
      const pings = [];
      for (let minute = from; minute <= to; minute += 2) {
        pings.push({
          id: randomUUID(),
          at: inMinutes(minute),
          accuracyM: 10,
          battery: 76,
          ...at(minute),
        });
      }
      return agent.call(sendPings, {body: {pings}});
    },

    /** A visit in town, completed after checking in with this fix. */
    complete(agent, fullName, minutes, fix = north(0)) {
      const at = inMinutes(minutes);
      return book(agent, fullName, minutes, {
        status: 'completed',
        checkIn: {at, fix: {at, accuracyM: 10, ...fix}},
      });
    },
  };
}
