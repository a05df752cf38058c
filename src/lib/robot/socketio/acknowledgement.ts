import { z } from 'zod';

import { RobotError } from '../robotError';
import { booleanSchema } from './fieldSchemas';
import { createInvalidFieldError } from './payloadSchemas';

const SUCCESS_PATTERN = /^(|ok|okay|true|success|done|accepted|received|ack|pong)$/i;
const FAILURE_PATTERN = /^(false|err|error|fail|failed|failure|refused|rejected|denied)\b/i;

/** A status is a boolean, a word or an HTTP status code. */
const successStatusSchema = z.union([
  z.literal([true, null, undefined]),
  z.string().trim().regex(SUCCESS_PATTERN),
  z.int().min(200).max(299),
]);

const failureStatusSchema = z.union([
  z.literal(false),
  z.string().trim().regex(FAILURE_PATTERN),
  z.int().min(400).max(599),
]);

type ResultObject = Record<string, unknown>;

function isResultObject(value: unknown): value is ResultObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isFailureStatus(value: unknown): boolean {
  return failureStatusSchema.safeParse(value).success;
}

function isFailureResult({ error, ok, success, status }: ResultObject): boolean {
  const flags = [ok, success].map((flag) => booleanSchema.safeParse(flag).data);
  // An exception without a message gives an empty `error`, and so does a struct's unset field.
  const hasError = error === '' ? !flags.includes(true) : Boolean(error);
  return hasError || flags.includes(false) || isFailureStatus(status);
}

function findRefusalText(value: unknown): string | undefined {
  if (!isResultObject(value)) return typeof value === 'string' ? value : undefined;
  return [value.error, value.message, value.reason].map(findRefusalText).find(Boolean);
}

/** Returns undefined if `args`, the arguments of the acknowledgement of `event`, accept it. */
export function getAcknowledgementError(event: string, args: unknown[]): RobotError | undefined {
  const [firstArg] = args;
  if (isFailureStatus(firstArg) || args.filter(isResultObject).some(isFailureResult)) {
    // In a pair such as ('error', 'Too hot'), the explanation follows the status.
    const refusalText = args.map(findRefusalText).filter(Boolean).at(-1);
    return new RobotError('refused', `Robot refused event=${event}`, { refusalText });
  }
  const isAccepted = isResultObject(firstArg) || successStatusSchema.safeParse(firstArg).success;
  return isAccepted ? undefined : createInvalidFieldError(event, 'acknowledgement');
}
