import { COMMAND_TIMEOUT_MS } from '../../robotClient';
import { RobotError } from '../../robotError';
import type { CallOutcome, NaoqiCall } from '../naoqiConnection';

const SETUP_WIZARD_PATTERN = /getting started wizard/i;

export type CallResponse =
  | { type: 'acknowledgement' | 'undecodable'; callId: number }
  | { type: 'reply'; callId: number; result: unknown }
  | { type: 'error'; callId: number; errorText: string | undefined };

/** Each defaults to `COMMAND_TIMEOUT_MS`. */
export interface CallTimeouts {
  /** Until the call's first response, which may be its reply. */
  responseTimeoutMs?: number;
  /** From an acknowledgement until the reply. */
  completionTimeoutMs?: number;
}

/** Matches responses to the calls of one connection and applies their timeouts. */
export interface PendingCalls {
  addCall: (callId: number, method: string, timeouts: CallTimeouts) => NaoqiCall;
  /** Ignores the response to a call that has timed out. */
  handleResponse: (response: CallResponse) => void;
  /** Fails every pending call with the code `disconnected`. */
  abortCalls: () => void;
  isEmpty: () => boolean;
}

interface PendingCall {
  method: string;
  acceptCall: () => void;
  completeCall: (result: unknown) => void;
  failCall: (error: RobotError) => void;
}

export function createPendingCalls(): PendingCalls {
  const calls = new Map<number, PendingCall>();

  function addCall(callId: number, method: string, timeouts: CallTimeouts): NaoqiCall {
    const { responseTimeoutMs = COMMAND_TIMEOUT_MS, completionTimeoutMs = COMMAND_TIMEOUT_MS } =
      timeouts;
    let resolveOutcome: (outcome: CallOutcome) => void;
    const outcome = new Promise<CallOutcome>((resolve) => {
      resolveOutcome = resolve;
    });

    const acceptance = new Promise<void>((resolve, reject) => {
      let wasAccepted = false;
      let timer = startTimer(responseTimeoutMs);

      function startTimer(timeoutMs: number): ReturnType<typeof setTimeout> {
        const message = `No reply for method=${method} within timeoutMs=${timeoutMs}`;
        return setTimeout(() => failCall(new RobotError('timeout', message)), timeoutMs);
      }

      function removeCall(): void {
        clearTimeout(timer);
        calls.delete(callId);
      }

      function acceptCall(): void {
        if (wasAccepted) return;
        wasAccepted = true;
        clearTimeout(timer);
        timer = startTimer(completionTimeoutMs);
        resolve();
      }

      function completeCall(result: unknown): void {
        removeCall();
        resolve();
        resolveOutcome({ result, wasAccepted: true });
      }

      function failCall(error: RobotError): void {
        removeCall();
        reject(error);
        resolveOutcome({ error, wasAccepted });
      }

      calls.set(callId, { method, acceptCall, completeCall, failCall });
    });
    // `outcome` carries the same error, so a caller that reads only `outcome` has handled it.
    acceptance.catch(() => undefined);
    return { acceptance, outcome };
  }

  function handleResponse(response: CallResponse): void {
    const call = calls.get(response.callId);
    if (!call) return;
    switch (response.type) {
      case 'acknowledgement':
        return call.acceptCall();
      case 'reply':
        return call.completeCall(response.result);
      case 'error':
        return call.failCall(createRefusalError(call.method, response.errorText));
      case 'undecodable':
        return call.failCall(new RobotError('invalidReply', `Cannot decode method=${call.method}`));
    }
  }

  function abortCalls(): void {
    calls.forEach(({ method, failCall }) => {
      failCall(new RobotError('disconnected', `Connection closed, method=${method}`));
    });
  }

  return { addCall, handleResponse, abortCalls, isEmpty: () => calls.size === 0 };
}

function createRefusalError(method: string, errorText: string | undefined): RobotError {
  const code = SETUP_WIZARD_PATTERN.test(errorText ?? '') ? 'setupWizardUnfinished' : 'refused';
  return new RobotError(code, `Error reply for method=${method}`, { refusalText: errorText });
}
