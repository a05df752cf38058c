export interface RobotStatus {
  awake: boolean;
  autonomousLife: boolean;
  volume: number;
  /** Undefined for a robot that reports no battery. */
  batteryPercent: number | undefined;
  hasObstacle: boolean;
  isChargingFlapOpen: boolean;
  /** Someone stands beside the robot, and Autonomous Life tracks them. */
  hasVisitor: boolean;
  /** NAOqi's names, such as 'HipPitch' or 'WheelB'. Only NAOqi reports this and the rest. */
  hotDevices: string[];
  isInSafeguard: boolean;
  isWakeUpForbidden: boolean;
  isDrivingForbidden: boolean;
  /** A gesture of animated speech is running. */
  isGesturing: boolean;
  /** NAOqi's name of the current speech language. */
  languageName: string;
}

const DEFAULT_STATUS: RobotStatus = {
  awake: true,
  autonomousLife: true,
  volume: 50,
  batteryPercent: 80,
  hasObstacle: false,
  isChargingFlapOpen: false,
  hasVisitor: false,
  hotDevices: [],
  isInSafeguard: false,
  isWakeUpForbidden: false,
  isDrivingForbidden: false,
  isGesturing: false,
  languageName: 'English',
};

/** Ignores the properties of `overrides` that are not part of the status. */
export function createStatus(overrides: Partial<RobotStatus>): RobotStatus {
  const entries = Object.entries(overrides).filter(([key]) => key in DEFAULT_STATUS);
  return { ...DEFAULT_STATUS, ...Object.fromEntries(entries) };
}

export type BlockReason = 'asleep' | 'chargingFlapOpen' | 'obstacle';

/** Returns why the wheels cannot move, or undefined if they can. */
export function getBlockReason(status: RobotStatus): BlockReason | undefined {
  if (!status.awake) return 'asleep';
  if (status.isChargingFlapOpen) return 'chargingFlapOpen';
  if (status.hasObstacle) return 'obstacle';
  return undefined;
}
