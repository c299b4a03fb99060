import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {sql} from 'kysely';
import {ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {DAY_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {
  MAX_BODY_BYTES,
  MAX_SYNC_ITEMS,
  pushItems,
} from '@vereda/domain/wire/sync';
import {startLender, type Lender} from '../support/lender';
import {anApplicant, anApplication} from '../support/records';

let lender: Lender;
let template;
beforeAll(async () => {
  lender = await startLender({settings: {logLevel: 'silent'}});
  template = await lender.publishForm();
});
afterAll(() => lender.stop());

const itemOf = (entity, data) => ({
  id: randomUUID(),
  entity,
  entityId: data.id,
  op: 'upsert',
  data,
});
const push = async (items, rest = {}) =>
  (await lender.agent.call(pushItems, {body: {items, ...rest}})).results;
const JSON_TYPE = {'content-type': 'application/json'};

describe('a malformed request', () => {
  it.each([
    ['broken JSON', Buffer.from('{"items": ['), JSON_TYPE, 400, /JSON/],
    ['no items', {}, {}, 400, /items/],
    ['a bad time', {items: [], sentAt: 'noon'}, {}, 400, /sentAt/],
    ['a foreign cursor', {items: [], since: 'abc'}, {}, 400, /since/],
    [
      'too many items',
      {items: Array(MAX_SYNC_ITEMS + 1).fill(0)},
      {},
      400,
      /items.*500/,
    ],
    [
      'XML',
      Buffer.from('<a/>'),
      {'content-type': 'text/xml'},
      415,
      /content type/,
    ],
    [
      'broken gzip',
      Buffer.from('nonsense'),
      {...JSON_TYPE, 'content-encoding': 'gzip'},
      400,
      /decompress/,
    ],
    [
      'a body that inflates past the limit',
      gzipSync(Buffer.alloc(MAX_BODY_BYTES + 1, ' ')),
      {...JSON_TYPE, 'content-encoding': 'gzip'},
      413,
      /too large/,
    ],
  ])(
    'with %s gets a 4xx that names the cause',
    async (_, body, headers, status, cause) => {
      const reply = await lender.agent.request('POST', '/sync', body, headers);
      expect([reply.status, (await reply.json()).message]).toEqual([
        status,
        expect.stringMatching(cause),
      ]);
    },
  );

  it('may be gzipped, as a phone sends it', async () => {
    const applicant = anApplicant(lender.agent);
    await lender.agent.request(
      'POST',
      '/sync',
      gzipSync(JSON.stringify({items: [itemOf('applicant', applicant)]})),
      {...JSON_TYPE, 'content-encoding': 'gzip'},
    );
    expect(await lender.agent.find('applicant', applicant.id)).toMatchObject(
      applicant,
    );
  });

  it('never gets a 5xx, whatever value stands in a record', async () => {
    const applicant = await lender.agent.save(
      'applicant',
      anApplicant(lender.agent),
    );
    const value = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom('\0', '\ud800', 1e308, -1, '9999-12-31T23:59:59-23:00'),
    );
    await fc.assert(
      fc.asyncProperty(
        value,
        fc.constantFrom(...ENTITY_NAMES),
        async (junk, otherEntity) => {
          const records = {
            applicant: anApplicant(lender.agent),
            application: anApplication(lender.agent, applicant, template),
          };
          const items = Object.entries(records).flatMap(([entity, record]) => [
            ...Object.keys(record).map(key =>
              itemOf(entity, {...record, id: randomUUID(), [key]: junk}),
            ),
            itemOf(entity, {...record, answers: {amount: junk}}),
            itemOf(otherEntity, record),
          ]);
          expect(
            (await push([junk, ...items])).filter(({status}) => status >= 500),
          ).toEqual([]);
        },
      ),
      {numRuns: 40},
    );
  });
});

describe('a batch', () => {
  it('takes nineteen items when the first is refused', async () => {
    const good = Array.from({length: 19}, () =>
      itemOf('applicant', anApplicant(lender.agent)),
    );
    const [first, ...rest] = await push([
      itemOf('applicant', anApplicant(lender.agent, {lat: 200})),
      ...good,
    ]);
    expect(first).toMatchObject({
      status: 400,
      message: expect.stringContaining('lat'),
    });
    expect(rest.map(({status}) => status)).toEqual(Array(19).fill(200));
  });

  it('takes the other items when the database rejects one', async () => {
    const items = Array.from({length: 5}, () =>
      itemOf('applicant', anApplicant(lender.agent)),
    );
    const {db} = lender.server.services;
    await sql
      .raw(`alter table applicants add check (id <> '${items[2].entityId}')`)
      .execute(db);
    expect((await push(items)).map(({status}) => status)).toEqual([
      200, 200, 500, 200, 200,
    ]);
  });

  it('applies parents first, and asks again for a child whose parent is missing', async () => {
    const applicant = anApplicant(lender.agent);
    const child = itemOf(
      'application',
      anApplication(lender.agent, applicant, template),
    );
    expect(await push([child])).toMatchObject([{code: 'missing_parent'}]);
    expect(await push([child, itemOf('applicant', applicant)])).toMatchObject([
      {status: 200},
      {status: 200},
    ]);
  });

  it.each([
    ['a year ahead', 365 * DAY_MS],
    ['in 1970', DAY_MS - Date.now()],
  ])('from a phone %s has its stamps corrected', async (_, skew) => {
    const trueTime = Date.now() - 30 * MINUTE_MS;
    const applicant = anApplicant(lender.agent, {
      consentAt: toInstant(trueTime + skew),
    });
    await push([itemOf('applicant', applicant)], {
      sentAt: toInstant(Date.now() + skew),
    });
    const {consentAt} = await lender.agent.find('applicant', applicant.id);
    expect(Math.round((Date.parse(consentAt) - trueTime) / MINUTE_MS)).toBe(0);
  });
});
