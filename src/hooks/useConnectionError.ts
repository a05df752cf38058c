import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeError';
import { RobotError, type RobotErrorCode } from '@/lib/robot/robotError';
import { getSessionError } from '@/lib/session/session';

import { useSessionStore } from './stores/coreStores';

interface ConnectionError {
  /** Undefined for an unexpected error. */
  code: RobotErrorCode | undefined;
  text: string;
}

/** Returns why the last connection attempt failed, if it did. */
export function useConnectionError(): ConnectionError | undefined {
  const { t } = useTranslation();
  const error = useSessionStore(({ session }) => getSessionError(session));
  if (error === undefined) return undefined;
  const { key, values } = describeError(error);
  return { code: error instanceof RobotError ? error.code : undefined, text: t(key, values) };
}
