import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {dump, restore} from '../../support/backup';
import {startLender} from '../../support/lender';
import {FIELDS_WITH_PHOTOS, fieldWork} from './support';

let lender, core;
afterEach(async () => {
  await core.close();
  await lender.stop();
});

test.each([
  ['an HTTP core', startHttpCore],
  ['Fineract', startFineract],
])(
  'a backup that revives an original after its copy was booked in %s books nothing more',
  async (_, startCore) => {
    lender = await startLender({settings: {jobConcurrency: 0}});
    core = await startCore({tls: lender.certificate});
    await lender.connectCore(core.connection);
    const product = {coreProductCode: '1', autoApproveUpTo: '5000'};
    const work = fieldWork(
      lender,
      await lender.publishForm({fields: FIELDS_WITH_PHOTOS, product}),
    );
    const qualify = ({id}) => lender.runJob('qualify', {applicationId: id});

    const original = await work.submit();
    const backup = await dump(lender.databaseUrl);
    core.failAt(/^POST \S*\/(applications|loans)$/, '500');
    await qualify(original);
    await qualify(await work.copy(original));
    expect(core.accounts).toHaveLength(1);

    await lender.restartServer(() => restore(lender.databaseUrl, backup));
    await qualify(original);
    expect((await work.stored(original)).status).toBe('error');
    expect(core.accounts).toHaveLength(1);
  },
);
