import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {getMetrics} from '@vereda/domain/metrics/wire';
import {lookUpApplicant} from '@vereda/domain/privacy/wire';
import {sendPings} from '@vereda/domain/tracking/wire';
import {requestDeletion} from '@features/privacy/services/requestDeletion';
import {dump} from '../support/backup';
import {anApplicant, TOWN} from '../support/records';
import {TestPhone} from '../support/TestPhone';
import {rowsOf, untilIdle} from './support/database';
import {MARKED_FORM, MARKS, marksIn} from './support/marks';
import {
  doMarkedWork,
  openedStorage,
  startLoggedLender,
} from './support/markedWork';
import {aRequest, close, erase} from './support/requests';

let lender;
let form;

beforeEach(async () => {
  lender = await startLoggedLender('silent');
  form = await lender.publishForm(MARKED_FORM);
});
afterEach(() => lender.stop());

const query = text => rowsOf(lender, text);

const readFigures = () =>
  lender.admin.call(getMetrics, {query: {period: 'month'}});

const lookUp = async idNumber =>
  (await lender.admin.call(lookUpApplicant, {body: {idNumber}})).holdings;

const ask = ({workspace}: TestPhone, {id}) =>
  requestDeletion(workspace, {subjectType: 'applicant', subjectId: id});

/** Read from the schema, so that a new table is covered without anyone listing it. */
async function columnsWithSealedValues() {
  const columns = await query(`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name like 'sealed%'`);
  const filled = [];
  for (const {tableName, columnName} of columns) {
    const rows = await query(
      `select from ${tableName} where ${columnName} is not null`,
    );
    if (rows.length > 0) {
      filled.push(`${tableName}.${columnName}`);
    }
  }
  return filled;
}

async function approvedWork(agent, person?) {
  const phone = await TestPhone.signedIn(lender, agent);
  const work = await doMarkedWork(phone, form, person);
  await phone.syncNow();
  await lender.untilStatus(work.application, 'approved', agent);
  await phone.syncNow();
  return {phone, ...work};
}

describe('erasing an applicant', () => {
  test('clears the server and every phone, whoever captured them, and keeps the figures', async () => {
    const {phone, applicant, photo} = await approvedWork(lender.agent);
    const twin = await approvedWork(await lender.addUser('agent'), {
      idNumber: '7.391.846.205.517',
    });
    const supervisor = await TestPhone.signedIn(lender, lender.supervisor);
    expect(marksIn(await openedStorage(supervisor))).toEqual(
      expect.arrayContaining(['name', 'answer', 'note', 'place']),
    );
    expect(await columnsWithSealedValues()).toContain('notes.sealed');
    const figures = await readFigures();
    expect(JSON.stringify(figures)).toContain('"5000');

    await phone.setSignal(false);
    const request = ask(phone, applicant);
    await phone.setSignal(true);
    await close(lender.admin, request);

    for (const holder of [phone, twin.phone, supervisor]) {
      await holder.syncNow();
      expect(marksIn(await openedStorage(holder))).toEqual([]);
    }
    expect(phone.records.get('deletionRequest', request.id).status).toBe(
      'done',
    );
    for (const user of [lender.agent, lender.supervisor, lender.admin]) {
      for (const path of [
        '/changes',
        '/insights',
        `/attachments/${photo.id}`,
      ]) {
        const reply = await user.request('GET', path);
        expect(marksIn(await reply.text())).toEqual([]);
      }
    }
    expect(await lookUp(MARKS.idNumber)).toBeUndefined();
    expect(await columnsWithSealedValues()).toEqual([]);
    expect(
      await query(`
        select from applicants where num_nonnulls(wrapped_key, id_hash) > 0
        union all select from applications where core_ref is not null`),
    ).toEqual([]);
    expect(await readFigures()).toEqual(figures);
  });

  test('holds against phones that were offline, but not against a new consent', async () => {
    const {phone, applicant, visit} = await approvedWork(lender.agent);
    const other = await TestPhone.signedIn(
      lender,
      await lender.addUser('agent'),
    );
    await phone.setSignal(false);
    await other.setSignal(false);
    phone.records.save('applicant', {...applicant, phone: '3100000000'});
    phone.records.save('appointment', {...visit, id: randomUUID()});
    ask(other, (await doMarkedWork(other, form)).applicant);
    const neighbour = other.records.save(
      'applicant',
      anApplicant(other.workspace.user()),
    );
    const figures = await readFigures();

    lender.controls.clockOffsetMs = 10_000;
    await erase(lender.admin, 'applicant', applicant);

    for (const late of [phone, other]) {
      await late.setSignal(true);
      expect(marksIn(await openedStorage(late))).toEqual([]);
      expect(late.unsent).toEqual([]);
      expect(late.workspace.notices.state.getState().unread).toEqual([
        'workErased',
      ]);
    }
    expect(await lookUp(MARKS.idNumber)).toBeUndefined();
    expect(await lookUp(neighbour.idNumber)).toBeDefined();
    expect(await readFigures()).toEqual(figures);

    lender.controls.clockOffsetMs = 30_000;
    await approvedWork(lender.agent, {
      consentAt: new Date(Date.now() + 20_000).toISOString(),
    });
    expect(await lookUp(MARKS.idNumber)).toMatchObject({applications: 1});
  });

  test('keeps new work on the old record, by a phone that was offline, if its consent came after', async () => {
    const {phone, applicant, visit} = await approvedWork(lender.agent);
    await phone.setSignal(false);
    await erase(lender.admin, 'applicant', applicant);
    phone.records.save('appointment', {...visit, durationMin: 5});
    const {application} = await doMarkedWork(phone, form, {id: applicant.id});

    await phone.setSignal(true);
    await lender.untilStatus(application, 'approved');
    await phone.syncNow();

    const {records, workspace} = phone;
    const [{id}] = records.all('applicant');
    expect(id).not.toBe(applicant.id);
    expect(await lender.agent.download('application')).toMatchObject([
      {id: application.id, applicantId: id, answers: application.answers},
    ]);
    expect(await lender.agent.download('appointment')).toHaveLength(2);
    expect(await lender.agent.download('note')).toHaveLength(2);
    expect(String(await openedStorage(phone))).not.toContain(applicant.id);
    expect(phone.unsent).toEqual([]);
    expect(workspace.notices.state.getState().unread).toEqual(['workErased']);
  });

  test('drops that work if its consent came before, also under an outdated ID number', async () => {
    const {phone, applicant} = await approvedWork(lender.agent);
    await phone.setSignal(false);
    await doMarkedWork(phone, form, {id: applicant.id});
    await lender.supervisor.save('applicant', {
      ...applicant,
      idNumber: '55443322',
      edit: undefined,
      updatedAt: new Date().toISOString(),
    });
    await erase(lender.admin, 'applicant', applicant);

    await phone.setSignal(true);

    expect(marksIn(await openedStorage(phone))).toEqual([]);
    expect(phone.workspace.notices.state.getState().unread).toEqual([
      'workErased',
    ]);
    expect(await columnsWithSealedValues()).toEqual([]);
  });

  test('misses no capture of the same person that arrives meanwhile', async () => {
    const {agent, admin} = lender;
    for (let round = 0; round < 10; round++) {
      const first = await agent.save('applicant', anApplicant(agent));
      const request = aRequest(agent, 'applicant', first);
      await agent.save('deletionRequest', request);
      const sendTwins = async () => {
        for (let count = 0; count < 3; count++) {
          await agent.send('applicant', [{...first, id: randomUUID()}]);
        }
      };
      await Promise.all([sendTwins(), close(admin, request), sendTwins()]);
    }
    expect(await agent.download('applicant')).toEqual([]);
  });

  test('sends the core nothing more about someone whose call is under way', async () => {
    const phone = await TestPhone.signedIn(lender, lender.agent);
    const hung = lender.core.failAt(1, 'hang');
    const {applicant, application} = await doMarkedWork(phone, form);
    await phone.syncNow();
    await hung;

    await erase(lender.admin, 'applicant', applicant);
    lender.core.dropConnections();
    await untilIdle(lender);
    await lender.runJob('qualify', {applicationId: application.id});

    expect(lender.core.calls.slice(1).join()).not.toMatch(/PUT|POST/);
    expect(await columnsWithSealedValues()).toEqual([]);
  });

  test('does not wait for a backup that is running', async () => {
    const {agent, admin, server} = lender;
    const applicant = await agent.save('applicant', anApplicant(agent));

    await server.services.db.transaction().execute(async backup => {
      await sql`lock table erased_id_numbers, applicants in access share mode`.execute(
        backup,
      );
      expect(await erase(admin, 'applicant', applicant)).toMatchObject({
        status: 'done',
      });
    });
  });

  test('is refused when the ID number changed after it was reviewed', async () => {
    const {agent, admin} = lender;
    const [asked, bystander] = [anApplicant(agent), anApplicant(agent)];
    await agent.send('applicant', [asked, bystander]);
    const request = aRequest(agent, 'applicant', asked);
    await agent.save('deletionRequest', request);
    await agent.save('applicant', {
      ...asked,
      idNumber: bystander.idNumber,
      updatedAt: new Date().toISOString(),
    });

    await expect(
      close(admin, request, {status: 'done', idNumber: asked.idNumber}),
    ).rejects.toMatchObject({code: 'edit_conflict'});
    expect(await agent.download('applicant')).toHaveLength(2);
  });
});

describe('erasing a user', () => {
  test('takes their name, email and trail, wipes their phone, tells them, and keeps the figures', async () => {
    const {agent, admin} = lender;
    const {phone} = await approvedWork(agent);
    const at = new Date().toISOString();
    await agent.call(sendPings, {
      body: {
        shifts: [{id: randomUUID(), agentId: agent.id, startedAt: at}],
        pings: [{id: randomUUID(), ...TOWN, accuracyM: 5, at}],
      },
    });
    const supervisor = await TestPhone.signedIn(lender, lender.supervisor);
    const marks = {name: agent.name, email: agent.email};
    const inDump = async () => marksIn(await dump(lender.databaseUrl), marks);
    expect(await inDump()).toEqual(['name', 'email']);
    expect(await columnsWithSealedValues()).toContain('pings.sealed');
    const tallies = async () =>
      (await readFigures()).metrics.map(({total, count}) => [total, count]);
    const before = await tallies();

    const request = aRequest(agent, 'user', agent);
    await close(admin, await agent.save('deletionRequest', request));

    await phone.syncNow();
    await supervisor.syncNow();
    expect(phone.state).toEqual({phase: 'signedOut', reason: 'deactivated'});
    expect(phone.disk.keychain.size).toBe(0);
    expect(await inDump()).toEqual([]);
    expect(await columnsWithSealedValues()).not.toContain('pings.sealed');
    expect(marksIn(await openedStorage(supervisor), marks)).toEqual([]);
    expect(supervisor.records.all('application')).toHaveLength(1);
    expect(await tallies()).toEqual(before);
    expect(lender.mail.inbox).toContainEqual(
      expect.objectContaining({
        to: [agent.email],
        subject: 'Your data in Vereda has been erased',
      }),
    );
  });

  test('spares the last administrator, and leaves their request open', async () => {
    const {admin} = lender;
    await expect(erase(admin, 'user', admin)).rejects.toMatchObject({
      code: 'last_admin',
    });
    expect(await admin.download('deletionRequest')).toMatchObject([
      {status: 'open'},
    ]);
  });
});
