import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {retryAllFailed} from '@vereda/server/coreBanking/failures';
import {openServices} from '@vereda/server/server';
import {devEnvironment} from '../../../dev/backend';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {startLender} from '../../support/lender';
import {FIELDS_WITH_PHOTOS, fieldWork, sweepAfter} from './support';

let lender, core, folder, doomed;

beforeEach(async () => {
  lender = await startLender();
  folder = await mkdtemp(join(tmpdir(), 'vereda-'));
});
afterEach(async () => {
  doomed?.kill('SIGKILL');
  await core.close();
  await Promise.all([lender.stop(), rm(folder, {recursive: true})]);
});

async function startServerProcess() {
  const trusted = join(folder, 'core.pem');
  await writeFile(trusted, lender.certificate.cert);
  return spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...devEnvironment(lender.databaseUrl, lender.mail.url),
      TRUSTED_PROXIES: 'loopback',
      NODE_EXTRA_CA_CERTS: trusted,
    },
  });
}

test.each([
  ['an HTTP core', startHttpCore],
  ['Fineract', startFineract],
])(
  'a server killed just as %s books the loan is finished for by the next',
  async (_, startCore) => {
    core = await startCore({tls: lender.certificate});
    await lender.connectCore(core.connection);
    const product = {coreProductCode: '1', autoApproveUpTo: '5000'};
    const work = fieldWork(
      lender,
      await lender.publishForm({fields: FIELDS_WITH_PHOTOS, product}),
    );
    core.failAt(1, '500');
    const application = await work.settled(await work.submit());

    await lender.restartServer(async () => {
      const services = await openServices(lender.settings, lender.ports);
      await retryAllFailed(services, lender.admin);
      await services.db.destroy();
      const booked = core.failAt(/^POST \S*\/(applications|loans)$/, 'hang');
      doomed = await startServerProcess();
      await Promise.race([booked, once(doomed, 'exit')]);
      expect(doomed.exitCode).toBeNull();
      doomed.kill('SIGKILL');
      await once(doomed, 'exit');
    });
    await sweepAfter(lender, MINUTE_MS);

    expect((await work.settled(application)).status).toBe('approved');
    expect(
      [core.clients, core.accounts, core.documents].map(({length}) => length),
    ).toEqual([1, 1, 2]);
  },
);
