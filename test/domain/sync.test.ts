import fc from 'fast-check';
import {judgeArrival} from '@vereda/domain/applications/arrival';
import {canMove} from '@vereda/domain/applications/status';
import {APPLICATION_STATUSES} from '@vereda/domain/records/application';
import {isOlderEdit, nextEdit} from '@vereda/domain/sync/edits';
import {correctStamps} from '@vereda/domain/sync/stamps';
import {
  addDays,
  dayOf,
  isWithin,
  PERIODS,
  spanOf,
} from '@vereda/domain/time/calendar';
import {DAY_MS, HOUR_MS, toInstant} from '@vereda/domain/time/units';

const serverMs = Date.UTC(2027, 2, 11);
const anyMs = fc.integer({min: 0, max: Date.UTC(2100, 0)});
const status = fc.constantFrom(...APPLICATION_STATUSES);

describe('correcting stamps', () => {
  it('never leaves one in the future, and never moves a visit’s start', () => {
    fc.assert(
      fc.property(anyMs, anyMs, (phoneMs, stampMs) => {
        const at = toInstant(stampMs);
        const {start, checkIn} = correctStamps(
          {start: at, checkIn: {fix: {at}}},
          {phoneMs, serverMs},
        );
        expect(start).toBe(at);
        expect(Date.parse(checkIn.fix.at)).toBeLessThanOrEqual(serverMs);
      }),
    );
  });

  it('moves those of a wrong clock, and leaves those from before it went wrong', () => {
    const [skew, anHourAgo] = [365 * DAY_MS, serverMs - HOUR_MS];
    const record = {
      createdAt: toInstant(anHourAgo),
      updatedAt: toInstant(anHourAgo + skew),
    };
    expect(correctStamps(record, {phoneMs: serverMs + skew, serverMs})).toEqual(
      {...record, updatedAt: record.createdAt},
    );
  });
});

it('orders two phones’ edits by time, and one phone’s by count', () => {
  const early = {updatedAt: toInstant(1), edit: {phone: 'a', count: 9}};
  const late = phone => ({updatedAt: toInstant(2), edit: {phone, count: 1}});
  expect([
    isOlderEdit(early, late('b')),
    isOlderEdit(early, late('a')),
    isOlderEdit(early, early),
  ]).toEqual([true, false, false]);
});

it('puts an edit after every edit that it builds on, whatever the clocks say', () => {
  const turns = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), anyMs), {
    minLength: 2,
  });
  fc.assert(
    fc.property(turns, steps => {
      let edit;
      const [last, ...earlier] = steps
        .map(([phone, ms]) => ({
          edit: (edit = nextEdit(phone, edit)),
          updatedAt: toInstant(ms),
        }))
        .reverse();
      expect(
        earlier.filter(
          one => !isOlderEdit(one, last) || isOlderEdit(last, one),
        ),
      ).toEqual([]);
    }),
  );
});

describe('an application', () => {
  it('is never stored again once it is past draft', () => {
    const application = fc.record({
      status,
      attempt: fc.nat(3),
      updatedAt: anyMs.map(toInstant),
    });
    fc.assert(
      fc.property(
        application,
        application.filter(stored => stored.status !== 'draft'),
        (sent, stored) => {
          const isRetry =
            stored.status === 'error' &&
            sent.status === 'queued' &&
            sent.attempt > stored.attempt;
          expect(judgeArrival(sent, stored)).toBe(
            isRetry ? 'retry' : 'already_submitted',
          );
        },
      ),
      {numRuns: 1000},
    );
  });

  it('never leaves approved or declined, and never returns to draft', () => {
    expect(
      APPLICATION_STATUSES.filter(
        other =>
          canMove('approved', other) ||
          canMove('declined', other) ||
          canMove(other, 'draft'),
      ),
    ).toEqual([]);
  });
});

it('puts every instant in its own day, week and month, with no gap between days', () => {
  const zone = fc.constantFrom(
    'America/Santiago',
    'America/Mexico_City',
    'Asia/Kathmandu',
    'Europe/Madrid',
  );
  const instant = fc
    .integer({min: Date.UTC(2020, 0), max: Date.UTC(2030, 0)})
    .map(toInstant);
  fc.assert(
    fc.property(
      instant,
      zone,
      fc.constantFrom(...PERIODS),
      (at, timeZone, period) => {
        const day = dayOf(at, timeZone);
        expect(isWithin(at, spanOf(day, period, timeZone))).toBe(true);
        expect(spanOf(day, 'day', timeZone).to).toBe(
          spanOf(addDays(day, 1), 'day', timeZone).from,
        );
      },
    ),
  );
});
