import { isBatteryLow, type LinkQuality } from '@/lib/robot/health';
import type { RobotPart, RobotState } from '@/lib/robot/robotClient';
import { getMonotonicTimeMs } from '@/lib/timers';

/** A condition that returns sooner than this continues its episode. */
const EPISODE_GAP_MS = 60_000;
/** The reading rises by a few percent whenever the motors' load drops. */
const RECHARGED_BATTERY_PERCENT = 20;

export type HealthWarning =
  { type: 'slowLink' | 'lowBattery' | 'safeguard' } | { type: 'overheating'; part: RobotPart };

interface HealthListeners {
  /** Returns false if it cannot be shown now. It is then offered again with the next reading. */
  showWarning: (warning: HealthWarning) => boolean;
  dismissWarning: (type: HealthWarning['type']) => void;
}

export interface HealthMonitor {
  handleConnection: (ip: string, robotState: RobotState) => void;
  handleRobotState: (robotState: RobotState) => void;
  handleLinkQuality: (linkQuality: LinkQuality) => void;
}

/** Warns once for each episode of a slow link, a low battery, overheating or the safeguard state. */
export function createHealthMonitor({
  showWarning,
  dismissWarning,
}: HealthListeners): HealthMonitor {
  /** For each condition that the operator was warned of. */
  const lastSeenTimesMs = new Map<HealthWarning['type'] | RobotPart, number>();
  let robotIp: string | undefined;
  let previousLinkQuality: LinkQuality | undefined;

  function reportCondition(warning: HealthWarning): void {
    const key = warning.type === 'overheating' ? warning.part : warning.type;
    const nowMs = getMonotonicTimeMs();
    const isSameEpisode = nowMs - (lastSeenTimesMs.get(key) ?? -Infinity) < EPISODE_GAP_MS;
    if (isSameEpisode || showWarning(warning)) lastSeenTimesMs.set(key, nowMs);
  }

  function handleBatteryLevel(batteryPercent: number): void {
    if (batteryPercent >= RECHARGED_BATTERY_PERCENT) {
      lastSeenTimesMs.delete('lowBattery');
      dismissWarning('lowBattery');
    } else if (isBatteryLow(batteryPercent) && !lastSeenTimesMs.has('lowBattery')) {
      reportCondition({ type: 'lowBattery' });
    }
  }

  function handleRobotState({ batteryPercent, hotParts = [], isInSafeguard }: RobotState): void {
    if (isInSafeguard) reportCondition({ type: 'safeguard' });
    else dismissWarning('safeguard');

    hotParts.forEach((part) => reportCondition({ type: 'overheating', part }));
    if (hotParts.length === 0) dismissWarning('overheating');

    if (batteryPercent !== undefined) handleBatteryLevel(batteryPercent);
  }

  return {
    handleConnection(ip, robotState) {
      if (ip !== robotIp) lastSeenTimesMs.clear();
      robotIp = ip;
      previousLinkQuality = undefined;
      handleRobotState(robotState);
    },
    handleRobotState,
    handleLinkQuality(linkQuality) {
      if (linkQuality !== 'slow') dismissWarning('slowLink');
      // One slow ping is a stall, not a slow link.
      else if (previousLinkQuality === 'slow') reportCondition({ type: 'slowLink' });
      previousLinkQuality = linkQuality;
    },
  };
}
