import { z } from 'zod';

import type { GatewayEndpoint } from '@/lib/robot/naoqi/gateway/gatewayFrames';

const EVENT_PATTERN = /^5:(?:(\d+)\+)?::(.*)$/s;

const callEventSchema = z.object({
  name: z.literal('call'),
  args: z.tuple([
    z.object({
      idm: z.int(),
      params: z.object({
        obj: z.union([z.int(), z.string()]),
        member: z.string().optional(),
        method: z.string().optional(),
        args: z.array(z.unknown()),
      }),
    }),
  ]),
});

export interface CallRequest {
  /** Present if the client asked for a dispatch acknowledgement. */
  messageId: string | undefined;
  callId: number;
  objectId: number | string;
  /** Undefined if the client used the other endpoint's key. */
  method: string | undefined;
  args: unknown[];
}

/** Returns undefined if `frame` is not a valid `call` event. */
export function parseCallFrame(frame: string, endpoint: GatewayEndpoint): CallRequest | undefined {
  const [, messageId, json = ''] = EVENT_PATTERN.exec(frame) ?? [];
  try {
    const [{ idm, params }] = callEventSchema.parse(JSON.parse(json)).args;
    const method = endpoint === '2' ? params.member : params.method;
    return { messageId, callId: idm, objectId: params.obj, method, args: params.args };
  } catch {
    return undefined;
  }
}

/** Leaves a null `result` out, and encodes bytes as `endpoint` does. */
export function formatResultFrame(
  endpoint: GatewayEndpoint,
  name: 'reply' | 'error',
  callId: number,
  result: unknown,
): string {
  function encodeBytes(_key: string, value: unknown): unknown {
    if (!(value instanceof Uint8ClampedArray)) return value;
    return endpoint === '2' ? [...value] : Buffer.from(value.buffer).toString('base64');
  }

  const event = { args: { idm: callId, result: result ?? undefined }, name };
  return `5:::${joinLines(JSON.stringify(event, encodeBytes, 1))}`;
}

/** The gateway writes a space after each comma and colon, which adds a quarter to a pixel array. */
function joinLines(indentedJson: string): string {
  return indentedJson.replace(/,\n */g, ', ').replace(/\n */g, '');
}
