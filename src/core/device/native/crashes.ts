import type * as Firebase from '@react-native-firebase/crashlytics';
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import type {CrashReporter} from '../system';
import {redactError} from './redactError';
import {RedactingBoundary} from './RedactingBoundary';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

const CODE = /^[a-z][\w.:-]{0,79}$/;

const silent: CrashReporter = {report() {}};

export function createCrashReporter(): CrashReporter {
  // A build without Firebase files leaves the library's native half out.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return silent;
  }
  const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return silent;
  }

  const record = (thrown: unknown) =>
    firebase.recordError(crashlytics, redactError(thrown));

  // `getCrashlytics` has just installed a handler that uploads raw messages.
  const uploadAndExit = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) =>
    isFatal ? uploadAndExit(redactError(thrown), true) : record(thrown),
  );
  AppRegistry.setWrapperComponentProvider(() => RedactingBoundary);
  // Firebase watches a Promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => record(reason),
  });

  return {
    report(code, thrown) {
      const name = CODE.test(code) ? code : 'malformed_code';
      const error = thrown ? redactError(thrown) : new Error(name);
      firebase.recordError(crashlytics, error, name);
    },
  };
}
