import type { z } from 'zod';

import type { Unsubscribe } from '@/lib/emitter';

import { CONNECT_TIMEOUT_MS } from '../robotClient';
import { RobotError } from '../robotError';

/**
 * A login or a lookup may take the whole connection attempt. A robot can delay its refusal of a
 * password, and a lookup returns the documentation of every method.
 */
export const SETUP_CALL_TIMEOUT_MS = CONNECT_TIMEOUT_MS;

export interface CallOutcome {
  /** Raw bytes, such as a frame's pixels, are base64 text. */
  result?: unknown;
  error?: RobotError;
  /** If false, `acceptance` has rejected with `error`. */
  wasAccepted: boolean;
}

export interface NaoqiCall {
  /** Resolves when the robot has received the call, within `COMMAND_TIMEOUT_MS`. */
  acceptance: Promise<void>;
  /** Resolves when the call completes, fails or times out. Never rejects. */
  outcome: Promise<CallOutcome>;
}

/** A proxy for one NAOqi service. Both call functions write their message before they return. */
export interface NaoqiService {
  /** Whether `method` has an overload that is meant for `args`. True if the transport cannot tell. */
  hasMethod: (method: string, args: unknown[]) => boolean;
  /** Resolves with the validated result, or rejects after `timeoutMs`, by default 3 s. */
  callMethod: <Result>(
    method: string,
    args: unknown[],
    resultSchema: z.ZodType<Result>,
    timeoutMs?: number,
  ) => Promise<Result>;
  /** Starts a long call, which has `completionTimeoutMs` from its acceptance to complete. */
  startCall: (method: string, args: unknown[], completionTimeoutMs: number) => NaoqiCall;
}

/** One session with NAOqi, with one implementation per transport. */
export interface NaoqiConnection {
  /** Rejects with the code `refused` if the robot has no such service. */
  lookUpService: (serviceName: string) => Promise<NaoqiService>;
  subscribeToInboundMessages: (listener: () => void) => Unsubscribe;
  subscribeToClose: (listener: () => void) => Unsubscribe;
  isClosed: () => boolean;
  closeConnection: () => void;
}

/** `signal` aborts the attempt and has no effect on an open connection. */
export type OpenNaoqiConnection = (signal: AbortSignal) => Promise<NaoqiConnection>;

/** Waits for `call` to complete and validates its result. */
export async function readResult<Result>(
  call: NaoqiCall,
  method: string,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const { result, error } = await call.outcome;
  if (error) throw error;
  const parsedResult = resultSchema.safeParse(result);
  if (parsedResult.success) return parsedResult.data;
  throw new RobotError('invalidReply', `Invalid result for method=${method}`);
}
