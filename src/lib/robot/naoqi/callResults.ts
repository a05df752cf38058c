import { hasErrorCode, RobotError } from '../robotError';
import type { NaoqiCall } from './naoqiConnection';

/** Resolves with undefined if the robot lacks the value. A link failure still rejects. */
export async function readOptionalResult<Result>(
  result: Promise<Result> | undefined,
): Promise<Result | undefined> {
  try {
    return await result;
  } catch (error) {
    if (hasErrorCode(error, 'timeout') || hasErrorCode(error, 'disconnected')) throw error;
    return ignoreRobotError(error);
  }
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
  const acceptance = Promise.all(calls.map((call) => call.acceptance)).then(() => undefined);
  // `outcome` carries the same error.
  acceptance.catch(ignoreRobotError);
  const outcome = Promise.all(calls.map((call) => call.outcome)).then(
    (outcomes) => outcomes.find(({ error }) => error) ?? { wasAccepted: true },
  );
  return { acceptance, outcome };
}
