export interface RobotStatus {
  awake: boolean;
  autonomousLife: boolean;
  volume: number;
  /** Undefined for a robot that reports no battery. */
  batteryPercent: number | undefined;
  hasObstacle: boolean;
  isChargingFlapOpen: boolean;
}

export const DEFAULT_STATUS: RobotStatus = {
  awake: true,
  autonomousLife: true,
  volume: 50,
  batteryPercent: 80,
  hasObstacle: false,
  isChargingFlapOpen: false,
};

export type BlockReason = 'asleep' | 'chargingFlapOpen' | 'obstacle';

/** Returns why the wheels cannot move, or undefined if they can. */
export function getBlockReason(status: RobotStatus): BlockReason | undefined {
  if (!status.awake) return 'asleep';
  if (status.isChargingFlapOpen) return 'chargingFlapOpen';
  if (status.hasObstacle) return 'obstacle';
  return undefined;
}
