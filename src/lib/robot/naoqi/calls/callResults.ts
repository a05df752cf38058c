import { hasErrorCode, isLinkFailure, RobotError } from '../../robotError';
import type { CallOutcome, NaoqiCall } from '../naoqiConnection';

const SUCCESS: CallOutcome = { wasAccepted: true };

/** Resolves with undefined if the robot lacks the value. A link failure still rejects. */
export async function readOptionalResult<Result>(
  result: Promise<Result> | undefined,
): Promise<Result | undefined> {
  try {
    return await result;
  } catch (error) {
    if (isLinkFailure(error)) throw error;
    return ignoreRobotError(error);
  }
}

/**
 * Returns a function like `readOptionalResult` that repeats its latest result after a timeout, so
 * that one busy service does not fail a whole state. A required call beside it detects a lost link.
 */
export function createOptionalReader<Result>(
  readResult: () => Promise<Result> | undefined,
): () => Promise<Result | undefined> {
  let latestResult: Result | undefined;
  return async () => {
    try {
      latestResult = await readOptionalResult(readResult());
    } catch (error) {
      if (!hasErrorCode(error, 'timeout')) throw error;
    }
    return latestResult;
  };
}

/** The rejection handler of a call that the operator did not request. Rethrows other errors. */
export function ignoreRobotError(error: unknown): undefined {
  if (!(error instanceof RobotError)) throw error;
}

/** Returns a function that shares one result of `readResult`, and reads again after a failure. */
export function cacheResult<Result>(readResult: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => {
    result ??= readResult().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}

/** Returns one call that settles with the last of `calls`, and has the first failure among them. */
export function combineCalls(calls: NaoqiCall[]): NaoqiCall {
  return createCall(
    Promise.all(calls.map((call) => call.acceptance)).then(() => undefined),
    Promise.all(calls.map((call) => call.outcome)).then(
      (outcomes) => outcomes.find(({ error }) => error) ?? SUCCESS,
    ),
  );
}

/** Returns `call` with an expected failure turned into a success without a result. */
export function ignoreCallFailure(
  call: NaoqiCall,
  isExpected: (error: RobotError) => boolean,
): NaoqiCall {
  return createCall(
    call.acceptance.catch((error: RobotError) => {
      if (!isExpected(error)) throw error;
    }),
    call.outcome.then((outcome) =>
      outcome.error && isExpected(outcome.error) ? SUCCESS : outcome,
    ),
  );
}

/** Returns `call` with an outcome that does not wait for its completion. */
export function settleOnAcceptance({ acceptance, outcome }: NaoqiCall): NaoqiCall {
  return { acceptance, outcome: acceptance.then(() => SUCCESS).catch(() => outcome) };
}

function createCall(acceptance: Promise<void>, outcome: Promise<CallOutcome>): NaoqiCall {
  // `outcome` carries the same error, so a caller that reads only `outcome` has handled it.
  acceptance.catch(ignoreRobotError);
  return { acceptance, outcome };
}
