import { hasErrorCode, type RobotErrorCode } from '@/lib/robot/robotError';

/** From the start of one attempt to the start of the next. They add up to two minutes. */
export const RETRY_DELAYS_MS: readonly number[] = [
  1000,
  2000,
  4000,
  ...Array<number>(14).fill(8000),
];

/** How long after an attempt a return to the app counts as the answer to a permission prompt. */
export const PERMISSION_PROMPT_TIMEOUT_MS = 60_000;

/** A robot that is still starting answers with the last two. */
const TRANSIENT_ERROR_CODES: RobotErrorCode[] = [
  'unreachable',
  'timeout',
  'disconnected',
  'refused',
  'unsupportedProtocol',
];

/** Any other failure, such as a refused password, needs the operator. */
export function canRetryAfter(error: unknown): boolean {
  return error === undefined || TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
}
