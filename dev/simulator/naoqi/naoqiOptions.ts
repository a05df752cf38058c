export interface NaoqiOptions {
  /** The value of `RobotConfig/Body/Type`. Defaults to a Pepper's, 'juliette'. */
  bodyType?: string;
  /** Makes `ALAutonomousLife.setState` fail, as it does until the tablet's setup is finished. */
  isSetupWizardUnfinished?: boolean;
  /** '2.9' lacks ALBehaviorManager. Defaults to '2.5'. */
  naoqiVersion?: '2.5' | '2.9';
  /** Services whose lookup fails, such as 'ALAudioDevice'. */
  absentServices?: string[];
  /** Methods or single overloads, such as 'ALAnimatedSpeech._stopAll' or 'ALMotion.moveTo(fffm)'. */
  absentMethods?: string[];
  /** Methods that accept a call and neither execute nor answer it. A test may add to the list. */
  blockedMethods?: string[];
  /** NAOqi's names. Defaults to English, French and Japanese. */
  installedLanguages?: string[];
  /** Defaults to every animation that the app lists, and one application. */
  installedBehaviors?: string[];
  /** Answers the handshake with HTTP 401. */
  requiresLogin?: boolean;
  /** The time before animated speech starts, in which `stopAll` has no effect. Defaults to 0. */
  speechPreparationMs?: number;
}
