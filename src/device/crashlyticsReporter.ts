import { TurboModuleRegistry } from 'react-native';

import type { Reporter } from '@/lib/services';

import { redactError } from './redactError';

type CrashlyticsSdk = typeof import('@react-native-firebase/crashlytics');

/** React Native's own declaration has no members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }) => void;
};

const NATIVE_MODULE_NAME = 'NativeRNFBTurboCrashlytics';

/** A build without Firebase files does not link Crashlytics and sends no reports. */
const DISABLED_REPORTER: Reporter = { sendsReports: false, reportError: () => undefined };

/** Also reports uncaught errors and unhandled rejections. Every error is redacted first. */
export function createCrashlyticsReporter(): Reporter {
  if (!TurboModuleRegistry.get(NATIVE_MODULE_NAME)) {
    return DISABLED_REPORTER;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Throws when it is not linked.
  const sdk: CrashlyticsSdk = require('@react-native-firebase/crashlytics');
  // Installs the SDK's global error handler, which sends error.message unchanged.
  const crashlytics = sdk.getCrashlytics();

  function reportError(error: unknown): void {
    sdk.recordError(crashlytics, redactError(error));
  }

  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  // The SDK tracks only the rejections of a Promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportError(reason),
  });

  return { sendsReports: crashlytics.isCrashlyticsCollectionEnabled, reportError };
}
