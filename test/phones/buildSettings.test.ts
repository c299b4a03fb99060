import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readSettings} from '../../buildSettings';
import {unshippableSources} from '../../dev/phones/unshippableSources';
import {PINS, read, settingsOf} from './project';

test.each([
  'https://vereda.example.org',
  ' https://Vereda.Example.org/ ',
  'HTTPS://vereda.example.org:443//',
])('the address %j is tidied', typed => {
  expect(settingsOf({VEREDA_SERVER_URL: typed}).serverUrl).toBe(
    'https://vereda.example.org',
  );
});

test.each([
  '',
  'vereda.example.org',
  'http://vereda.example.org',
  'https://user:secret@vereda.example.org',
  'https://vereda.example.org/?branch=1',
])('the address %j stops the build', typed => {
  expect(() => settingsOf({VEREDA_SERVER_URL: typed})).toThrow(
    'VEREDA_SERVER_URL must be an address such as https://',
  );
});

test.each([
  ['VEREDA_CERTIFICATE_PINS', PINS[0], 'needs a backup pin'],
  ['VEREDA_CERTIFICATE_PINS', `${PINS[0]},${PINS[0]}`, 'needs a backup pin'],
  ['VEREDA_CERTIFICATE_PINS', `${PINS[0]},AB:CD`, 'must be SHA-256 hashes'],
  ['VEREDA_BUILD_NUMBER', '1.0.3', 'must be a whole number'],
  ['VEREDA_BUILD_NUMBER', '0', 'must be a whole number'],
])('%s=%s stops the build, since it %s', (name, value, reason) => {
  expect(() => settingsOf({[name]: value})).toThrow(`${name} ${reason}`);
});

test('the example file needs only an address, and the environment wins over it', () => {
  const root = mkdtempSync(join(tmpdir(), 'vereda-'));
  writeFileSync(
    join(root, '.env.phone'),
    read('.env.phone.example').replace(
      'VEREDA_SERVER_URL=',
      '# From Windows\r\n  \r\nVEREDA_SERVER_URL=https://file.example.org',
    ),
  );
  const fromFile = readSettings({}, root);
  const overridden = readSettings(
    {VEREDA_SERVER_URL: 'https://ci.example.org'},
    root,
  );
  rmSync(root, {recursive: true});

  expect(fromFile).toMatchObject({
    serverUrl: 'https://file.example.org',
    buildNumber: 1,
    pins: [],
    mapsKeys: {android: undefined, ios: undefined},
    androidSigning: undefined,
  });
  expect(overridden.serverUrl).toBe('https://ci.example.org');
});

test.each([
  ['no file', {android: null, ios: null}],
  ['android/app/google-services.json', {ios: null}],
  ['ios/GoogleService-Info.plist', {android: null}],
])('with %s, Firebase is unlinked on %j', (mockFile, platforms) => {
  jest.isolateModules(() => {
    jest.doMock('node:fs', () => ({
      existsSync: path => path.endsWith(mockFile),
    }));
    const {dependencies} = require('../../react-native.config');
    expect(dependencies['@react-native-firebase/app']).toEqual({platforms});
    expect(dependencies['@react-native-firebase/crashlytics']).toEqual({
      platforms,
    });
  });
});

describe("the check of a bundle's sources", () => {
  test('finds what came from dev/, test/ and server/', () => {
    const strays = ['dev/accounts.json', 'test/a.ts', 'server/src/keys.ts'];
    const shipped = [
      'index.js',
      'src/core/device/a.ts',
      'node_modules/x/dev/a.js',
    ];
    const sources = [...shipped, ...strays].map(path => `/app/${path}`);
    expect(unshippableSources(sources, '/app')).toEqual(strays);
  });

  test('fails on paths that it cannot place', () => {
    expect(() => unshippableSources(['/other/index.js'], '/app')).toThrow(
      'do not lead to this project',
    );
  });
});
