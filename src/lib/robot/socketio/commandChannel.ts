import type { Socket } from 'socket.io-client';
import type { ZodType } from 'zod';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import { COMMAND_TIMEOUT_MS } from '../robotClient';
import { RobotError } from '../robotError';
import { getAcknowledgementError } from './acknowledgement';
import { createPayloadError } from './payloadSchemas';

/** Tells the reply to a query from the late replies to earlier ones. */
export interface ReplyCounter {
  /** Called also for a query that has timed out. */
  countAcceptance: () => void;
  isReplyMissing: () => boolean;
}

/** Both send functions emit before they return, and reject with a `RobotError`. */
export interface CommandChannel {
  /** Resolves on the acknowledgement. */
  sendCommand: (event: string, payload?: object) => Promise<void>;
  /** Resolves when both the acknowledgement and `replyEvent` have arrived, in either order. */
  sendQuery: <Reply>(
    event: string,
    replyEvent: string,
    schema: ZodType<Reply>,
    replyCounter?: ReplyCounter,
  ) => Promise<Reply>;
  /** Rejects pending and later commands. */
  closeChannel: () => void;
  subscribeToClose: (listener: () => void) => Unsubscribe;
  isOpen: () => boolean;
}

function createDisconnectedError(event: string): RobotError {
  return new RobotError('disconnected', `Connection closed before a reply to event=${event}`);
}

export function createCommandChannel(socket: Socket): CommandChannel {
  const closeEmitter = createEmitter();
  let isOpen = true;

  /** Bounds the exchange that `startRequest` begins by the timeout and by the connection. */
  function runRequest<Result>(
    event: string,
    startRequest: (resolve: (result: Result) => void, reject: (error: RobotError) => void) => void,
  ): Promise<Result> {
    if (!isOpen) return Promise.reject(createDisconnectedError(event));
    let timer: ReturnType<typeof setTimeout>;
    let unsubscribeFromClose: Unsubscribe;
    return new Promise<Result>((resolve, reject) => {
      timer = setTimeout(() => {
        const message = `No reply to event=${event} within timeoutMs=${COMMAND_TIMEOUT_MS}`;
        reject(new RobotError('timeout', message));
      }, COMMAND_TIMEOUT_MS);
      unsubscribeFromClose = closeEmitter.subscribe(() => reject(createDisconnectedError(event)));
      startRequest(resolve, reject);
    }).finally(() => {
      clearTimeout(timer);
      unsubscribeFromClose();
    });
  }

  function emitCommand(
    event: string,
    args: object[],
    onAccept: () => void,
    onError: (error: RobotError) => void,
  ): void {
    socket.emit(event, ...args, (...acknowledgementArgs: unknown[]) => {
      const error = getAcknowledgementError(event, acknowledgementArgs);
      if (error) onError(error);
      else onAccept();
    });
  }

  function sendCommand(event: string, payload?: object): Promise<void> {
    return runRequest<void>(event, (resolve, reject) =>
      emitCommand(event, payload ? [payload] : [], resolve, reject),
    );
  }

  function sendQuery<Reply>(
    event: string,
    replyEvent: string,
    schema: ZodType<Reply>,
    replyCounter?: ReplyCounter,
  ): Promise<Reply> {
    let removeReplyListener: (() => void) | undefined;
    return runRequest<Reply>(event, (resolve, reject) => {
      let isAccepted = false;
      // The newest one counts: an older one can be the late reply to a query that timed out.
      let latestReply: { payload: unknown } | undefined;

      function settleIfComplete(): void {
        if (!isAccepted || !latestReply || replyCounter?.isReplyMissing()) return;
        const result = schema.safeParse(latestReply.payload);
        if (result.success) resolve(result.data);
        else reject(createPayloadError(replyEvent, result.error));
      }

      function handleReply(payload: unknown): void {
        latestReply = { payload };
        settleIfComplete();
      }

      function handleAccept(): void {
        isAccepted = true;
        replyCounter?.countAcceptance();
        settleIfComplete();
      }

      socket.on(replyEvent, handleReply);
      removeReplyListener = () => socket.off(replyEvent, handleReply);
      emitCommand(event, [], handleAccept, reject);
    }).finally(() => removeReplyListener?.());
  }

  function closeChannel(): void {
    isOpen = false;
    closeEmitter.emit();
  }

  return {
    sendCommand,
    sendQuery,
    closeChannel,
    subscribeToClose: closeEmitter.subscribe,
    isOpen: () => isOpen,
  };
}
