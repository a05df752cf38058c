import { toDegrees } from '@/lib/math';

import type { CommandRecord } from '../robot/commandLog';
import type { Simulator } from '../startSimulator';

const RECENT_COMMAND_COUNT = 15;

export interface Snapshot {
  /** Display text by row label. */
  rows: Record<string, string>;
  /** Newest first. */
  commandLines: string[];
}

function formatDegrees(angleDeg: number): string {
  return `${Math.round(angleDeg) % 360}°`;
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

function formatCommand({ command, receivedAtMs }: CommandRecord): string {
  const time = new Date(performance.timeOrigin + receivedAtMs).toLocaleTimeString('en-GB');
  return `${time}  ${command.name} ${JSON.stringify(command.payload, roundNumber) ?? ''}`;
}

export function createSnapshot(simulator: Simulator): Snapshot {
  const { robot } = simulator;
  const { xM, yM, headingRad } = robot.base.getPosition();
  const { linear, turn } = robot.base.getVelocity();
  const { HeadYaw, HeadPitch, HipPitch } = robot.joints.getAngles();
  const { awake, autonomousLife, volume, batteryPercent } = robot.getStatus();
  const utterance = robot.speech.getUtterance();
  return {
    rows: {
      Connections: String(simulator.getConnectionCount()),
      Position: `x ${xM.toFixed(2)} m, y ${yM.toFixed(2)} m`,
      Heading: formatDegrees(toDegrees(headingRad)),
      Velocity: `${linear.toFixed(2)} m/s, ${turn.toFixed(2)} rad/s`,
      Head: `yaw ${formatDegrees(HeadYaw)}, pitch ${formatDegrees(HeadPitch)}`,
      Hip: `pitch ${formatDegrees(HipPitch)}`,
      State: `${awake ? 'awake' : 'asleep'}, autonomous life ${autonomousLife ? 'on' : 'off'}`,
      Tracking: robot.abilities.isEnabled('BasicAwareness') ? 'enabled' : 'suspended',
      Animation: robot.animations.getRunningPaths().join(', ') || 'none',
      Volume: String(volume),
      Battery: batteryPercent === undefined ? 'not reported' : `${batteryPercent} %`,
      Speech: utterance ? `"${utterance.text}"${utterance.animated ? ', animated' : ''}` : 'silent',
    },
    commandLines: simulator
      .getCommandRecords()
      .slice(-RECENT_COMMAND_COUNT)
      .reverse()
      .map(formatCommand),
  };
}
