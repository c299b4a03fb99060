import {createCertificate, fetchTrusting} from '../../../dev/certificate';
import {checkCore} from '../../../dev/checkCore/checks';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';

let core;
afterEach(() => core.close());

test.each([
  ['an HTTP core', startHttpCore],
  ['Fineract', startFineract],
])(
  'the check for a live core passes against %s, and counts what it left there',
  async (_, start) => {
    const tls = await createCertificate();
    core = await start({tls});
    const target = {
      connection: core.connection,
      product: {code: start === startFineract ? '1' : 'MICRO', type: 'loan'},
      currency: 'USD',
      fields: {amount: '900'},
    };

    const findings = [];
    for await (const finding of checkCore(target, fetchTrusting(tls.cert))) {
      findings.push(finding);
    }

    expect(findings.at(-1)).toContain(`${core.clients.length} new clients`);
    expect(core.accounts).toHaveLength(core.clients.length);
    expect(core.documents).toHaveLength(2 * core.clients.length);
  },
);
