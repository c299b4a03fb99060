import {inviteUser} from '@vereda/domain/accounts/wire';
import {fieldDayAt} from '../../server/supervision/support';
import {addWorkingAgent, plantProblems} from '../../server/supervision/team';
import {seeOutcome} from '../applications/steps';
import {expect, test, type Phone} from '../support';
import {onServer} from '../visits/day';
import {insight, pin, pins, reassignTo, row, writeNote} from './steps';

const takeStep = (phone: Phone, about: RegExp, name: string) =>
  insight(phone, about).getByRole('button', {name}).click();

test('a supervisor sees each planted problem with its evidence, and deals with it there', async ({
  lender,
  openPhone,
}) => {
  const {agents, records} = await plantProblems(lender, fieldDayAt(lender));
  const phone = await openPhone(lender.supervisor);
  await expect(pin(phone, /^Carla Méndez, .*Needs attention/)).toBeVisible();
  await row(phone, '10 things need attention').click();
  await phone.press('Show 5 more');
  await expect(insight(phone, /: /)).toContainText([
    /Carla Méndez.*Likely to miss.*Marleny Osorio Vargas is 15\skm away/,
    /Darío Quintero.*Off shift, with 2 visits waiting.*Hernán Losada/,
    /Elsa Rojas.*Silent on shift for 5\d\smin.*6%/,
    /Fabio Luna.*Checked in with a simulated location.*Nubia Cano/,
    /Fabio Luna.*4 positions/,
    /Gloria Sierra.*impossibly fast/,
    /Hugo Trujillo.*One ID under two agents.*Beto Calderón/,
    /stuck in error.*2 hours ago/,
    /Hugo Trujillo.*Checked in 1\skm away.*Omar Puentes/,
    /referral.*4 days ago/,
  ]);
  await phone.expectAccessible();

  await takeStep(phone, /Likely to miss/, 'Reassign');
  await expect(phone.page.getByRole('radio').first()).toContainText(
    /Beto Calderón\+2\skm/,
  );
  await phone.expectAccessible();
  await reassignTo(phone, 'Beto Calderón');
  await onServer(lender, records.farVisit).toMatchObject({
    agentId: agents.beto.id,
  });
  await phone.see('Needs attention · 9');

  await takeStep(phone, /Checked in 1\skm/, 'Resolve');
  await writeNote(phone, 'They met at the market.');
  await phone.see('Needs attention · 8');

  await takeStep(phone, /stuck in error/, 'Open the application');
  await phone.press('Retry');
  await seeOutcome(phone, 'Approved');
  await phone.press('Back');
  await phone.see('Needs attention · 7');
});

test('an absent agent’s day is shared between two others, with no signal', async ({
  lender,
  openPhone,
}) => {
  const {agents, records} = await plantProblems(lender, fieldDayAt(lender));
  const phone = await openPhone(lender.supervisor);
  await phone.see('10 things need attention');
  await phone.goOffline();
  await phone.reload();

  await phone.openTab('Team');
  await takeStep(phone, /Off shift/, 'Reassign');
  await phone.press(/Hernán Losada/);
  await phone.press('Choose an agent');
  await expect(phone.text('Hernán Losada')).not.toBeInViewport();
  await reassignTo(phone, 'Beto Calderón');
  await phone.seeNo('Yolanda Parra');
  await reassignTo(phone, 'Hugo Trujillo');
  await phone.see('Needs attention · 9');

  await phone.openTab('Queue');
  await phone.press('Appointments');
  await phone.press('Scheduled, 1');
  await expect(row(phone, 'Yolanda Parra')).toContainText(
    /Beto Calderón.*not sent yet/,
  );
  await phone.goOnline();
  await phone.seeNo('not sent yet');
  await onServer(lender, records.waiting[0]).toMatchObject({
    agentId: agents.distant.id,
  });
  await onServer(lender, records.waiting[1]).toMatchObject({
    agentId: agents.beto.id,
  });
});

test('the supervisor of an ordinary team sees no problem, and nothing of another team', async ({
  lender,
  openPhone,
}) => {
  const field = fieldDayAt(lender);
  const {agents} = await plantProblems(lender, field);
  const {id: teamId} = await lender.addTeam();
  const irma = await addWorkingAgent(lender, field, 'Irma Vega', {teamId});
  await addWorkingAgent(lender, field, 'Jorge Mora', {teamId, km: 3});
  await field.book(irma, 'Alba Rojas', 24 * 60, {status: 'confirmed'});
  await lender.admin.call(inviteUser, {
    body: {
      name: 'Abel Ruiz',
      email: 'abel@lender.example',
      role: 'agent',
      teamId,
    },
  });

  const phone = await openPhone();
  const replies: Promise<string>[] = [];
  phone.page.on('requestfinished', request =>
    replies.push(request.response().then(reply => reply.text())),
  );
  await phone.signIn(await lender.addUser('supervisor', {teamId}));
  await expect(pins(phone)).toHaveCount(2);
  await phone.openTab('Team');
  await phone.see('Nothing needs attention');
  await phone.see('Agents · 3');
  await phone.see('Has not signed in yet');
  await phone.openTab('Queue');
  await phone.see('No applications yet');
  await phone.press('Appointments');
  await phone.press('Reassign Alba Rojas’s visit');
  await expect(phone.page.getByRole('radio')).toHaveText([
    /Jorge Mora/,
    /Abel Ruiz.*Has not signed in yet/,
  ]);

  phone.page.removeAllListeners('requestfinished');
  const received = (await Promise.all(replies)).join();
  expect(received).toContain(irma.id);
  for (const {id} of [lender.agent, ...Object.values(agents)]) {
    expect(received).not.toContain(id);
  }
});

test('a supervisor with no team is told so in place of figures', async ({
  lender,
  openPhone,
}) => {
  const phone = await openPhone(
    await lender.addUser('supervisor', {teamId: undefined}),
  );
  await phone.openTab('Metrics');
  await expect(
    phone.page.getByRole('heading', {name: 'Metrics'}),
  ).toBeVisible();
  await phone.see('You have no team yet');
});
