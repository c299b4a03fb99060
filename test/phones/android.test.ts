import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {DOMParser} from '@xmldom/xmldom';
import {gradleSettings} from '../../buildSettings/android';
import {dependencies} from '../../package.json';
import {PINS, read, ROOT, settingsOf} from './project';

const MAIN = 'android/app/src/main';
const parse = (xml: string) => new DOMParser().parseFromString(xml, 'text/xml');
const all = (parent, tag: string) => [...parent.getElementsByTagName(tag)];
const attribute = (name: string) => element => element.getAttribute(name);
const nameOf = attribute('android:name');

const manifest = parse(read(`${MAIN}/AndroidManifest.xml`));
const [application] = all(manifest, 'application');
const gradle = read('android/app/build.gradle');

const libraryManifests = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(path => existsSync(join(ROOT, path)))
  .map(path => parse(read(path)));

/** What the libraries and the app declare together. The app has the last word. */
function merged(tag: string) {
  const elements = [...libraryManifests, manifest].flatMap(xml =>
    all(xml, tag),
  );
  const byName = new Map(elements.map(element => [nameOf(element), element]));
  return [...byName.values()].filter(
    element => element.getAttribute('tools:node') !== 'remove',
  );
}

const releaseNetwork = (variables = {}) =>
  parse(gradleSettings(settingsOf(variables)).networkSecurityConfigs.release);

test('nothing is backed up or transferred to another phone', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
  const rules = parse(read(`${MAIN}/res/xml/data_extraction_rules.xml`));
  expect(all(rules, 'include')).toEqual([]);
  for (const mode of ['cloud-backup', 'device-transfer']) {
    expect(
      all(all(rules, mode)[0], 'exclude').map(attribute('domain')),
    ).toEqual(
      expect.arrayContaining([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]),
    );
  }
});

test("a release allows no cleartext, and trusts only the system's authorities", () => {
  expect(application.getAttribute('android:networkSecurityConfig')).toBe(
    '@xml/network_security_config',
  );
  const config = releaseNetwork();
  const cleartext = all(config, '*').map(
    attribute('cleartextTrafficPermitted'),
  );
  expect(cleartext.filter(Boolean)).toEqual(['false']);
  expect(all(config, 'certificates').map(attribute('src'))).toEqual(['system']);
  expect(all(config, 'domain-config')).toEqual([]);
});

test("pins from the settings bind the server's host", () => {
  const config = releaseNetwork({VEREDA_CERTIFICATE_PINS: PINS.join(', ')});
  const texts = (tag: string) => all(config, tag).map(node => node.textContent);
  expect(texts('domain')).toEqual(['vereda.example.org']);
  expect(texts('pin')).toEqual(PINS);
});

test('screens stay out of screenshots and the app switcher', () => {
  expect(read(`${MAIN}/java/org/vereda/app/MainActivity.kt`)).toMatch(
    /^ +window\.addFlags\(WindowManager\.LayoutParams\.FLAG_SECURE\)$/m,
  );
});

test('the app and its libraries ask for these permissions and no others', () => {
  const permissions = merged('uses-permission').map(element =>
    [
      nameOf(element).split('.').at(-1),
      element.getAttribute('android:maxSdkVersion'),
    ]
      .filter(Boolean)
      .join(' up to '),
  );
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE up to 29',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE up to 29',
  ]);
});

test('other apps can open the launcher activity and nothing else', () => {
  const exported = ['activity', 'service', 'receiver', 'provider']
    .flatMap(merged)
    .filter(element => element.getAttribute('android:exported') === 'true');
  expect(exported.map(nameOf)).toEqual(['.MainActivity']);
  expect(all(exported[0], 'action').map(nameOf)).toEqual([
    'android.intent.action.MAIN',
  ]);
});

test("the library's foreground service is declared for location", () => {
  const [service] = all(manifest, 'service');
  const provided = libraryManifests.flatMap(xml => all(xml, 'service'));
  expect(provided.map(nameOf)).toContain(nameOf(service));
  expect(service.getAttribute('android:foregroundServiceType')).toBe(
    'location',
  );
});

test('a release is minified, and never signed with the debug key', () => {
  const [, release] = gradle.match(/buildTypes \{[^]*?release \{([^}]*)\}/);
  expect(release).toContain('minifyEnabled true');
  expect(release).toContain('signingConfigs.findByName("release")');
  expect(release).not.toContain('debug');
});

test('the bundle is built again when the server changes', () => {
  const inputFor = (VEREDA_SERVER_URL: string) =>
    gradleSettings(settingsOf({VEREDA_SERVER_URL})).bundleVariables;
  expect(inputFor('https://a.example')).not.toBe(inputFor('https://b.example'));
  expect(gradle).toMatch(
    /JsAndAssets[^}]*inputs\.property\(.*vereda\.bundleVariables/,
  );
});

test('every setting that Gradle reads is one that it is given', () => {
  const given = gradleSettings(
    settingsOf({
      VEREDA_ANDROID_KEYSTORE: '/keys/upload.jks',
      VEREDA_ANDROID_KEYSTORE_PASSWORD: 'secret',
      VEREDA_ANDROID_KEY_ALIAS: 'upload',
    }),
  );
  const paths = gradle.match(/(?<=[ (]vereda\.)[\w.]+/g);
  expect(paths).toContain('signing.keystore');
  for (const path of paths) {
    expect(given).toHaveProperty(path, expect.anything());
  }
});
