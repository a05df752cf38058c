import { COMMAND_TIMEOUT_MS } from '../../robotClient';
import { RobotError } from '../../robotError';
import type { CallOutcome, NaoqiCall } from '../naoqiConnection';
import type { InboundFrame } from './gatewayFrames';

const SETUP_WIZARD_PATTERN = /getting started wizard/i;

/** Matches inbound frames to the calls of one connection and applies their timeouts. */
export interface PendingCalls {
  addCall: (callId: number, method: string, completionTimeoutMs: number) => NaoqiCall;
  handleFrame: (frame: InboundFrame) => void;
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

  function addCall(callId: number, method: string, completionTimeoutMs: number): NaoqiCall {
    let resolveOutcome: (outcome: CallOutcome) => void;
    const outcome = new Promise<CallOutcome>((resolve) => {
      resolveOutcome = resolve;
    });

    const acceptance = new Promise<void>((resolve, reject) => {
      let wasAccepted = false;
      let timer = startTimer(COMMAND_TIMEOUT_MS);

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

  function handleFrame(frame: InboundFrame): void {
    // Replies to calls that have timed out are ignored, as are frames that name no call.
    const call = 'callId' in frame ? calls.get(frame.callId) : undefined;
    if (!call) return;
    if (frame.type === 'acknowledgement') call.acceptCall();
    if (frame.type === 'reply') call.completeCall(frame.result);
    if (frame.type === 'error') call.failCall(createRefusalError(call.method, frame.errorText));
  }

  function abortCalls(): void {
    calls.forEach(({ method, failCall }) => {
      failCall(new RobotError('disconnected', `Connection closed, method=${method}`));
    });
  }

  return { addCall, handleFrame, abortCalls, isEmpty: () => calls.size === 0 };
}

function createRefusalError(method: string, errorText: string | undefined): RobotError {
  const code = SETUP_WIZARD_PATTERN.test(errorText ?? '') ? 'setupWizardUnfinished' : 'refused';
  return new RobotError(code, `Error reply for method=${method}`, { refusalText: errorText });
}
