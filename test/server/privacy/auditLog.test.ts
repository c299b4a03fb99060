import {sql} from 'kysely';
import {changeUser} from '@vereda/domain/accounts/wire';
import {readAuditLog} from '@vereda/domain/privacy/auditLog';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {audit} from '@vereda/server/platform/audit';
import {startLender, type Lender} from '../../support/lender';

let lender: Lender;

beforeAll(async () => {
  lender = await startLender();
});
afterAll(() => lender.stop());

const read = query => lender.admin.call(readAuditLog, {query});

const record = (action, count, at?) =>
  lender.server.services.write(async tx => {
    for (let done = 0; done < count; done++) {
      await audit({...tx, now: at ?? tx.now}, lender.supervisor.id, action);
    }
  });

test('pages give each entry once, the newest first, while more arrive', async () => {
  await record('attachmentViewed', 200);

  const first = await read({topic: 'dataAccess'});
  await record('attachmentViewed', 5);
  const second = await read({topic: 'dataAccess', before: first.next});

  const seqs = [...first.entries, ...second.entries].map(({seq}) => seq);
  expect(seqs).toEqual(Array.from({length: 200}, (_, age) => seqs[0] - age));
  expect(second.next).toBeUndefined();
});

test('a person’s entries are what they did and what was done to their account', async () => {
  const {agent, admin} = lender;
  await admin.call(changeUser, {params: {id: agent.id}, body: {active: false}});

  expect((await read({userId: agent.id})).entries).toMatchObject([
    {action: 'userDeactivated', actorId: admin.id, subjectId: agent.id},
    {action: 'signedIn', actorId: agent.id},
  ]);
});

test('the last day ends at the institution’s midnight', async () => {
  await lender.admin.call(changeInstitution, {
    body: {timeZone: 'America/Bogota'},
  });
  await record('signedIn', 1, '2020-03-02T04:59:59.000Z');
  await record('signedOut', 1, '2020-03-02T05:00:00.000Z');

  expect((await read({until: '2020-03-01'})).entries).toMatchObject([
    {action: 'signedIn'},
  ]);
});

test.each([{until: '0000-01-01'}, {before: '1e30'}, {userId: 'me'}])(
  'the filter %j is refused',
  query => expect(read(query)).rejects.toMatchObject({status: 400}),
);

test.each([
  'update audit_log set actor_id = null',
  'delete from audit_log',
  'truncate audit_log',
])('the database refuses to %s', statement =>
  expect(sql.raw(statement).execute(lender.server.services.db)).rejects.toThrow(
    'append-only',
  ),
);
