import { describeError } from '@/i18n/describeError';
import type { LocalizedText } from '@/i18n/localizedText';
import { RobotError, type RobotErrorCode } from '@/lib/robot/robotError';
import { getSessionError } from '@/lib/session/session';

import { useSessionStore } from './stores/coreStores';

interface ConnectionError {
  /** Undefined for an unexpected error. */
  code: RobotErrorCode | undefined;
  text: LocalizedText;
}

/** Returns why the last connection attempt failed, if it did. */
export function useConnectionError(): ConnectionError | undefined {
  const error = useSessionStore(({ session }) => getSessionError(session));
  if (error === undefined) return undefined;
  return { code: error instanceof RobotError ? error.code : undefined, text: describeError(error) };
}
