import {MAX_ATTACHMENT_BYTES} from '@vereda/domain/records/application';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {dump, restore} from '../../support/backup';
import {capture} from '../../support/fieldWork';
import {startLender, type Lender} from '../../support/lender';
import {aJpeg, AMOUNT_FIELD, anApplicant} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

let lender: Lender;
let template;
let phone: TestPhone;
beforeEach(async () => {
  lender = await startLender();
  await lender.connectCore();
  template = await lender.publishForm({
    fields: [AMOUNT_FIELD, {key: 'id', label: 'ID', type: 'photo'}],
  });
  phone = await TestPhone.signedIn(lender, lender.agent);
});
afterEach(() => lender.stop());

async function untilApproved(application) {
  await phone.settle();
  await lender.untilStatus(application, 'approved');
  await phone.syncNow();
  return phone.records.get('application', application.id);
}

/** Carries 50 kbit/s each way in the phone's simulated time, and drops every 30 seconds. */
function givePoorLink(slowPhone: TestPhone) {
  const cross = ({body = []}) =>
    new Promise<void>((resolve, reject) => {
      slowPhone.addTimer((body.length * 8) / 50, resolve);
      slowPhone.events.once('drop', reject);
    });
  const keepDropping = () => {
    slowPhone.events.emit('drop');
    slowPhone.addTimer(30 * SECOND_MS, keepDropping);
  };
  keepDropping();
  slowPhone.link = async (request, deliver) => {
    await cross(request);
    const reply = await deliver();
    await cross(reply);
    return reply;
  };
}

it('makes one application and one core account when the reply is lost', async () => {
  phone.link = async (_request, deliver) => {
    await deliver();
    throw new Error('The reply was lost');
  };
  const application = await capture(phone, template);
  await phone.wait(3 * SECOND_MS);
  phone.link = (_request, deliver) => deliver();
  expect(await untilApproved(application)).toMatchObject({
    status: 'approved',
    coreRef: lender.core.accounts[0].coreRef,
  });
  expect([lender.core.accounts.length, phone.unsent]).toEqual([1, []]);
});

it('keeps a draft’s later edit when the clock is corrected while the first is in flight', async () => {
  phone.clockErrorMs = 365 * DAY_MS;
  const draft = await capture(phone, template, {status: 'draft'});
  phone.link = (_request, deliver) => {
    phone.link = (_next, deliverNext) => deliverNext();
    phone.clockErrorMs = -DAY_MS;
    phone.records.save('application', {...draft, answers: {amount: '700'}});
    return deliver();
  };
  await phone.settle();
  expect((await lender.agent.find('application', draft.id)).answers).toEqual({
    amount: '700',
  });
  expect(phone.workspace.sync.status.getState().isClockWrong).toBe(true);
});

describe('over a 50 kbit/s link that drops every 30 s', () => {
  it('a 1 MB photo arrives', async () => {
    const photo = aJpeg(MAX_ATTACHMENT_BYTES);
    givePoorLink(phone);
    const application = await capture(phone, template, {}, {id: photo});
    await phone.wait(6 * MINUTE_MS);
    expect(phone.unsent).toEqual([]);
    await lender.untilStatus(application, 'approved');
    expect(lender.core.documents.map(({bytes}) => bytes.equals(photo))).toEqual(
      [true],
    );
  });

  it('a first download that cannot fit in one call still ends', async () => {
    await lender.agent.send(
      'applicant',
      Array.from({length: 500}, () => anApplicant(lender.agent)),
    );
    const newPhone = new TestPhone(lender);
    await newPhone.launch();
    givePoorLink(newPhone);
    for (let tries = 0; tries < 3 && !newPhone.workspace; tries++) {
      const signingIn = newPhone.session
        .signIn(lender.agent.email, lender.agent.password)
        .catch(() => {});
      await newPhone.wait(31 * SECOND_MS);
      await signingIn;
    }
    await newPhone.wait(5 * MINUTE_MS);
    expect(newPhone.records.all('applicant')).toHaveLength(500);
  });
});

describe('a photo', () => {
  it('counts as unsent until confirmed, leaves after the decision, and is fetched when opened', async () => {
    const photo = aJpeg();
    phone.link = ({url}, deliver) =>
      url.endsWith('/attachments') ? Promise.reject() : deliver();
    const application = await capture(phone, template, {}, {id: photo});
    await phone.settle();
    expect(phone.unsent).toMatchObject([
      {id: application.id, record: {status: 'submitted'}},
    ]);

    phone.link = (_request, deliver) => deliver();
    await phone.syncNow();
    const [attachment] = (await untilApproved(application)).attachments;
    expect(phone.workspace.files.has(attachment.id)).toBe(false);
    expect(
      Buffer.from(await phone.workspace.attachments.read(attachment)),
    ).toEqual(photo);
  });

  it('that is lost on the phone becomes a request to retake it', async () => {
    await phone.setSignal(false);
    const application = await capture(phone, template, {}, {id: aJpeg()});
    phone.disk.folders.clear();
    await phone.setSignal(true);
    expect(phone.unsent[0].delivery).toMatchObject({
      isRefused: true,
      lastError: 'file_lost',
    });

    await phone.workspace.attachments.retake(
      application.attachments[0],
      aJpeg(900),
    );
    await phone.syncNow();
    expect((await untilApproved(application)).attachments).toMatchObject([
      {bytes: 900},
    ]);
  });
});

it('sends back what a restored server lacks, and the core still has one account each', async () => {
  const draft = await capture(phone, template, {status: 'draft'});
  const submittedLater = await capture(phone, template, {status: 'draft'});
  await phone.settle();
  const backup = await dump(lender.databaseUrl);

  phone.records.save('application', {...draft, answers: {amount: '800'}});
  await untilApproved(
    phone.records.save('application', {...submittedLater, status: 'queued'}),
  );
  const newer = await untilApproved(await capture(phone, template));
  await lender.restartServer(() => restore(lender.databaseUrl, backup));
  // Enough new writes to carry the restored counter past the phone's cursor.
  await lender.agent.send(
    'applicant',
    Array.from({length: 60}, () => anApplicant(lender.agent)),
  );

  await phone.wait(MINUTE_MS);
  await phone.syncNow();
  expect((await untilApproved(newer)).coreRef).toBe(newer.coreRef);
  await untilApproved(submittedLater);
  expect((await lender.agent.find('application', draft.id)).answers).toEqual({
    amount: '800',
  });
  expect([lender.core.accounts.length, phone.unsent]).toEqual([2, []]);
});
