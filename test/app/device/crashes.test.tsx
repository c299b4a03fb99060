import {readFileSync} from 'node:fs';
import {inspect} from 'node:util';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {render} from '@testing-library/react-native';
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import {createCrashReporter} from '@core/device/native/crashes';
import {redactError} from '@core/device/native/redactError';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const [, NATIVE_MODULE] = readFileSync(
  'node_modules/@react-native-firebase/crashlytics/specs/NativeRNFBTurboCrashlytics.ts',
  'utf8',
).match(/getEnforcing<Spec>\('(\w+)'\)/);

const NAME = 'Rosalba Quintero';
const firebaseHandler = jest.fn();
const trackRejections = jest.fn();
const setWrapper = jest.spyOn(AppRegistry, 'setWrapperComponentProvider');

const uploaded = () =>
  inspect([firebaseHandler.mock.calls, jest.mocked(recordError).mock.calls], {
    depth: null,
  });

function launch({isLinked = true, isCollecting = true} = {}) {
  let handler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: next => (handler = next),
  };
  globalThis.HermesInternal = {enablePromiseRejectionTracker: trackRejections};
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name =>
      isLinked && name === NATIVE_MODULE ? {} : null,
    );
  jest.mocked(getCrashlytics).mockImplementation(() => {
    handler = firebaseHandler;
    return {isCrashlyticsCollectionEnabled: isCollecting};
  });
  return createCrashReporter();
}

beforeEach(() => jest.clearAllMocks());

test('a fault is reported by its code', () => {
  launch().report('sync_timeout');
  expect(uploaded()).toContain('sync_timeout');
});

test('an error that the app caught adds its class and place, not its words', () => {
  launch().report('render.Today', new TypeError(NAME));
  expect(uploaded()).toMatch(/TypeError\s+at .*crashes\.test/);
  expect(uploaded()).not.toContain(NAME);
});

test('a sentence passed as a code is withheld', () => {
  launch().report(`could not save ${NAME}`);
  expect(uploaded()).toContain('malformed_code');
  expect(uploaded()).not.toContain(NAME);
});

test.each([true, false])(
  'an uncaught error (fatal: %s) keeps its class and place, not its words',
  isFatal => {
    launch();
    const error = new TypeError(`No ${NAME}`, {cause: new Error(NAME)});
    ErrorUtils.getGlobalHandler()(Object.assign(error, {data: NAME}), isFatal);
    expect(uploaded()).toMatch(/TypeError\s+at .*crashes\.test/);
    expect(uploaded()).not.toContain(NAME);
    // Firebase's own handler ends the app.
    expect(firebaseHandler).toHaveBeenCalledTimes(isFatal ? 1 : 0);
  },
);

test('an unhandled rejection is reported without its reason', () => {
  launch();
  trackRejections.mock.calls[0][0].onUnhandled(1, new RangeError(NAME));
  expect(uploaded()).toContain('RangeError');
  expect(uploaded()).not.toContain(NAME);
});

test('an error in rendering leaves React without its message', () => {
  launch();
  const Wrapper = setWrapper.mock.calls[0][0]({});
  function Broken(): never {
    throw new TypeError(NAME);
  }
  expect(() => render(<Broken />, {wrapper: Wrapper})).toThrow(/^TypeError$/);
});

test.each([
  ['thrown text', NAME],
  ['a thrown record', {message: NAME, stack: `  at ${NAME}:1:1`}],
  ['a message shaped like a frame', new Error(`\n    at ${NAME} (a.js:1:1)`)],
  ["an error's name", Object.assign(new Error(), {name: NAME})],
])('nothing leaks through %s', (_case, thrown) => {
  expect(inspect(thrown)).toContain(NAME);
  expect(inspect(redactError(thrown))).not.toContain(NAME);
});

test("Hermes's frames survive", () => {
  const frames = [
    '    at parse (native)',
    '    at open (address at index.android.bundle:1:48213)',
  ];
  const error = new SyntaxError(NAME);
  error.stack = [`SyntaxError: ${NAME}`, ...frames].join('\n');
  expect(redactError(error).stack).toBe(['SyntaxError', ...frames].join('\n'));
});

test('a build without Firebase never touches the library', () => {
  launch({isLinked: false}).report('sync_timeout');
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('a build that uploads nothing leaves its errors readable', () => {
  launch({isCollecting: false});
  expect(ErrorUtils.getGlobalHandler()).toBe(firebaseHandler);
  expect(setWrapper).not.toHaveBeenCalled();
});
