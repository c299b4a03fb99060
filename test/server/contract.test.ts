import {randomUUID} from 'node:crypto';
import {pullChanges} from '@vereda/domain/wire/sync';
import {ApiClient, signInClient} from '../../dev/apiClient';
import {startLender} from '../support/lender';
import {createMemoryServer} from '../support/memoryServer';
import {
  aJpeg,
  AMOUNT_FIELD,
  anApplicant,
  anApplication,
  attach,
} from '../support/records';

async function realServer() {
  const server = await startLender();
  const fields = [AMOUNT_FIELD, {key: 'id', label: 'ID', type: 'photo'}];
  return {server, template: await server.publishForm({fields})};
}

const memoryServer = async () => ({
  server: createMemoryServer(),
  template: {id: randomUUID(), productId: randomUUID(), version: 1},
});

describe.each([
  ['the real server', realServer],
  ['the in-memory server', memoryServer],
])('%s', (_, start) => {
  let server, template, agent, applicant;
  beforeAll(async () => {
    ({server, template} = await start());
    agent = await signInClient(
      server,
      server.agent.email,
      server.agent.password,
    );
    applicant = await agent.save('applicant', anApplicant(agent));
  });
  afterAll(() => server.stop?.());

  it('refuses a wrong password and an unknown token', async () => {
    await expect(
      signInClient(server, agent.email, 'guess'),
    ).rejects.toMatchObject({code: 'wrong_credentials'});
    await expect(
      new ApiClient(server, 'guess').download('applicant'),
    ).rejects.toMatchObject({code: 'unauthenticated'});
  });

  it('answers each item by itself', async () => {
    const good = anApplication(agent, applicant, template);
    const sent = [
      {...good, id: randomUUID(), answers: 7},
      {...good, id: randomUUID(), applicantId: randomUUID()},
      good,
    ];
    expect(
      (await agent.send('application', sent)).map(({status}) => status),
    ).toEqual([400, 424, 200]);
  });

  it.each(['queued', 'draft'])(
    'gives 409 and its own record for a submitted application sent as %s',
    async status => {
      const application = await agent.save(
        'application',
        anApplication(agent, applicant, template),
      );
      expect(
        await agent.send('application', [
          {...application, status, answers: {amount: '999'}},
        ]),
      ).toMatchObject([
        {
          status: 409,
          code: 'already_submitted',
          data: {answers: application.answers},
        },
      ]);
    },
  );

  it('gives a deleted draft as a delete after a cursor', async () => {
    const draft = await agent.save(
      'application',
      anApplication(agent, applicant, template, {status: 'draft'}),
    );
    const {cursor} = await agent.call(pullChanges, {query: {}});
    await agent.send('application', [draft], 'delete');
    const {changes} = await agent.call(pullChanges, {query: {since: cursor}});
    expect(
      changes.filter(
        ({entityId}) => entityId === draft.id || entityId === applicant.id,
      ),
    ).toEqual([{entity: 'application', entityId: draft.id, op: 'delete'}]);
  });

  it('confirms an attachment once it has every byte', async () => {
    const [application, file] = [
      anApplication(agent, applicant, template),
      aJpeg(),
    ];
    const attachment = attach(application, 'id', file);
    await agent.save('application', application);
    const remoteKey = async () =>
      (await agent.find('application', application.id)).attachments[0]
        .remoteKey;
    expect(await remoteKey()).toBeUndefined();
    await agent.upload(attachment, file);
    expect(await remoteKey()).toBeDefined();
  });
});
