import { z } from 'zod';

import type { CallResponse } from '../calls/pendingCalls';

/** The gateway's API versions. Binary data is base64 on `1.0` and an integer array on `2`. */
export type GatewayEndpoint = '1.0' | '2';

export type InboundFrame =
  { type: 'connect' | 'disconnect' | 'heartbeat' | 'signal' | 'malformed' } | CallResponse;

export interface CallFrame {
  callId: number;
  objectId: number | 'ServiceDirectory';
  method: string;
  args: unknown[];
  requestsAcknowledgement: boolean;
}

export const DISCONNECT_FRAME = '0::';
export const HEARTBEAT_FRAME = '2::';

const CONNECT_FRAME = '1::';
const EVENT_PREFIX = '5:::';
const ACKNOWLEDGEMENT_PATTERN = /^6:::(\d+)$/;

const eventSchema = z.union([
  z.object({ name: z.literal('signal') }),
  z.object({
    name: z.enum(['reply', 'error']),
    args: z.object({ idm: z.int(), result: z.unknown().optional() }),
  }),
]);

/** Parses one Socket.IO 0.9 message from the gateway. Never throws. */
export function parseFrame(data: unknown): InboundFrame {
  if (typeof data !== 'string') return { type: 'malformed' };
  if (data === CONNECT_FRAME) return { type: 'connect' };
  if (data === DISCONNECT_FRAME) return { type: 'disconnect' };
  if (data === HEARTBEAT_FRAME) return { type: 'heartbeat' };
  if (data.startsWith(EVENT_PREFIX)) return parseEvent(data.slice(EVENT_PREFIX.length));

  const match = ACKNOWLEDGEMENT_PATTERN.exec(data);
  return match ? { type: 'acknowledgement', callId: Number(match[1]) } : { type: 'malformed' };
}

export function formatCallFrame(endpoint: GatewayEndpoint, frame: CallFrame): string {
  const methodKey = endpoint === '2' ? 'member' : 'method';
  const params = { obj: frame.objectId, [methodKey]: frame.method, args: frame.args };
  const event = { name: 'call', args: [{ idm: frame.callId, params }] };
  const messageId = frame.requestsAcknowledgement ? `${frame.callId}+` : '';
  return `5:${messageId}::${JSON.stringify(event)}`;
}

function parseEvent(json: string): InboundFrame {
  let event: z.infer<typeof eventSchema>;
  try {
    event = eventSchema.parse(JSON.parse(json));
  } catch {
    return { type: 'malformed' };
  }
  if (event.name === 'signal') return { type: 'signal' };

  const { idm: callId, result } = event.args;
  if (event.name === 'reply') return { type: 'reply', callId, result };
  return { type: 'error', callId, errorText: typeof result === 'string' ? result : undefined };
}
