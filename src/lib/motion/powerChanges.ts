import type { RobotClient, RobotState } from '@/lib/robot/robotClient';

export type PowerChange = 'sleep' | 'wake' | 'enableAutonomousLife' | 'disableAutonomousLife';

/** `wakeBeforeMove` offers to wake a robot that was asked to move. */
export type PowerPrompt = PowerChange | 'wakeBeforeMove';

interface PowerCommand {
  sendCommand: (client: RobotClient) => Promise<void> | undefined;
  isConfirmed: (state: RobotState) => boolean;
}

export const POWER_COMMANDS: Record<PowerChange, PowerCommand> = {
  sleep: { sendCommand: (client) => client.setAwake(false), isConfirmed: (state) => !state.awake },
  wake: { sendCommand: (client) => client.setAwake(true), isConfirmed: (state) => state.awake },
  enableAutonomousLife: {
    sendCommand: (client) => client.setAutonomousLife?.(true),
    isConfirmed: (state) => state.autonomousLife === true,
  },
  disableAutonomousLife: {
    sendCommand: (client) => client.setAutonomousLife?.(false),
    isConfirmed: (state) => state.autonomousLife === false,
  },
};

/** Sleep and Wake always ask. Autonomous Life asks where it makes the robot stand up or slump. */
export function needsConfirmation(
  change: PowerChange,
  client: RobotClient,
  state: RobotState,
): boolean {
  if (change === 'sleep' || change === 'wake') return true;
  const changesMotors = change === 'enableAutonomousLife' ? !state.awake : state.awake;
  return client.isAutonomousLifeCoupledToMotors === true && changesMotors;
}
