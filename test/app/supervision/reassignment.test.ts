import {changeUser} from '@vereda/domain/accounts/wire';
import {
  reassignVisits,
  withUnsentOrders,
} from '@features/supervision/services/reassignment';
import {startLender, type Lender} from '../../support/lender';
import {anApplicant, anAppointment} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

let lender: Lender;
beforeAll(async () => {
  lender = await startLender();
});
afterAll(() => lender.stop());

it('marks a visit whose reassignment was refused, until another replaces it', async () => {
  const {admin, agent, supervisor} = lender;
  const applicant = await agent.save('applicant', anApplicant(agent));
  const {id} = await agent.save('appointment', anAppointment(agent, applicant));
  const leaver = await lender.addUser('agent');
  const successor = await lender.addUser('agent');
  const phone = await TestPhone.signedIn(lender, supervisor);
  const {records} = phone;
  await admin.call(changeUser, {
    params: {id: leaver.id},
    body: {active: false},
  });

  async function reassignTo(next) {
    reassignVisits(phone.workspace, [id], next.id);
    await phone.syncNow();
    const [visit] = withUnsentOrders(
      records.all('appointment'),
      records.queue(),
    );
    return [visit.agentId, visit.move];
  }

  expect(await reassignTo(leaver)).toEqual([agent.id, 'refused']);
  expect(await reassignTo(successor)).toEqual([successor.id, undefined]);
  expect(phone.unsent).toEqual([]);
});
