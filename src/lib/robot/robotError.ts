export type RobotErrorCode =
  | 'timeout'
  | 'refused'
  | 'disconnected'
  | 'invalidReply'
  | 'unreachable'
  | 'unauthorized'
  | 'unsupportedRobot'
  | 'setupWizardUnfinished'
  | 'blockedByObstacle'
  | 'chargingFlapOpen';

/**
 * An expected failure of the robot or its link. `code` selects the sentence that the operator sees.
 *
 * Crash reports include `message`, so it never contains an IP address, speech text or text from
 * the robot. The robot's own explanation goes in `refusalText`.
 */
export class RobotError extends Error {
  readonly code: RobotErrorCode;
  readonly refusalText: string | undefined;

  constructor(code: RobotErrorCode, message: string, refusalText?: string) {
    super(message);
    this.name = 'RobotError';
    this.code = code;
    this.refusalText = refusalText;
  }
}

export function hasErrorCode(error: unknown, code: RobotErrorCode): boolean {
  return error instanceof RobotError && error.code === code;
}
