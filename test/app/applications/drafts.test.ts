import {randomInt} from 'node:crypto';
import {
  newApplicant,
  recordConsent,
} from '@features/applicants/services/commands';
import {standingOf} from '@features/applicants/services/standing';
import {
  deleteDraft,
  retry,
  startDraft,
} from '@features/applications/services/commands';
import {prepareCopy, saveCopy} from '@features/applications/services/copy';
import {DraftWriter} from '@features/applications/services/DraftWriter';
import {digestOf} from '@features/today/services/digest';
import {forgetApplicant} from '@core/sync/forget';
import {publishTemplate, retireTemplate} from '@vereda/domain/forms/wire';
import {startLender, type Lender} from '../../support/lender';
import {aJpeg, AMOUNT_FIELD, aTemplate} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

const SHOP = {key: 'shop', label: 'Shop', type: 'photo'};
const TRADE = {key: 'trade', label: 'Trade', type: 'text'};

let lender: Lender;
let phone: TestPhone;
let agent;
let template;

beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
});
afterAll(() => lender.stop());

beforeEach(async () => {
  lender.core.setMode('approve');
  template = await lender.publishForm({fields: [AMOUNT_FIELD, SHOP, TRADE]});
  agent = await lender.addUser('agent');
  phone = await TestPhone.signedIn(lender, agent);
});
afterEach(() => phone.kill());

const held = ({id}) => phone.records.get('application', id);
const writerOf = ({id}) => new DraftWriter(phone.workspace, id);
const form = (answers = {}) => ({
  answers: {amount: '2500', ...answers},
  typed: {},
  step: 0,
  attachmentIds: answers.shop ? [answers.shop] : [],
});

function aDraft() {
  const {workspace} = phone;
  const typedIn = newApplicant(workspace, {
    fullName: 'Rosa Cuéllar',
    idNumber: String(randomInt(1e9)),
    phone: '',
    address: '',
  });
  return startDraft(
    workspace,
    recordConsent(workspace, typedIn, 'I agree.'),
    template,
  );
}

async function until(application, status) {
  await phone.syncNow();
  await lender.untilStatus(application, status, agent);
  await phone.syncNow();
  return held(application);
}

function aFailure(answers = {}) {
  lender.core.setMode('500');
  const draft = aDraft();
  writerOf(draft).submit(form(answers), undefined);
  return until(draft, 'error');
}

async function copyOf(original) {
  const {copy} = await prepareCopy(phone.workspace, held(original));
  return saveCopy(phone.workspace, original.id, copy);
}

describe('a late autosave', () => {
  test('leaves a submitted application as it was submitted', () => {
    const draft = aDraft();
    const writer = writerOf(draft);
    writer.submit(form(), undefined);

    writer.save(form({amount: '9'}));

    expect(held(draft)).toMatchObject({
      status: 'queued',
      answers: {amount: '2500'},
    });
  });

  test.each([
    ['deleted', ({id}) => deleteDraft(phone.workspace, id)],
    [
      'erased',
      ({applicantId}) => forgetApplicant(phone.workspace, applicantId),
    ],
  ])('does not bring back a draft that was %s', (_, remove) => {
    const draft = aDraft();
    const writer = writerOf(draft);
    remove(draft);

    writer.save(form());

    expect(() => writer.submit(form(), undefined)).toThrow();
    expect(held(draft)).toBeUndefined();
  });
});

test('an applicant who was erased after being picked is not stored again', () => {
  const picked = phone.records.get('applicant', aDraft().applicantId);
  forgetApplicant(phone.workspace, picked.id);

  expect(() => recordConsent(phone.workspace, picked, 'I agree.')).toThrow();
  expect(phone.records.all('applicant')).toEqual([]);
});

test('nothing later than a draft can be deleted', () => {
  const draft = aDraft();
  writerOf(draft).submit(form(), undefined);

  expect(() => deleteDraft(phone.workspace, draft.id)).toThrow();
  expect(held(draft).status).toBe('queued');
});

test('a photo that the server had, and that was hidden for a while, counts as unsent again', async () => {
  const draft = aDraft();
  const writer = writerOf(draft);
  const shop = await writer.files.save('photo', aJpeg());
  writer.save(form({shop}));
  await phone.syncNow();
  expect(writer.isOnlyOnPhone(shop)).toBe(false);

  writer.save(form());
  await phone.syncNow();
  writer.save(form({shop}));

  expect(writer.isOnlyOnPhone(shop)).toBe(true);
  expect(await writer.files.load(shop)).toBeUndefined();
});

test('Retry pressed twice raises the attempt once', async () => {
  const failed = await aFailure();

  retry(phone.workspace, failed.id);
  retry(phone.workspace, failed.id);

  expect(held(failed)).toMatchObject({status: 'queued', attempt: 1});
});

test('a copy cannot be submitted once its original has been retried', async () => {
  const failed = await aFailure();
  const copy = await copyOf(failed);

  retry(phone.workspace, failed.id);

  expect(() => writerOf(copy).submit(form(), undefined)).toThrow();
  expect(held(copy).status).toBe('draft');
});

test('a copy starts on the current form, without the answers whose field has changed type', async () => {
  const failed = await aFailure({trade: 'Baker'});
  const {id} = await lender.admin.save(
    'formTemplate',
    aTemplate(
      {id: template.productId},
      {fields: [AMOUNT_FIELD, {...TRADE, type: 'geo'}]},
    ),
  );
  await lender.admin.call(publishTemplate, {params: {id}, body: {}});
  await phone.syncNow();

  const copy = await copyOf(failed);

  expect(copy.templateVersion).toBe(2);
  expect(copy.answers).toEqual({amount: '2500'});
});

test('once its form is retired, a failed application can still be corrected but a declined one cannot be copied', async () => {
  const failed = await aFailure();
  const mayCopy = status =>
    standingOf(phone.records, {...failed, status}).mayCopy;
  expect(mayCopy('declined')).toBe(true);

  await lender.admin.call(retireTemplate, {params: {id: template.id}});
  await phone.syncNow();

  expect(mayCopy('declined')).toBe(false);
  expect(mayCopy('error')).toBe(true);
});

test('a refused application is corrected by a copy, and then no longer waits in the queue', async () => {
  const refused = aDraft();
  await phone.syncNow();
  writerOf(refused).submit(form({amount: '50'}), undefined);
  await phone.syncNow();
  expect(standingOf(phone.records, held(refused))).toMatchObject({
    refusal: 'invalid_answers',
    mayCopy: true,
    mayRetry: false,
  });

  const copy = await copyOf(refused);
  writerOf(copy).submit(form(), undefined);

  await until(copy, 'approved');
  expect(phone.unsent).toEqual([]);
  expect(await agent.download('application')).toHaveLength(1);
});

test('the copy of a refused copy replaces the first original', async () => {
  const failed = await aFailure();
  lender.core.setMode('approve');
  const refused = await copyOf(failed);
  writerOf(refused).submit(form({amount: '50'}), undefined);
  await phone.syncNow();

  const copy = await copyOf(refused);
  writerOf(copy).submit(form(), undefined);

  await until(copy, 'approved');
  expect(held(failed).replacedBy).toBe(copy.id);
  expect(held(refused)).toBeUndefined();
});

test('Today asks for attention to a failure only until a copy is queued', async () => {
  const troubled = () =>
    digestOf(phone.records, new Set(), phone.now(), 'UTC').troubled;
  const failed = await aFailure();
  const copy = await copyOf(failed);
  expect(troubled()).toEqual([failed]);

  writerOf(copy).submit(form(), undefined);

  expect(troubled()).toEqual([]);
});

test('an approval counts in the institution’s week of its decision', () => {
  const draft = aDraft();
  const mondayInLondon = '2027-01-04T02:30:00.000Z';
  phone.records.adopt('application', draft.id, {
    ...draft,
    status: 'approved',
    timeline: [{step: 'approved', at: mondayInLondon}],
  });
  const approvedIn = zone =>
    digestOf(phone.records, new Set(), Date.parse('2027-01-06'), zone)
      .approvedThisWeek;

  expect(approvedIn('Europe/London')).toBe(1);
  expect(approvedIn('America/Bogota')).toBe(0);
});
