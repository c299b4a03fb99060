import {randomUUID} from 'node:crypto';
import {keepReply, readKeptReply} from '@core/api/keptReplies';
import {capture} from '../../support/fieldWork';
import {startLender, type Lender} from '../../support/lender';
import {
  aJpeg,
  AMOUNT_FIELD,
  anApplicant,
  anAppointment,
} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

let lender: Lender;
let template, agent;
let phone: TestPhone;
beforeAll(async () => {
  lender = await startLender();
  template = await lender.publishForm({
    fields: [AMOUNT_FIELD, {key: 'id', label: 'ID', type: 'photo'}],
  });
});
beforeEach(async () => {
  agent = await lender.addUser('agent');
  phone = await TestPhone.signedIn(lender, agent);
});
afterAll(() => lender.stop());

async function change(user, changes) {
  const path = `/users/${user.id}`;
  expect((await lender.admin.request('PATCH', path, changes)).status).toBe(200);
}

describe('an applicant whose visit went to another agent leaves the phone', () => {
  let applicant;
  beforeEach(async () => {
    const {supervisor} = lender;
    applicant = await supervisor.save('applicant', anApplicant(supervisor));
    const visit = await supervisor.save(
      'appointment',
      anAppointment(agent, applicant),
    );
    await phone.syncNow();
    await phone.setSignal(false);
    await supervisor.send('reassignment', [
      {id: randomUUID(), appointmentId: visit.id, agentId: lender.agent.id},
    ]);
  });
  const edit = () =>
    phone.records.save('applicant', {...applicant, phone: '1'});

  it('when an edit made offline has been overtaken', async () => {
    edit();
    await lender.supervisor.save('applicant', {
      ...applicant,
      address: 'A new address',
      updatedAt: undefined,
    });
    phone.link = ({method}, deliver) =>
      method === 'POST'
        ? Promise.resolve({status: 502, body: Buffer.from('')})
        : deliver();
    await phone.setSignal(true);
    await phone.workspace.sync.run();
    phone.link = (_request, deliver) => deliver();
    await phone.syncNow();
    expect(phone.records.all('applicant')).toEqual([]);
  });

  it('when a damaged vault has had to download afresh', async () => {
    [...phone.disk.stores.values()][0].get('download')[20] += 1;
    await phone.launch();
    await phone.setSignal(true);
    expect(phone.records.all('applicant')).toEqual([]);
  });
});

it('forgets the positions that a supervisor had kept of an agent who changes team', async () => {
  const office = await TestPhone.signedIn(lender, lender.supervisor);
  const {vault, clock} = office.workspace;
  const path = `/agents/${agent.id}/trail`;
  keepReply(vault, path, {reply: {points: []}, at: clock.stamp()});
  await change(agent, {teamId: (await lender.addTeam()).id});
  await office.syncNow();
  expect(readKeptReply(vault, path)).toBeUndefined();
});

it.each(['supervisor', 'admin'])(
  'keeps the work and photos of an agent made %s, and sends them once they are an agent again',
  async role => {
    phone.link = ({url}, deliver) =>
      url.endsWith('/attachments') ? Promise.reject() : deliver();
    await capture(phone, template, {}, {id: aJpeg()});
    await phone.settle();
    await phone.setSignal(false);
    phone.link = (_request, deliver) => deliver();
    await capture(phone, template, {}, {id: aJpeg()});

    await change(agent, {role});
    await phone.setSignal(true);
    expect(phone.unsent.filter(({files}) => files.length > 0)).toMatchObject(
      Array(2).fill({delivery: {lastError: 'forbidden'}}),
    );
    await change(agent, {role: 'agent'});
    await phone.syncNow();
    expect(phone.unsent).toEqual([]);
    expect(await agent.download('application')).toMatchObject(
      Array(2).fill({attachments: [{remoteKey: expect.any(String)}]}),
    );
  },
);

it.each(['draft', 'queued'])(
  'tells an agent whose %s answers came after their other phone had submitted others',
  async status => {
    const draft = await capture(phone, template, {status: 'draft'});
    await phone.settle();
    await agent.save('application', {...draft, status: 'queued'});
    phone.records.save('application', {
      ...draft,
      status,
      answers: {amount: '900'},
    });
    await phone.settle();
    await phone.launch();
    expect(phone.workspace.notices.state.getState()).toEqual({
      unread: ['editSuperseded'],
      applicantIds: {editSuperseded: [draft.applicantId]},
    });
  },
);
