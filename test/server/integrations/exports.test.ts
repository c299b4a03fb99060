import {sql} from 'kysely';
import {readSheet} from 'read-excel-file/node';
import {orderExport} from '@vereda/domain/integrations/exports';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {signOut} from '@vereda/domain/accounts/auth';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {MAX_XLSX_ROWS} from '@vereda/server/integrations/exports/xlsx';
import {startLender} from '../../support/lender';
import {AMOUNT_FIELD} from '../../support/records';
import {auditOf, saveVisit} from './support';

const MARCH = {from: '2025-03-01', to: '2025-03-31'};
/** 21:30 on the last day of March in Bogotá. */
const LAST_EVENING = '2025-04-01T02:30:00.000Z';

const fields = [
  AMOUNT_FIELD,
  {
    key: 'plot',
    label: '=Plot',
    type: 'select',
    options: ['0012'],
    figure: true,
  },
  {key: 'spouse', label: 'Spouse', type: 'text'},
];

let lender, application, visit;
beforeAll(async () => {
  lender = await startLender({settings: {logLevel: 'silent'}});
  await lender.admin.call(changeInstitution, {
    body: {
      timeZone: 'America/Bogota',
      currency: 'COP',
      numberFormat: '1.234,56',
    },
  });
  await lender.connectCore();
  const template = await lender.publishForm({
    fields,
    product: {name: 'Crédito'},
  });
  const answers = {amount: '1250.75', plot: '0012', spouse: 'Hernán'};
  const submit = (submittedAt, changes = {}) =>
    lender.submit(template, {answers, submittedAt, ...changes});
  application = await lender.untilStatus(
    await submit(LAST_EVENING),
    'approved',
  );
  await submit('2025-03-01T04:59:59.999Z');
  await submit('2025-04-01T05:00:00.000Z');
  await submit(LAST_EVENING, {status: 'draft'});
  visit = await saveVisit(lender.agent, {
    start: LAST_EVENING,
    address: 'Finca La Esperanza',
    status: 'completed',
    checkIn: {at: LAST_EVENING},
  });
  const colleague = await lender.addUser('agent', {name: 'Beto Núñez'});
  for (let missed = 0; missed < 3; missed++) {
    await saveVisit(colleague, {
      start: '2025-03-10T15:00:00Z',
      status: 'noShow',
    });
  }
});
afterAll(() => lender.stop());

const order = (wanted = {}, admin = lender.admin) =>
  admin.call(orderExport, {
    body: {kind: 'applications', format: 'csv', ...MARCH, ...wanted},
  });
const open = ({path}) => lender.nobody.request('GET', path);
const bytesOf = async wanted =>
  Buffer.from(await (await open(await order(wanted))).arrayBuffer());
const linesOf = async wanted =>
  String(await bytesOf(wanted))
    .trim()
    .split('\r\n');
const sheetOf = async wanted =>
  readSheet(await bytesOf({...wanted, format: 'xlsx'}));

it('holds the submitted applications of the institution’s days, with figures and no other answer', async () => {
  const [headings, ...rows] = await sheetOf({});
  expect(Number(rows[0][0])).toBeCloseTo(Date.parse('2025-03-31T21:30Z'), -1);
  expect(
    rows.map(row =>
      Object.fromEntries(row.map((cell, at) => [headings[at], cell])),
    ),
  ).toEqual([
    {
      Submitted: expect.any(Date),
      Agent: 'Ana Trujillo',
      Team: 'Hills',
      Product: 'Crédito',
      Status: 'Approved',
      'Status changed': expect.any(Date),
      'Core reference': application.coreRef,
      'Amount (COP)': 1250.75,
      'Term (months)': null,
      'Form version': 1,
      'Application ID': application.id,
      Replaces: null,
      '=Plot': '0012',
    },
  ]);
});

it('writes visits with no place, in the language asked for', async () => {
  const wanted = {kind: 'visits', language: 'es'};
  const {headers} = await open(await order(wanted));
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="visitas_2025-03-01_2025-03-31.csv"',
  );
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await linesOf(wanted)).at(-1)).toBe(
    `2025-03-31 21:30;Ana Trujillo;Hills;;Completada;30;2025-03-31 21:30;;Sin GPS;${visit.id}`,
  );
});

it('gives metrics by agent, by day, and by team with pooled rates', async () => {
  expect(await linesOf({kind: 'metrics', by: 'agent'})).toEqual([
    'Agent;Team;Conversion rate (%);Visit completion (%);Applications;Amount requested (COP);Distance travelled (km)',
    'Ana Trujillo;Hills;100;100;1;1250,75;0',
    'Beto Núñez;Hills;;0;0;0;0',
  ]);
  expect((await sheetOf({kind: 'metrics', by: 'team'})).slice(1)).toEqual([
    ['Hills', 100, 25, 1, 1250.75, 0],
  ]);
  const days = await linesOf({kind: 'metrics', by: 'day'});
  expect([days.length, days[31]]).toEqual([
    32,
    '2025-03-31;100;100;1;1250,75;0',
  ]);
});

it.each(['applications', 'visits', 'metrics'])(
  'gives the headings alone for %s of days to come',
  async kind => {
    const wanted = {kind, by: 'day', from: '2999-12-01', to: '2999-12-31'};
    expect(await linesOf(wanted)).toHaveLength(1);
    expect(await sheetOf(wanted)).toHaveLength(1);
  },
);

it.each([
  {to: '2025-02-28'},
  {to: '2026-03-02'},
  {to: '2025-02-30'},
  {to: 'soon'},
])('refuses the days from 1 March %j', async days => {
  await expect(order(days)).rejects.toMatchObject({code: 'invalid_request'});
});

it('breaks off a CSV that fails halfway, so that no short file passes for whole', async () => {
  const {db} = lender.server.services;
  const link = await order();
  const setAmount = amount =>
    db
      .updateTable('applications')
      .set({amount})
      .where('id', '=', application.id)
      .execute();
  await setAmount('NaN');
  const outcome = await open(link)
    .then(reply => reply.text())
    .catch(() => 'broken off');
  await setAmount(application.answers.amount);
  expect(outcome).toBe('broken off');
});

describe('a link', () => {
  it('works once, even when opened twice together, and is audited then', async () => {
    const admin = await lender.addUser('admin');
    const link = await order({kind: 'visits'}, admin);
    const replies = await Promise.all([open(link), open(link)]);
    expect(replies.map(({status}) => status).sort()).toEqual([200, 404]);
    expect(await auditOf(lender, admin.id)).toMatchObject([
      {action: 'signedIn'},
      {action: 'visitsExported'},
    ]);
  });

  it('expires after two minutes', async () => {
    const link = await order();
    lender.controls.clockOffsetMs += 2 * MINUTE_MS + 1;
    expect((await open(link)).status).toBe(404);
  });

  it('ends with the sign-in that asked for it', async () => {
    const admin = await lender.addUser('admin');
    const link = await order({}, admin);
    await admin.call(signOut, {});
    expect((await open(link)).status).toBe(404);
  });
});

it('refuses a workbook past its limit, and gives every one of those rows as CSV, in order', async () => {
  await sql`
    insert into appointments (id, applicant_id, agent_id, start, duration_min, status, check_in_flags, history, updated_at)
    select gen_random_uuid(), ${visit.applicantId}, ${visit.agentId},
      '2025-06-02Z'::timestamptz + (n / 7) * interval '1 min', 30, 'noShow', '{}', '[]', now()
    from generate_series(0, ${MAX_XLSX_ROWS}::int) n
  `.execute(lender.server.services.db);
  const june = {kind: 'visits', from: '2025-06-01', to: '2025-06-30'};
  await expect(order({...june, format: 'xlsx'})).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('CSV'),
  });

  const [, ...lines] = await linesOf(june);
  expect(new Set(lines).size).toBe(MAX_XLSX_ROWS + 1);
  expect(lines).toEqual([...new Set(lines)].sort());
});
