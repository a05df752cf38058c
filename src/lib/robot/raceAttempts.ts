import { PASSWORD_ERROR_CODES } from './connectionErrorCodes';
import type { RobotConnection } from './robotClient';
import { RobotError, type RobotErrorCode } from './robotError';

/** An earlier code tells the operator more. An unexpected error precedes all of them. */
const ERROR_CODE_PRECEDENCE: RobotErrorCode[] = [
  'unsupportedRobot',
  'setupWizardUnfinished',
  // The link failed on a protocol that was working, which no password would remedy.
  'timeout',
  'disconnected',
  ...PASSWORD_ERROR_CODES,
  'invalidField',
  'invalidReply',
  'refused',
  'unauthorized',
  'unsupportedProtocol',
  'unreachable',
];

function getPrecedence(error: unknown): number {
  return error instanceof RobotError ? ERROR_CODE_PRECEDENCE.indexOf(error.code) : -1;
}

/**
 * Resolves with the first connection and closes any later one. If every attempt fails, rejects with
 * the most informative error.
 */
export function raceAttempts(attempts: Promise<RobotConnection>[]): Promise<RobotConnection> {
  return new Promise((resolve, reject) => {
    const errors: unknown[] = [];
    let isResolved = false;

    function handleConnection(connection: RobotConnection): void {
      if (isResolved) return connection.client.closeConnection();
      isResolved = true;
      resolve(connection);
    }

    function handleFailure(error: unknown): void {
      errors.push(error);
      if (errors.length < attempts.length) return;
      reject(errors.sort((first, second) => getPrecedence(first) - getPrecedence(second))[0]);
    }

    for (const attempt of attempts) attempt.then(handleConnection, handleFailure);
  });
}
