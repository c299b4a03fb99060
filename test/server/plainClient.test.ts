import {randomUUID} from 'node:crypto';
import {sendPings} from '@vereda/domain/tracking/wire';
import {startLender, type Lender} from '../support/lender';
import {AMOUNT_FIELD, aProduct, aTemplate, TOWN} from '../support/records';
import {book, minutesAgo, resultOf} from './visits/support';

let lender: Lender;
beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
});
afterAll(() => lender.stop());

const AS_JSON = {'content-type': 'application/json'};

describe('a client other than the app', () => {
  it('may call a JSON body what has no body', async () => {
    const {admin} = lender;
    const product = await admin.save('product', aProduct());
    const {id} = await admin.save('formTemplate', aTemplate(product));
    const post = path => admin.request('POST', path, undefined, AS_JSON);

    expect(await (await post(`/templates/${id}/publish`)).json()).toMatchObject(
      {status: 'published', version: 1},
    );
    expect((await post('/sync')).status).toBe(400);
  });

  it('may send null for whatever it has no value for, and numbers as numbers', async () => {
    const template = await lender.publishForm({
      version: null,
      rules: null,
      fields: [
        AMOUNT_FIELD,
        {key: 'card', label: 'ID card', type: 'photo', required: null},
      ],
    });
    const application = await lender.submit(template, {
      answers: {amount: 1250.5, card: null},
      attachments: null,
      attempt: null,
      decisionReasons: null,
      timeline: null,
    });
    expect((await lender.untilStatus(application, 'approved')).answers).toEqual(
      {amount: '1250.5'},
    );
  });

  it('gets the age rule on a date that it maps to the core’s date of birth', async () => {
    const template = await lender.publishForm({
      fields: [
        {key: 'born', label: 'Born', type: 'date', coreField: 'dateOfBirth'},
      ],
    });
    const born = `${new Date().getFullYear() - 10}-01-01`;
    await expect(
      lender.submit(template, {answers: {born}}),
    ).rejects.toMatchObject({message: 'born: too_young (limit 18)'});
  });

  it('may filter a metric by nothing, and is shown what a filter looks like', async () => {
    const send = filter =>
      resultOf(lender.admin, 'metricDefinition', {
        id: randomUUID(),
        name: 'Applications',
        source: 'applications',
        aggregate: 'count',
        filter,
      });
    expect((await send({})).status).toBe(200);
    expect((await send({status: 'approved'})).message).toContain(
      '{key, equals}',
    );
  });

  it('is told how to retry when it sends a failed application unchanged', async () => {
    void lender.core.failAt(/^POST/, '500');
    const application = await lender.submit(await lender.publishForm());
    await lender.untilStatus(application, 'error');

    expect(
      await resultOf(lender.agent, 'application', application),
    ).toMatchObject({
      status: 409,
      message: expect.stringContaining('attempt 1'),
    });
    await lender.agent.save('application', {...application, attempt: 1});
    await lender.untilStatus(application, 'approved');
  });

  it('is told why its pings were not stored', async () => {
    const pings = [
      {id: randomUUID(), ...TOWN, accuracyM: 9, at: minutesAgo(0)},
    ];
    expect(await lender.agent.call(sendPings, {body: {pings}})).toEqual({
      stored: 0,
      discarded: 1,
      message: expect.stringContaining('outside every shift'),
    });
  });

  it('is told that an edit moves no visit, and what does', async () => {
    const {id: agentId} = await lender.addUser('agent');
    const visit = await book(lender.agent);
    expect(
      await resultOf(lender.supervisor, 'appointment', {...visit, agentId}),
    ).toMatchObject({
      status: 200,
      message: expect.stringContaining('reassignment'),
    });
  });

  it('is told that teams have routes of their own', async () => {
    expect(await resultOf(lender.admin, 'team', lender.team)).toMatchObject({
      code: 'forbidden',
      message: expect.stringContaining('own routes'),
    });
  });

  it('cannot mark a no-show before the applicant is late', async () => {
    const markAfter = async minutes =>
      resultOf(lender.agent, 'appointment', {
        ...(await book(lender.agent, {start: minutesAgo(minutes)})),
        status: 'noShow',
      });
    expect(await markAfter(5)).toMatchObject({
      code: 'wrong_state',
      message: expect.stringContaining('15 minutes'),
    });
    expect((await markAfter(15)).status).toBe(200);
  });
});
