import {changeUser} from '@vereda/domain/accounts/wire';
import {rowsOf} from '../../security/support/database';
import {erase} from '../../security/support/requests';
import {startLender, type Lender} from '../../support/lender';
import {anApplicant, anApplication, anAppointment} from '../../support/records';
import {aReassignment, book, minutesAgo, resultOf} from './support';

const NEW_HOME = 'A new home';

let lender: Lender;
let supervisor, beto, template, ana, visit, held;
beforeAll(async () => {
  lender = await startLender();
  ({supervisor, agent: beto} = lender);
  template = await lender.publishForm();
});
afterAll(() => lender.stop());

// Ana held the applicant, who moved house after the visit went to Beto.
beforeEach(async () => {
  ana = await lender.addUser('agent');
  visit = await book(supervisor, {}, ana);
  held = await seenBy(ana);
  await supervisor.save('reassignment', aReassignment(visit, beto, 10));
  await beto.save('applicant', {
    ...held,
    address: NEW_HOME,
    updatedAt: minutesAgo(0),
  });
});

const seenBy = user => user.find('applicant', visit.applicantId);

it.each([
  ['application', () => anApplication(ana, held, template)],
  ['appointment', () => anAppointment(ana, held)],
])(
  'takes a former agent’s %s, and gives back only what they held',
  async (entity, make) => {
    const work = await ana.save(entity, make());

    expect(await supervisor.find(entity, work.id)).toBeDefined();
    expect(await seenBy(ana)).toEqual(held);
    expect(
      await resultOf(ana, 'applicant', {...held, updatedAt: minutesAgo(90)}),
    ).toMatchObject({code: 'superseded', data: held});
    expect(await seenBy(await lender.addUser('supervisor'))).toMatchObject({
      address: NEW_HOME,
    });
  },
);

it('takes what a former agent corrects, and keeps the newer details that they never saw', async () => {
  await ana.save('appointment', anAppointment(ana, held));
  const phone = '3000000000';
  await ana.save('applicant', {...held, phone, updatedAt: minutesAgo(0)});

  expect(await seenBy(ana)).toMatchObject({phone, address: held.address});
  expect(await seenBy(beto)).toMatchObject({phone, address: NEW_HOME});
});

it.each([
  ['reassignment', () => aReassignment(visit, ana)],
  ['appointment', () => anAppointment(ana, held)],
])('gives the present details with a supervisor’s %s', async (entity, make) => {
  await supervisor.save(entity, make());
  expect(await seenBy(ana)).toMatchObject({address: NEW_HOME});
});

it('gives no more through a supervisor who has only the former agent', async () => {
  const {id: teamId} = await lender.addTeam();
  const stranger = await lender.addUser('supervisor', {teamId});
  const outsider = await lender.addUser('agent', {teamId});
  await lender.admin.call(changeUser, {params: ana, body: {teamId}});

  const booked = await stranger.save('appointment', anAppointment(ana, held));
  await stranger.save('reassignment', aReassignment(booked, outsider));
  await ana.save('appointment', anAppointment(ana, held));

  for (const user of [ana, stranger, outsider]) {
    expect(await seenBy(user)).toEqual(held);
  }
});

it('keeps no copy of someone who is erased', async () => {
  const copies = () =>
    rowsOf(lender, `select from applicant_copies where id = '${held.id}'`);
  expect(await copies()).toHaveLength(1);
  await erase(lender.admin, 'applicant', held);
  expect(await copies()).toEqual([]);
});

it('takes the work of a creator whose applicant a colleague sent first, as after a restore', async () => {
  const applicant = await beto.save('applicant', anApplicant(ana));
  expect(await ana.find('applicant', applicant.id)).toBeUndefined();

  await ana.save('application', anApplication(ana, applicant, template));
  expect(await ana.find('applicant', applicant.id)).toMatchObject({
    fullName: applicant.fullName,
  });
});
