import {MINUTE_MS} from '@vereda/domain/time/units';
import {fieldDayAt, north} from '../../server/supervision/support';
import {plantProblems} from '../../server/supervision/team';
import {anApplicant} from '../../support/records';
import {expect, test} from '../support';
import {openVisit} from '../visits/day';
import {pin, pins, row} from './steps';

test('with no signal, the queue is narrowed by status, agent, day and search', async ({
  lender,
  openPhone,
}) => {
  const field = fieldDayAt(lender);
  const {agents, records} = await plantProblems(lender, field);
  await field.book(agents.absent, 'Zoila Núñez', 24 * 60);
  await lender.admin.request('PATCH', `/users/${agents.late.id}`, {
    active: false,
  });
  const {coreRef} = await lender.supervisor.find(
    'application',
    records.referral.id,
  );
  const phone = await openPhone(lender.supervisor);
  await phone.goOffline();
  await phone.reload();
  const seeCounts = (...names: string[]) =>
    expect(
      phone.page.getByRole('radiogroup', {name: 'Status'}).getByRole('radio'),
    ).toHaveText(names.map(name => new RegExp(`${name.replace(' ', '')}$`)));

  await phone.openTab('Queue');
  await phone.fill('Name, ID or reference', '55 123 456');
  await seeCounts('All 2', 'Flagged 2', 'Approved 2');
  await phone.fill('Name, ID or reference', coreRef.toLowerCase());
  await seeCounts('All 1', 'Referred 1');
  await phone.expectAccessible();

  await phone.press('Appointments');
  await phone.press('Clear the filters');
  await phone.press('Flagged, 3');
  await expect(row(phone, 'Marleny')).toContainText('Agent deactivated');
  await phone.press(/^All, /);
  await phone.press('All agents');
  await phone.press('Darío Quintero');
  await seeCounts('All 3', 'Scheduled 2', 'Confirmed 1');
  await phone.press('Any day');
  await phone.press('Tomorrow');
  await seeCounts('All 1', 'Scheduled 1');
  await phone.fill('Name, ID or reference', ' NUNEZ zoila');
  await expect(row(phone, 'Zoila Núñez')).toBeVisible();
});

test('a supervisor schedules a visit, and it reaches the agent', async ({
  lender,
  openPhone,
}) => {
  fieldDayAt(lender);
  const beto = await lender.addUser('agent', {name: 'Beto Calderón'});
  await lender.agent.save(
    'applicant',
    anApplicant(lender.agent, {fullName: 'Alba Rojas', ...north(1)}),
  );
  const phone = await openPhone(lender.supervisor);

  await phone.openTab('Queue');
  await phone.press('Appointments');
  await phone.press('Schedule a visit');
  await phone.press('Beto Calderón');
  await phone.press(/^Applicant/);
  await row(phone, 'Alba Rojas').click();
  await phone.press('Save visit');
  await expect
    .poll(() => beto.download('appointment'))
    .toMatchObject([north(1)]);
  expect(await beto.download('applicant')).toMatchObject([
    {fullName: 'Alba Rojas'},
  ]);
});

test('a note written with no signal survives a restart, and reaches the supervisor', async ({
  lender,
  openPhone,
  passTime,
}) => {
  await fieldDayAt(lender).book(lender.agent, 'Alba Rojas', 60);
  const supervisor = await openPhone(lender.supervisor);
  const agent = await openPhone(lender.agent);
  await agent.goOffline();

  await openVisit(agent, 'Alba Rojas');
  await agent.press('Add a note');
  await agent.press('Save note');
  await agent.see('Write the note first.');
  await agent.fill('Note', 'The <b>bridge</b> is down.');
  await agent.set({isDiskFull: true});
  await agent.press('Save note');
  await agent.see('storage is full');
  await agent.set({isDiskFull: false});
  await agent.page.getByRole('button', {name: 'Save note'}).dblclick();
  await agent.see('Waiting to be sent');

  await agent.reload();
  await agent.goOnline();
  await expect.poll(() => lender.supervisor.download('note')).toHaveLength(1);
  await passTime(MINUTE_MS);
  await supervisor.openTab('Queue');
  await supervisor.press('Appointments');
  await row(supervisor, 'Alba Rojas').click();
  await expect(supervisor.text('The <b>bridge</b> is down.')).toHaveCount(1);
});

test('a pin opens the agent’s day, with the planned order and the gap in the trail', async ({
  lender,
  openPhone,
}) => {
  const field = fieldDayAt(lender);
  const {agent} = lender;
  await field.startShift(agent, -61);
  await field.ping(agent, -60, -40, () => north(0));
  await field.ping(agent, -20, 0, () => north(2));
  await field.complete(agent, 'Alba Rojas', -50, north(1));
  await field.book(agent, 'Berta Cano', 60, {...north(6), routeOrder: 2});
  await field.book(agent, 'Ciro Lemus', 90, {...north(4), routeOrder: 1});
  const phone = await openPhone(lender.supervisor, {size: 'tablet'});

  await pin(phone, /^Ana Trujillo/).click();
  await expect(pin(phone, 'Stop 1: Ciro Lemus, Scheduled')).toBeVisible();
  await expect(pin(phone, 'Stop 2: Berta Cano, Scheduled')).toBeVisible();
  await expect(phone.field('Visits done, 1/3')).toBeVisible();
  await expect(phone.field('Km covered, 2.0')).toBeVisible();
  await phone.see('Battery 76%');
  await phone.see('Gaps in the trail');
  await phone.see('20 min');
  await phone.expectAccessible();

  await phone.press('Resolve');
  await phone.fill('Note', 'They met at the market.');
  await phone.page.setViewportSize({width: 600, height: 960});
  await expect(phone.page.getByLabel('Expand panel').last()).toBeAttached();
  await expect(phone.field('Note')).toHaveValue('They met at the market.');
  await phone.press('Save note');

  await phone.press('The day before');
  await phone.see('No visits on this day.');
  await expect(pins(phone)).toHaveCount(0);
});
