import { RobotError } from '@/lib/robot/robotError';

import type { LocalizedText } from './localizedText';

/** Returns the sentence that the operator sees for `error`. */
export function describeError(error: unknown): LocalizedText {
  if (!(error instanceof RobotError)) return { key: 'errors.unexpected' };
  if (error.code === 'refused' && error.details.refusalText) {
    return { key: 'errors.refusedWithReason', values: { reason: error.details.refusalText } };
  }
  return { key: `errors.${error.code}`, values: error.details };
}
