import { RobotError } from '@/lib/robot/robotError';

const IPV4_PATTERN = /\d{1,3}(\.\d{1,3}){3}/g;
const STACK_FRAME_PATTERN = /^\s+at /;
/** Matches the codes of native modules, such as ERR_SHARING_IN_PROGRESS. */
const ERROR_CODE_PATTERN = /^E(RR)?_[A-Z_]+$/;

function formatRedactedMessage(error: Error): string {
  if (error instanceof RobotError) {
    return `${error.name} code=${error.code}`;
  }
  const code = 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? `${error.name} code=${code}` : error.name;
}

function getStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  return stack
    .replace(message, '')
    .replace(IPV4_PATTERN, 'host')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns an error with only the name, code and stack frames of `thrownValue`. The message is
 * discarded: a library can quote its input there, and no pattern recognizes speech text.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error(`Thrown value of type=${typeof thrownValue} is not an Error`);
  }
  const redactedError = new Error(formatRedactedMessage(thrownValue));
  redactedError.stack = [String(redactedError), ...getStackFrames(thrownValue)].join('\n');
  return redactedError;
}
