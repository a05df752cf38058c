import { createEmitter } from '@/lib/emitter';
import { getMonotonicTimeMs } from '@/lib/timers';

import { ignoreRobotError } from './callResults';
import { RobotError } from '../../robotError';
import type { CallOutcome, NaoqiCall } from '../naoqiConnection';

const STOP_REPEAT_DELAY_MS = 100;
export const STOP_TIMEOUT_MS = 3000;

export type ReportError = (error: RobotError) => void;

type SendStopRequest = () => NaoqiCall;
type StopOperation = Promise<Pick<CallOutcome, 'error'>>;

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
  /** Counts `operation` as a stop request until it settles. */
  trackStopOperation: (operation: StopOperation) => void;
  /**
   * Sends the stop request before returning, and repeats it for at most `STOP_TIMEOUT_MS` while a
   * stopped call outlasts it. Resolves when the first request is accepted. `calls` are those that
   * `sendRequest` ends, by default all.
   */
  stopCalls: (sendRequest?: SendStopRequest, calls?: NaoqiCall[]) => Promise<void>;
  /**
   * Resolves when `isStopping` is false. Rejects after `STOP_TIMEOUT_MS`, or when a stop times out
   * sooner, because a stalled link would deliver the next call late.
   */
  waitForStop: () => Promise<void>;
  /** Stops the pending calls unless that is under way, and then waits like `waitForStop`. */
  drainCalls: () => Promise<void>;
  getPendingCount: () => number;
  /** True while a stopped call or a stop request is pending. */
  isStopping: () => boolean;
}

/** A failure before acceptance reaches the caller as a rejection instead. */
export function reportLateFailure(
  { error, wasAccepted }: CallOutcome,
  reportError: ReportError,
): void {
  if (error && wasAccepted) reportError(error);
}

export function createCallGroup(
  sendStopRequest: SendStopRequest,
  reportError: ReportError,
): CallGroup {
  const runningCalls = new Set<NaoqiCall>();
  const stoppedCalls = new Set<NaoqiCall>();
  const stopEndEmitter = createEmitter<RobotError | undefined>();
  let stopOperationCount = 0;
  let latestRequest: NaoqiCall | undefined;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;

  function isStopping(): boolean {
    return stoppedCalls.size > 0 || stopOperationCount > 0;
  }

  function clearRepeatTimer(): void {
    clearTimeout(repeatTimer);
    repeatTimer = undefined;
  }

  function notifyWaitingCalls(error: RobotError | undefined): void {
    if (error?.code === 'timeout') stopEndEmitter.emit(error);
    else if (!isStopping()) stopEndEmitter.emit(undefined);
  }

  function trackStopOperation(operation: StopOperation): void {
    stopOperationCount += 1;
    void operation.then(({ error }) => {
      stopOperationCount -= 1;
      notifyWaitingCalls(error);
    });
  }

  function stopPendingCalls(sendRequest = sendStopRequest, calls = [...runningCalls]): NaoqiCall {
    for (const call of calls) {
      if (runningCalls.delete(call)) stoppedCalls.add(call);
    }
    const deadlineMs = getMonotonicTimeMs() + STOP_TIMEOUT_MS;

    function sendRepeatingRequest(): NaoqiCall {
      clearRepeatTimer();
      const request = sendRequest();
      latestRequest = request;
      trackStopOperation(request.outcome);
      request.acceptance.then(() => {
        if (
          request === latestRequest &&
          stoppedCalls.size > 0 &&
          getMonotonicTimeMs() < deadlineMs
        ) {
          repeatTimer = setTimeout(sendRepeatingRequest, STOP_REPEAT_DELAY_MS);
        }
      }, ignoreRobotError);
      return request;
    }

    const firstRequest = sendRepeatingRequest();
    void firstRequest.outcome.then((outcome) => reportLateFailure(outcome, reportError));
    return firstRequest;
  }

  async function trackCall(call: NaoqiCall): Promise<unknown> {
    runningCalls.add(call);
    const outcome = await call.outcome;
    runningCalls.delete(call);
    if (stoppedCalls.delete(call)) {
      if (stoppedCalls.size === 0) clearRepeatTimer();
      notifyWaitingCalls(outcome.error);
      return undefined;
    }

    // A call that timed out may be running, or may still arrive over a stalled link.
    if (outcome.error?.code === 'timeout') stopPendingCalls();
    reportLateFailure(outcome, reportError);
    return outcome.result;
  }

  function waitForStop(): Promise<void> {
    if (!isStopping()) return Promise.resolve();
    const haveRepeatsEnded = stopOperationCount === 0 && repeatTimer === undefined;
    if (haveRepeatsEnded) stopPendingCalls();
    return new Promise((resolve, reject) => {
      const unsubscribe = stopEndEmitter.subscribe((error) => {
        unsubscribe();
        clearTimeout(timer);
        if (error) reject(error);
        else resolve();
      });
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new RobotError('timeout', `Call not stopped within timeoutMs=${STOP_TIMEOUT_MS}`));
      }, STOP_TIMEOUT_MS);
    });
  }

  function drainCalls(): Promise<void> {
    if (runningCalls.size > 0) stopPendingCalls();
    return waitForStop();
  }

  return {
    trackCall,
    trackStopOperation,
    stopCalls: (sendRequest, calls) => stopPendingCalls(sendRequest, calls).acceptance,
    waitForStop,
    drainCalls,
    getPendingCount: () => runningCalls.size + stoppedCalls.size,
    isStopping,
  };
}
