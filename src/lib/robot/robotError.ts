import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

import type { ConnectionErrorCode } from './connectionErrorCodes';

export type RobotErrorCode =
  | ConnectionErrorCode
  | 'timeout'
  | 'refused'
  | 'disconnected'
  | 'invalidReply'
  | 'invalidField'
  | 'languageUnavailable'
  | 'animationUnavailable'
  | 'blockedByObstacle'
  | 'chargingFlapOpen'
  | 'driveInterrupted'
  | 'drivingForbidden'
  | 'wakeUpForbidden';

/** The values in the sentence that the operator sees. They are never reported. */
type RobotErrorDetails = {
  /** The robot's own explanation. */
  refusalText?: string;
  event?: string;
  field?: string;
  language?: SpeechLanguage;
};

/**
 * An expected failure of the robot or its link. `code` selects the sentence that the operator sees.
 * `message` never contains an IP address, speech text or text from the robot.
 */
export class RobotError extends Error {
  readonly code: RobotErrorCode;
  readonly details: RobotErrorDetails;

  constructor(code: RobotErrorCode, message: string, details: RobotErrorDetails = {}) {
    super(message);
    this.name = 'RobotError';
    this.code = code;
    this.details = details;
  }
}

/** The robot did not answer, as opposed to answering with a refusal or an invalid value. */
export function isLinkFailure(error: unknown): boolean {
  return hasErrorCode(error, 'timeout') || hasErrorCode(error, 'disconnected');
}

export function hasErrorCode(error: unknown, code: RobotErrorCode): boolean {
  return error instanceof RobotError && error.code === code;
}
