import { TurboModuleRegistry } from 'react-native';

import type { Reporter } from '@/lib/services';

import { redactError } from './redactError';

type CrashlyticsSdk = typeof import('@react-native-firebase/crashlytics');

const NATIVE_MODULE_NAME = 'NativeRNFBTurboCrashlytics';

/** A build without Firebase files does not link Crashlytics and sends no reports. */
const DISABLED_REPORTER: Reporter = { reportError: () => undefined };

/** Starts Crashlytics, which then also reports uncaught errors. Every error is redacted first. */
export function createCrashlyticsReporter(): Reporter {
  if (!TurboModuleRegistry.get(NATIVE_MODULE_NAME)) {
    return DISABLED_REPORTER;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Throws when it is not linked.
  const sdk: CrashlyticsSdk = require('@react-native-firebase/crashlytics');
  // Installs the SDK's global error handler, which sends error.message unchanged.
  const crashlytics = sdk.getCrashlytics();

  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return { reportError: (error) => sdk.recordError(crashlytics, redactError(error)) };
}
