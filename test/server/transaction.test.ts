import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {saveRows} from '@vereda/server/platform/database/saveRows';
import {newKey, seal} from '@vereda/server/platform/sealing/seal';
import {startLender} from '../support/lender';
import {anApplicant, anApplication} from '../support/records';

let lender, db, write;

beforeAll(async () => {
  lender = await startLender({
    settings: {databaseConnections: 1, jobConcurrency: 0},
  });
  ({db, write} = lender.server.services);
  await sql`create table numbers (n integer primary key)`.execute(db);
});
afterAll(() => lender.stop());
afterEach(() => sql`delete from numbers`.execute(db));

const add = n => sql`insert into numbers values (${n})`;
const numbersIn = async source =>
  (await sql`select n from numbers order by n`.execute(source)).rows.map(
    ({n}) => n,
  );

describe('a transaction', () => {
  it('runs statements in the order given, awaited or not', async () => {
    const seen = await write(async tx => {
      const [, first, , second] = await Promise.all([
        tx.db.insertInto('numbers').values({n: 1}).execute(),
        numbersIn(tx.db),
        add(2).execute(tx.db),
        numbersIn(tx.db),
      ]);
      tx.send(add(3));
      return [first, second, await numbersIn(tx.db)];
    });
    expect(seen).toEqual([[1], [1, 2], [1, 2, 3]]);
  });

  it.each([
    ['PostgreSQL refuses', 'one', /invalid input/],
    ['cannot be sent', {big: 1n}, /BigInt/],
  ])(
    'fails whole when a statement that nobody awaits %s',
    async (_, value, cause) => {
      await expect(
        write(async tx => {
          tx.send(add(1));
          tx.send(add(value));
        }),
      ).rejects.toThrow(cause);
      expect(await numbersIn(db)).toEqual([]);
    },
  );

  it('takes no statement once it has ended', async () => {
    const ended = await write(async tx => tx);
    await expect(add(1).execute(ended.db)).rejects.toThrow('has ended');
  });
});

it('saves each row of a set with its own bytes', async () => {
  const rows = [
    Buffer.from('first'),
    null,
    Buffer.alloc(0),
    Buffer.from([0, 255]),
  ].map((sealed, index) => ({
    id: randomUUID(),
    createdBy: lender.admin.id,
    updatedAt: `2027-03-0${index + 1}T00:00:00.000Z`,
    wrappedKey: null,
    idHash: Buffer.from([index]),
    sealed,
  }));
  await write(async tx => saveRows(tx, 'applicants', rows, new Set()));
  expect(
    await db
      .selectFrom('applicants')
      .selectAll()
      .where('createdBy', '=', lender.admin.id)
      .orderBy('updatedAt')
      .execute(),
  ).toEqual(rows);
});

it('never seals twice with one nonce', () => {
  const key = newKey();
  const sealed = Array.from({length: 1000}, () =>
    seal(key, 'same', 'same').toString('hex'),
  );
  expect(new Set(sealed).size).toBe(1000);
});

it('does not scan a table that has grown since its statements were prepared', async () => {
  await lender.connectCore();
  const template = await lender.publishForm();
  async function submit(count) {
    const applicants = Array.from({length: count}, () =>
      anApplicant(lender.agent),
    );
    await lender.agent.send('applicant', applicants);
    const results = await lender.agent.send(
      'application',
      applicants.map(each => anApplication(lender.agent, each, template)),
    );
    expect(results.filter(({code}) => code)).toEqual([]);
  }
  async function rowsRead() {
    await sql`select pg_stat_force_next_flush()`.execute(db);
    const {rows} = await sql`
      select (select sum(seq_tup_read) from pg_stat_user_tables)
        + (select sum(idx_tup_read) from pg_stat_user_indexes) as count
    `.execute(db);
    return Number(rows[0].count);
  }

  await submit(1);
  await sql`analyze`.execute(db);
  for (let times = 0; times < 8; times++) {
    await submit(2);
  }
  await submit(250);
  await submit(250);

  const before = await rowsRead();
  await submit(10);
  expect((await rowsRead()) - before).toBeLessThan(200);
});
