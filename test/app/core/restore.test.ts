import {publishTemplate} from '@vereda/domain/forms/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {isOnOffer} from '@features/applicants/services/standing';
import {reassignVisits} from '@features/supervision/services/reassignment';
import {dump, restore} from '../../support/backup';
import {capture} from '../../support/fieldWork';
import {startLender, type Lender} from '../../support/lender';
import {
  aJpeg,
  AMOUNT_FIELD,
  anApplicant,
  anApplication,
  anAppointment,
} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

let lender: Lender;
let template, agent;
let phone: TestPhone;
beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
  template = await lender.publishForm({
    fields: [AMOUNT_FIELD, {key: 'id', label: 'ID', type: 'photo'}],
  });
});
beforeEach(async () => {
  agent = await lender.addUser('agent');
  phone = await TestPhone.signedIn(lender, agent);
});
afterAll(() => lender.stop());

/** Gives a function that takes the server back to this moment. */
async function backUp() {
  await phone.settle();
  const backup = await dump(lender.databaseUrl);
  return () => lender.restartServer(() => restore(lender.databaseUrl, backup));
}

async function until(status, application) {
  await phone.syncNow();
  await lender.untilStatus(application, status, agent);
  await phone.syncNow();
  return phone.records.get('application', application.id);
}

async function aFailure() {
  void lender.core.failAt(/./, '500');
  return until('error', await capture(phone, template));
}

const accountsOf = (...applications) =>
  lender.core.accounts.filter(({applicationId}) =>
    applications.some(({id}) => id === applicationId),
  );

describe('after the server is restored from a backup', () => {
  it('a failed application is not booked beside the copy that replaced it', async () => {
    const goBack = await backUp();
    const original = await aFailure();
    const copy = phone.records.save(
      'application',
      anApplication(agent, {id: original.applicantId}, template, {
        replaces: original.id,
      }),
    );
    await until('approved', copy);

    await goBack();
    await phone.syncNow();
    expect(await agent.download('application')).toMatchObject([{id: copy.id}]);
    await until('approved', copy);
    expect([accountsOf(original, copy).length, phone.unsent]).toEqual([1, []]);
  });

  it('a retry that the backup lacks is made again', async () => {
    const failed = await aFailure();
    const goBack = await backUp();
    const retried = {...failed, status: 'queued', attempt: 1};
    await until('approved', phone.records.save('application', retried));

    await goBack();
    await phone.syncNow();
    expect((await agent.find('application', failed.id)).attempt).toBe(1);
    await until('approved', failed);
    expect(accountsOf(failed)).toHaveLength(1);
  });

  it('a photo that had left the phone is asked for again, for the same account', async () => {
    const goBack = await backUp();
    const booked = await until(
      'approved',
      await capture(phone, template, {}, {id: aJpeg()}),
    );

    await goBack();
    await phone.syncNow();
    expect(phone.unsent).toMatchObject([{delivery: {lastError: 'file_lost'}}]);
    await phone.workspace.attachments.retake(booked.attachments[0], aJpeg());
    expect((await until('approved', booked)).coreRef).toBe(booked.coreRef);
  });

  it('a photo is no longer asked for once the core has given its decision back', async () => {
    const goBack = await backUp();
    const booked = await until(
      'approved',
      await capture(phone, template, {}, {id: aJpeg()}),
    );

    await goBack();
    await phone.syncNow();
    lender.controls.clockOffsetMs += 11 * MINUTE_MS;
    await lender.runJob('sweepCoreCases');
    await lender.untilStatus(booked, 'approved', agent);
    lender.controls.clockOffsetMs -= 11 * MINUTE_MS;
    await phone.syncNow();
    expect(phone.unsent).toEqual([]);
  });

  it('a draft keeps a form that the backup lacks, and arrives once that is published again', async () => {
    const office = await TestPhone.signedIn(lender, lender.admin);
    const goBack = await backUp();
    const newer = await lender.publishForm();
    await office.syncNow();
    const draft = await capture(phone, newer, {status: 'draft'});
    await phone.settle();
    const isOffered = () =>
      isOnOffer(
        phone.records.get('product', newer.productId),
        phone.records.all('formTemplate'),
      );

    await goBack();
    await phone.syncNow();
    expect(phone.records.get('formTemplate', newer.id)?.sections).toEqual(
      newer.sections,
    );
    expect(isOffered()).toBe(false);

    await office.syncNow();
    await lender.admin.call(publishTemplate, {params: {id: newer.id}});
    await phone.syncNow();
    expect(await agent.find('application', draft.id)).toBeDefined();
    expect([isOffered(), phone.unsent]).toEqual([true, []]);
  });

  it.each(['before', 'after'])(
    'a visit made %s the backup is reassigned again, and its new agent’s work arrives',
    async made => {
      const former = await lender.addUser('agent');
      const office = await TestPhone.signedIn(lender, lender.supervisor);
      const formerPhone = await TestPhone.signedIn(lender, former);
      const goBackFurther = made === 'after' && (await backUp());
      const applicant = await former.save('applicant', anApplicant(former));
      const {id} = await former.save(
        'appointment',
        anAppointment(former, applicant),
      );
      const goBack = goBackFurther || (await backUp());
      reassignVisits(office.workspace, [id], agent.id);
      await office.settle();
      await phone.syncNow();
      const visit = phone.records.get('appointment', id);
      phone.records.save('appointment', {...visit, status: 'completed'});
      phone.records.save('applicant', {...applicant, phone: '300'});
      const application = anApplication(agent, applicant, template);
      await until('approved', phone.records.save('application', application));

      await formerPhone.syncNow();

      await goBack();
      for (const each of [phone, formerPhone, phone, office, phone]) {
        await each.syncNow();
      }
      expect([formerPhone.unsent, office.unsent]).toEqual([[], []]);
      expect((await agent.find('applicant', applicant.id)).phone).toBe('300');
      expect(await agent.find('appointment', id)).toMatchObject({
        status: 'completed',
        checkIn: {flags: expect.any(Array)},
      });
      await until('approved', application);
      expect([accountsOf(application).length, phone.unsent]).toEqual([1, []]);
    },
  );

  it('an agent sends another’s applicant once it seems that nobody else will, and their creator’s work still arrives', async () => {
    const creator = await lender.addUser('agent');
    const creatorsPhone = await TestPhone.signedIn(lender, creator);
    const goBack = await backUp();
    const draft = await capture(creatorsPhone, template, {status: 'draft'});
    await creatorsPhone.settle();
    const {id} = await lender.supervisor.save(
      'appointment',
      anAppointment(agent, {id: draft.applicantId}),
    );
    await phone.syncNow();

    await goBack();
    for (let tries = 0; tries < 10; tries++) {
      await phone.syncNow();
    }
    expect(await agent.find('appointment', id)).toBeDefined();

    await creatorsPhone.syncNow();
    expect(await creator.find('application', draft.id)).toBeDefined();
    expect(creatorsPhone.unsent).toEqual([]);
  });

  it('work on an applicant whose hand-over is lost arrives once a supervisor books the visit again', async () => {
    const {supervisor} = lender;
    const applicant = await supervisor.save(
      'applicant',
      anApplicant(supervisor),
    );
    const handOver = async () => {
      await supervisor.save('appointment', anAppointment(agent, applicant));
      await phone.syncNow();
    };
    const goBack = await backUp();
    await handOver();
    const {id} = phone.records.save(
      'application',
      anApplication(agent, applicant, template, {status: 'draft'}),
    );
    await phone.settle();

    await goBack();
    await phone.syncNow();
    expect(phone.records.entry('application', id).item.isRefused).toBe(true);
    await handOver();
    expect(await agent.find('application', id)).toBeDefined();
    expect(phone.unsent).toEqual([]);
  });

  it('an agent whom the backup lacks is added again, and all their work arrives', async () => {
    const goBack = await backUp();
    const hire = async () =>
      lender.addUser('agent', {
        email: 'luz@lender.example',
        teamId: (await lender.addTeam()).id,
      });
    await phone.signIn(await hire());
    await capture(phone, template, {status: 'draft'});
    await phone.settle();
    await phone.setSignal(false);
    await capture(phone, template, {status: 'draft'});

    await goBack();
    await phone.setSignal(true);
    const luz = await hire();
    await phone.signIn(luz);
    expect(await luz.download('application')).toHaveLength(2);
    expect(phone.unsent).toEqual([]);
  });
});
