import { encodeValue, inferSignature } from '@/lib/robot/naoqi/qi/encodeValue';
import { NUMBER_TYPES } from '@/lib/robot/naoqi/qi/numberTypes';
import {
  DYNAMIC_PAYLOAD_FLAG,
  MESSAGE_TYPES,
  type QiMessage,
} from '@/lib/robot/naoqi/qi/qiMessage';

/** A float32 holds this many decimal digits. */
const FLOAT_DIGIT_COUNT = 7;

export type ResponseContent = Pick<QiMessage, 'type' | 'flags' | 'payload'>;

/** Unlike the app, NAOqi returns integers inside a dynamic value. */
function inferResultSignature(value: unknown): string {
  return typeof value === 'number' && NUMBER_TYPES.i.canEncode(value) ? 'i' : inferSignature(value);
}

export function encodeReply(returnSignature: string, result: unknown): ResponseContent {
  const type = MESSAGE_TYPES.reply;
  try {
    return { type, flags: 0, payload: encodeValue(returnSignature, result, inferResultSignature) };
  } catch {
    // The result of a `malformed` fault does not have the method's return type.
    return { type, flags: DYNAMIC_PAYLOAD_FLAG, payload: encodeValue('m', result) };
  }
}

export function encodeError(errorText: string): ResponseContent {
  return { type: MESSAGE_TYPES.error, flags: 0, payload: encodeValue('m', errorText) };
}

/** The simulated services compare in float64, where the float32 of 0.55 exceeds a limit of 0.55. */
export function roundFloats(values: unknown[]): unknown[] {
  return values.map((value) => {
    if (Array.isArray(value)) return roundFloats(value);
    const isFraction = typeof value === 'number' && !Number.isInteger(value);
    return isFraction ? Number(value.toPrecision(FLOAT_DIGIT_COUNT)) : value;
  });
}
