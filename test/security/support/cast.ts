import {randomUUID} from 'node:crypto';
import {createApiKey} from '@vereda/domain/integrations/apiKeys';
import {sendPings} from '@vereda/domain/tracking/wire';
import {ApiClient} from '../../../dev/apiClient';
import {startWebhookReceiver} from '../../../dev/standIns/webhookReceiver';
import {TestPhone} from '../../support/TestPhone';
import {digestTables, untilIdle} from './database';
import {MARKED_FORM, MARKED_PLACE, MARKS, marksIn} from './marks';
import {doMarkedWork, startLoggedLender} from './markedWork';

export const AGENTS = ['owner', 'otherAgent'];
export const SUPERVISORS = ['supervisor', 'otherSupervisor'];
export const STAFF = [...AGENTS, ...SUPERVISORS, 'admin'];
export const ANYONE = ['nobody', 'apiKey', ...STAFF];

/** The only two who may learn anything personal of the owner's applicants. */
export const INSIDERS = ['owner', 'supervisor'];

/** A lender whose agent, the owner, has marked work and a trail, and every kind of caller. */
export async function gatherCast() {
  const lender = await startLoggedLender('silent');
  const {agent: owner, supervisor, admin, nobody} = lender;
  const receiver = await startWebhookReceiver(lender.certificate);
  const form = await lender.publishForm(MARKED_FORM);
  const {id: teamId} = await lender.addTeam();
  await lender.addUser('agent', {teamId});
  const {key} = await admin.call(createApiKey, {
    params: {id: randomUUID()},
    body: {name: 'Dashboard'},
  });

  const phone = await TestPhone.signedIn(lender, owner);
  const work = await doMarkedWork(phone, form);
  await phone.syncNow();
  await lender.untilStatus(work.application, 'approved');
  const at = new Date().toISOString();
  await owner.call(sendPings, {
    body: {
      shifts: [{id: randomUUID(), agentId: owner.id, startedAt: at}],
      pings: [{id: randomUUID(), ...MARKED_PLACE, accuracyM: 5, at}],
    },
  });

  return {
    lender,
    receiver,
    form,
    ...work,
    nobody,
    apiKey: new ApiClient(lender, key),
    owner,
    otherAgent: await lender.addUser('agent'),
    supervisor,
    otherSupervisor: await lender.addUser('supervisor', {teamId}),
    admin,

    /** What a reply shows that this caller may not know. */
    leaksTo(caller: string, reply: string | Uint8Array) {
      if (INSIDERS.includes(caller)) {
        return [];
      }
      const knowsStaff = caller === 'admin' || caller === 'apiKey';
      const ownersOwn = {ownerId: owner.id, ownerName: owner.name};
      return marksIn(reply, {...MARKS, ...(!knowsStaff && ownersOwn)});
    },

    async expectNoChange(attempt: () => Promise<unknown>) {
      await untilIdle(lender);
      const before = await digestTables(lender);
      await attempt();
      expect(await digestTables(lender)).toEqual(before);
    },

    stop: () => Promise.all([lender.stop(), receiver.close()]),
  };
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>;
