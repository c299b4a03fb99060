import {changeWebhook, testWebhook} from '@vereda/domain/integrations/webhooks';
import {vetAddresses} from '@vereda/server/integrations/webhooks/addressGuard';
import {readSettings} from '@vereda/server/platform/settings';
import {devEnvironment} from '../../../dev/backend';
import {startLender} from '../../support/lender';
import {addWebhook} from './support';

// Nothing here opens a connection: both the resolver and the sender are handed in.

const PUBLIC = '93.184.216.34';

const settingsAllowing = networks =>
  readSettings({
    ...devEnvironment('postgresql:///unused', 'smtp://mail.example'),
    WEBHOOK_ALLOWED_NETWORKS: networks,
  });

const vet = (
  addresses,
  {url = 'https://hooks.example/in', allowed = ''} = {},
) =>
  vetAddresses(
    {resolveHost: async () => addresses, settings: settingsAllowing(allowed)},
    url,
  );

it('gives the addresses of a public name', async () => {
  const addresses = [PUBLIC, '2606:2800:220:1::1'];
  expect(await vet(addresses)).toEqual(addresses);
});

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.31.0.1',
  '192.168.1.1',
  '169.254.10.10',
  '100.64.0.1',
  '224.0.0.1',
  '::',
  '::1',
  'fe80::1%eth0',
  'fd00::1',
  '::ffff:10.0.0.1',
  '::a00:1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
])('blocks a name that has %s among its addresses', async address => {
  expect(await vet([PUBLIC, address])).toBe('blocked');
});

it.each([
  '10.0.0.1',
  '167772161',
  '0xa.1',
  '012.0.0.1',
  '[::ffff:a00:1]',
  '１０.0.0.1',
])(
  'blocks an internal address written as %s, whatever the resolver says',
  async host => {
    expect(await vet([PUBLIC], {url: `https://${host}/`})).toBe('blocked');
  },
);

it('finds nothing to reach for an unknown name or an impossible port', async () => {
  expect(await vet([])).toBe('unreachable');
  expect(await vet([PUBLIC], {url: 'https://a.example:99999'})).toBe(
    'unreachable',
  );
});

it('lets through only the internal networks that the operator lists', async () => {
  const allowed = ' 10.20.0.0/16, 192.168.1.7,fd00::/8 ';
  const inside = ['10.20.9.9', '192.168.1.7', 'fd00::1'];
  expect(await vet(inside, {allowed})).toEqual(inside);
  expect(await vet(['10.21.0.1'], {allowed})).toBe('blocked');
  expect(await vet(['192.168.1.8'], {allowed})).toBe('blocked');
  expect(() => settingsAllowing('true')).toThrow(
    /WEBHOOK_ALLOWED_NETWORKS.*10\.20/,
  );
});

describe('a name that turns internal after it was saved', () => {
  const resolveHost = jest.fn();
  const postWebhook = jest.fn(async () => ({httpStatus: 200, failure: null}));
  let lender, webhook;
  beforeAll(async () => {
    resolveHost.mockResolvedValueOnce([PUBLIC]).mockResolvedValue(['10.0.0.1']);
    lender = await startLender({ports: {resolveHost, postWebhook}});
    webhook = await addWebhook(lender, {url: 'https://hooks.example/in'});
  });
  afterAll(() => lender.stop());

  it('is sent nothing', async () => {
    await webhook.call(testWebhook);
    await webhook.until(({failure}) => failure === 'blocked');
    expect(postWebhook).not.toHaveBeenCalled();
  });

  it('is looked up once for a try, and the sender gets what was checked', async () => {
    resolveHost.mockClear().mockResolvedValueOnce([PUBLIC]);
    await webhook.call(testWebhook);
    await webhook.until(({status}) => status === 'delivered');
    expect(resolveHost).toHaveBeenCalledTimes(1);
    expect(postWebhook.mock.calls).toMatchObject([[{addresses: [PUBLIC]}]]);
  });

  it('cannot be saved again, but can be paused', async () => {
    const settings = {url: 'https://hooks.example/other'};
    const refusal = {code: 'address_not_allowed'};
    await expect(addWebhook(lender, settings)).rejects.toMatchObject(refusal);
    await expect(webhook.call(changeWebhook, settings)).rejects.toMatchObject(
      refusal,
    );
    await webhook.call(changeWebhook, {paused: true});
  });

  it.each([
    'http://hooks.example',
    'https://ana:pw@hooks.example',
    'https://',
    'hooks',
  ])('cannot be changed to %s', async url => {
    await expect(webhook.call(changeWebhook, {url})).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
