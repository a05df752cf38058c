import { createEmitter } from '@/lib/emitter';

import { RobotError } from '../robotError';
import type { CallOutcome, NaoqiCall } from './naoqiConnection';

const STOP_REPEAT_INTERVAL_MS = 100;
export const STOP_TIMEOUT_MS = 3000;

export type ReportError = (error: RobotError) => void;

/**
 * Long calls that one stop request ends, such as `say` and `stopAll`. NAOqi runs calls on a thread
 * pool, so a stop request can overtake the call before it, and a call can overtake the stop request
 * before it. The group therefore repeats the request, and tells its owner when a new call is safe.
 */
export interface CallGroup {
  /**
   * Resolves when `call` settles: with its result, or with undefined if it failed or was stopped.
   * Reports a failure after acceptance, unless the call was stopped.
   */
  trackCall: (call: NaoqiCall) => Promise<unknown>;
  /**
   * Sends the stop request before returning, and repeats it for at most `STOP_TIMEOUT_MS` while a
   * stopped call is pending. Resolves when the first request is accepted.
   */
  stopCalls: () => Promise<void>;
  /**
   * Stops the pending calls unless that is under way, and resolves when `isStopping` is false.
   * Rejects after `STOP_TIMEOUT_MS`.
   */
  drainCalls: () => Promise<void>;
  getPendingCount: () => number;
  /** True while a stopped call or a stop request is pending. */
  isStopping: () => boolean;
}

export function createCallGroup(startStop: () => NaoqiCall, reportError: ReportError): CallGroup {
  const runningCalls = new Set<NaoqiCall>();
  const stoppedCalls = new Set<NaoqiCall>();
  const stopRequests = new Set<NaoqiCall>();
  const stopEndEmitter = createEmitter();
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;

  function isStopping(): boolean {
    return stoppedCalls.size > 0 || stopRequests.size > 0;
  }

  function reportLateFailure({ error, wasAccepted }: CallOutcome): void {
    if (error && wasAccepted) reportError(error);
  }

  function clearRepeatTimer(): void {
    clearTimeout(repeatTimer);
    repeatTimer = undefined;
  }

  function removeCall(call: NaoqiCall): void {
    [runningCalls, stoppedCalls, stopRequests].forEach((calls) => calls.delete(call));
    if (stoppedCalls.size === 0) clearRepeatTimer();
    if (!isStopping()) stopEndEmitter.emit();
  }

  function sendStopRequests(remainingMs: number): NaoqiCall {
    const request = startStop();
    stopRequests.add(request);
    void request.outcome.then(() => removeCall(request));

    clearRepeatTimer();
    const nextRemainingMs = remainingMs - STOP_REPEAT_INTERVAL_MS;
    if (stoppedCalls.size > 0 && nextRemainingMs > 0) {
      repeatTimer = setTimeout(() => sendStopRequests(nextRemainingMs), STOP_REPEAT_INTERVAL_MS);
    }
    return request;
  }

  function startStopping(): NaoqiCall {
    runningCalls.forEach((call) => stoppedCalls.add(call));
    runningCalls.clear();
    const firstRequest = sendStopRequests(STOP_TIMEOUT_MS);
    void firstRequest.outcome.then(reportLateFailure);
    return firstRequest;
  }

  async function trackCall(call: NaoqiCall): Promise<unknown> {
    runningCalls.add(call);
    const outcome = await call.outcome;
    const wasStopped = stoppedCalls.has(call);
    removeCall(call);
    if (wasStopped) return undefined;

    // A call that timed out may be running, or may still arrive over a stalled link.
    if (outcome.error?.code === 'timeout') startStopping();
    reportLateFailure(outcome);
    return outcome.result;
  }

  function waitForStopEnd(): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = stopEndEmitter.subscribe(() => {
        unsubscribe();
        clearTimeout(timer);
        resolve();
      });
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new RobotError('timeout', `Call not stopped within timeoutMs=${STOP_TIMEOUT_MS}`));
      }, STOP_TIMEOUT_MS);
    });
  }

  async function drainCalls(): Promise<void> {
    const hasStopExpired = stoppedCalls.size > 0 && repeatTimer === undefined;
    if (runningCalls.size > 0 || hasStopExpired) startStopping();
    if (isStopping()) await waitForStopEnd();
  }

  return {
    trackCall,
    stopCalls: () => startStopping().acceptance,
    drainCalls,
    getPendingCount: () => runningCalls.size + stoppedCalls.size,
    isStopping,
  };
}
