import {DAY_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {
  changesBetween,
  draftOf,
  newDraft,
} from '@features/appointments/services/draft';
import {changeVisit, stepVisit} from '@features/visits/services/commands';
import {at, visit as aStop} from '../../domain/routes/sampleVisits';
import {aReassignment, book, minutesAgo} from '../../server/visits/support';
import {startLender, type Lender} from '../../support/lender';
import {TOWN} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

describe('on an agent’s phone', () => {
  let lender: Lender;
  let phone: TestPhone;
  let visit;
  beforeAll(async () => {
    lender = await startLender();
  });
  beforeEach(async () => {
    visit = await book(lender.supervisor, {}, lender.agent);
    phone = await TestPhone.signedIn(lender, lender.agent);
  });
  afterEach(() => phone.kill());
  afterAll(() => lender.stop());

  const onServer = () => lender.supervisor.find('appointment', visit.id);
  const step = status => stepVisit(phone.workspace, visit.id, {status});

  it('a visit confirmed offline after it moved leaves, and the agent is told', async () => {
    const colleague = await lender.addUser('agent');
    const office = await TestPhone.signedIn(lender, lender.supervisor);
    await phone.setSignal(false);
    office.records.save('reassignment', aReassignment(visit, colleague));
    await office.settle();
    step('confirmed');
    await phone.setSignal(true);

    expect((await onServer()).agentId).toBe(colleague.id);
    expect(phone.records.get('appointment', visit.id)).toBeUndefined();
    expect(phone.records.get('applicant', visit.applicantId)).toBeUndefined();
    expect(phone.workspace.notices.state.getState().unread).toEqual([
      'visitReassigned',
    ]);
    expect(office.records.all('reassignment')).toEqual([]);
  });

  it.each([
    ['a year ahead', 365 * DAY_MS],
    ['at 1970', -Date.now()],
  ])(
    'an edit with the clock %s gives way to a later one, with a warning',
    async (_, errorMs) => {
      phone.clockErrorMs = errorMs;
      step('confirmed');
      await phone.settle();
      const later = {...visit, durationMin: 90, updatedAt: minutesAgo(0)};
      await lender.supervisor.save('appointment', later);
      await phone.syncNow();

      expect(phone.records.get('appointment', visit.id).durationMin).toBe(90);
      expect(phone.workspace.sync.status.getState().isClockWrong).toBe(true);
    },
  );

  it('a fix that is 40 minutes old is no position to check in with', async () => {
    phone.fix = {...TOWN, accuracyM: 5, at: minutesAgo(40)};
    expect(await phone.workspace.tracker.locate(MINUTE_MS)).toBeUndefined();
  });

  it('a new time needs confirming again, and a new address does not', () => {
    step('confirmed');
    const change = changes =>
      changeVisit(phone.workspace, visit.id, changes).status;
    expect(change({address: 'By the bridge'})).toBe('confirmed');
    expect(change({start: minutesAgo(-60)})).toBe('scheduled');
  });

  it('a step is refused once a sync has closed the visit', async () => {
    await lender.supervisor.save('appointment', {
      ...visit,
      status: 'cancelled',
      cancelReason: 'Flood',
    });
    await phone.syncNow();
    expect(() => step('checkedIn')).toThrow();
    expect(phone.unsent).toEqual([]);
  });
});

describe('a visit’s form', () => {
  it('proposes the first half hour that is free', () => {
    const booked = [
      aStop(1, '09:30'),
      aStop(2, '10:10'),
      aStop(3, '11:00', 'cancelled'),
      aStop(4, '11:30'),
    ];
    expect(
      newDraft('2027-01-08', booked, Date.parse(at('09:05')), 'UTC').time,
    ).toBe('11:00');
  });

  it('saves only what was changed in it', () => {
    const opened = draftOf(
      {...aStop(1, '09:30'), productId: 'loan'},
      'America/Bogota',
    );
    const edited = {
      ...opened,
      time: '07:00',
      productId: undefined,
      address: ' ',
    };
    expect(changesBetween(opened, edited, 'America/Bogota')).toStrictEqual({
      start: at('12:00'),
      productId: undefined,
    });
  });
});
