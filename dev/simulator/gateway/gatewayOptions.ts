export interface GatewayOptions {
  /** The value of `RobotConfig/Body/Type`. Defaults to a Pepper's, 'juliette'. */
  bodyType?: string;
  /** Makes `ALAutonomousLife.setState` fail, as it does until the tablet's setup is finished. */
  isSetupWizardUnfinished?: boolean;
  /** Answers the handshake with HTTP 401. */
  requiresLogin?: boolean;
  /** The time before animated speech starts, in which `stopAll` has no effect. Defaults to 0. */
  speechPreparationMs?: number;
}
