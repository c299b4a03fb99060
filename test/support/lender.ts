import {randomUUID} from 'node:crypto';
import {publishTemplate} from '@vereda/domain/forms/wire';
import {hashPassword} from '@vereda/server/accounts/passwords';
import {createTeam, createUser} from '@vereda/server/accounts/users';
import {ApiClient, signInClient} from '../../dev/apiClient';
import {startBackend, type BackendOptions} from '../../dev/backend';
import {dropDatabase, siblingDatabaseUrl} from '../../dev/database';
import {eventually} from './eventually';
import {anApplicant, anApplication, aProduct, aTemplate} from './records';

const PASSWORD = 'coffee grows on the slope';

/**
 * The real server on a throw-away database, with an administrator and one team of
 * a supervisor and an agent. Each user is also an API client, already signed in.
 */
export async function startLender(options: Partial<BackendOptions> = {}) {
  const databaseUrl = siblingDatabaseUrl(
    `vereda_test_${randomUUID().slice(0, 8)}`,
  );
  const backend = await startBackend({databaseUrl, ...options});
  const stopBackend = backend.stop.bind(backend);
  const passwordHash = await hashPassword(PASSWORD);
  let userCount = 0;

  const addTeam = (name = 'Valley') =>
    backend.server.services.write(tx => createTeam(tx, name));
  const team = await addTeam('Hills');

  async function addUser(role, details = {}) {
    userCount += 1;
    const wanted = {
      role,
      name: `Colleague ${userCount}`,
      email: `${role}${userCount}@lender.example`,
      teamId: role === 'admin' ? undefined : team.id,
      passwordHash,
      ...details,
    };
    await backend.server.services.write(tx => createUser(tx, wanted));
    return signInClient(backend, wanted.email, PASSWORD);
  }
  const admin = await addUser('admin', {name: 'Marta Ibarra'});
  const supervisor = await addUser('supervisor', {name: 'Sergio Polanía'});
  const agent = await addUser('agent', {name: 'Ana Trujillo'});

  return Object.assign(backend, {
    databaseUrl,
    team,
    admin,
    supervisor,
    agent,
    nobody: new ApiClient(backend),
    addTeam,
    addUser,

    async connectCore(connection = backend.core.connection) {
      const reply = await admin.request(
        'PUT',
        `/core/connections/${randomUUID()}`,
        connection,
      );
      return reply.json();
    },

    /** Publishes a form for a new product. By default it asks for an amount of 100 or more. */
    async publishForm({product: productChanges = {}, ...changes} = {}) {
      const product = await admin.save('product', aProduct(productChanges));
      const {id} = await admin.save(
        'formTemplate',
        aTemplate(product, changes),
      );
      return admin.call(publishTemplate, {params: {id}});
    },

    /** Sends a new applicant and their application, as an agent's phone would. */
    async submit(template, changes = {}, sender = agent) {
      const applicant = await sender.save('applicant', anApplicant(sender));
      return sender.save(
        'application',
        anApplication(sender, applicant, template, changes),
      );
    },

    untilStatus: ({id}, status, viewer = agent) =>
      eventually(async () => {
        const application = await viewer.find('application', id);
        return application?.status === status && application;
      }),

    runJob(name, payload = {}) {
      const {services} = backend.server;
      return services.subjects
        .find(({jobs}) => jobs?.[name])
        .jobs[name](services, payload);
    },

    async stop() {
      await stopBackend();
      await dropDatabase(databaseUrl);
    },
  });
}

export type Lender = Awaited<ReturnType<typeof startLender>>;
