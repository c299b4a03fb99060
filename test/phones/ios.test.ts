import {existsSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {infoPlistSettings} from '../../buildSettings/ios';
import {PINS, read, ROOT, settingsOf} from './project';

const info = plist.parse(read('ios/Vereda/Info.plist'));
const appDelegate = read('ios/Vereda/AppDelegate.swift');
const sceneDelegate = read('ios/Vereda/SceneDelegate.swift');
const project = xcode
  .project(join(ROOT, 'ios/Vereda.xcodeproj/project.pbxproj'))
  .parseSync();

const transportSecurity = (configuration: string, variables = {}) =>
  infoPlistSettings(configuration, settingsOf(variables))
    .NSAppTransportSecurity;

function usageTexts(language: string) {
  const strings = read(`ios/Vereda/${language}.lproj/InfoPlist.strings`);
  const entries = [...strings.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

test('only a debug build may use plain HTTP, and only nearby', () => {
  expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false});
  expect(transportSecurity('Release')).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(transportSecurity('Debug')).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("pins from the settings bind the server's host", () => {
  const variables = {VEREDA_CERTIFICATE_PINS: PINS.join()};
  expect(transportSecurity('Release', variables).NSPinnedDomains).toEqual({
    'vereda.example.org': {
      NSPinnedLeafIdentities: PINS.map(pin => ({'SPKI-SHA256-BASE64': pin})),
    },
  });
});

test('each permission is explained in English and in Spanish', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(keys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for, but the App Store wants it of the camera library.
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) {
    expect(usageTexts('en')[key]).toBe(info[key]);
    expect(usageTexts('es')[key]).toMatch(/^Vereda /);
    expect(usageTexts('es')[key]).not.toBe(info[key]);
  }
});

test('location is the only work done in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('no link, file browser or computer reaches into the app', () => {
  expect(info.CFBundleURLTypes).toBeUndefined();
  expect(info.UIFileSharingEnabled).toBe(false);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the app has one scene, as Xcode 27 demands, whose window the camera library can find', () => {
  const {uuid} = project.getFirstTarget();
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
  expect(project.pbxSourcesBuildPhaseObj(uuid).files).toContainEqual(
    expect.objectContaining({comment: 'SceneDelegate.swift in Sources'}),
  );
  expect(sceneDelegate).toContain('app.window = window');
});

test('screens are covered in the app switcher', () => {
  expect(sceneDelegate).toMatch(
    /func sceneWillResignActive[^]*cover\.isHidden = false/,
  );
});

test("replies are not cached, and other makers' keyboards are refused", () => {
  expect(appDelegate).toContain(
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
  );
  expect(appDelegate).toMatch(
    /shouldAllowExtensionPointIdentifier[^}]*identifier != \.keyboard/,
  );
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const privacy = plist.parse(read('ios/Vereda/PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes;
  const kinds = collected.map(data =>
    data.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
  );
  expect(kinds).toEqual(
    expect.arrayContaining([
      'Name',
      'PhoneNumber',
      'UserID',
      'PreciseLocation',
      'OtherFinancialInfo',
      'PhotosorVideos',
      'CrashData',
    ]),
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(
    collected.filter(data => data.NSPrivacyCollectedDataTypeTracking),
  ).toEqual([]);
});

test('the Xcode project ships those files and applies the settings', () => {
  const {uuid, firstTarget} = project.getFirstTarget();
  const names = entries => entries.map(entry => entry.comment);
  expect(names(project.pbxResourcesBuildPhaseObj(uuid).files)).toEqual(
    expect.arrayContaining([
      'InfoPlist.strings in Resources',
      'PrivacyInfo.xcprivacy in Resources',
    ]),
  );
  expect(names(firstTarget.buildPhases)).toContain('Apply build settings');

  const ownFiles = Object.values(project.pbxFileReferenceSection())
    .map(file => file.path)
    .filter(path => path?.startsWith('Vereda/'));
  expect(ownFiles).toContain('Vereda/es.lproj/InfoPlist.strings');
  expect(ownFiles.filter(path => !existsSync(join(ROOT, 'ios', path)))).toEqual(
    [],
  );
});
