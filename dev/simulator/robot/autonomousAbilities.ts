import { clamp, toDegrees } from '@/lib/math';

import type { Base } from './base';
import type { Joints } from './joints';
import type { RobotStatus } from './status';

const TRACKING_INTERVAL_MS = 500;
const TRACKING_TURN_RAD_PER_SEC = 0.2;
const VISITOR_BEARING_RAD = 0.6;
/** The base turns until the head needs no more than this. */
const MAX_HEAD_YAW_DEG = 20;

export const ABILITY_NAMES = [
  'AutonomousBlinking',
  'BackgroundMovement',
  'BasicAwareness',
  'ListeningMovement',
  'SpeakingMovement',
] as const;

type AbilityName = (typeof ABILITY_NAMES)[number];

/** What Autonomous Life does unasked. BasicAwareness turns the idle head and base to a visitor. */
export interface AutonomousAbilities {
  isEnabled: (abilityName: AbilityName) => boolean;
  setEnabled: (abilityName: AbilityName, enabled: boolean) => void;
  /** Enables every ability, as Life does when its state or its activity changes. */
  resetAbilities: () => void;
  handleStatusChange: (status: RobotStatus) => void;
  stopTracking: () => void;
}

export function createAutonomousAbilities(
  base: Base,
  joints: Joints,
  initialStatus: RobotStatus,
): AutonomousAbilities {
  const disabledNames = new Set<AbilityName>();
  let status = initialStatus;
  let trackingInterval: ReturnType<typeof setInterval> | undefined;

  function trackVisitor(): void {
    if (!status.awake || !status.autonomousLife || disabledNames.has('BasicAwareness')) return;
    const offsetDeg = toDegrees(VISITOR_BEARING_RAD - base.getPosition().headingRad);
    const headYawDeg = clamp(offsetDeg, -MAX_HEAD_YAW_DEG, MAX_HEAD_YAW_DEG);
    if (!joints.isMoving(['HeadYaw']))
      joints.startMove({ HeadYaw: headYawDeg }, TRACKING_INTERVAL_MS);
    if (headYawDeg !== offsetDeg && !base.isMoving()) {
      const turn = Math.sign(offsetDeg) * TRACKING_TURN_RAD_PER_SEC;
      base.startMove({ linear: 0, turn }, TRACKING_INTERVAL_MS);
    }
  }

  function stopTracking(): void {
    clearInterval(trackingInterval);
    trackingInterval = undefined;
  }

  function handleStatusChange(nextStatus: RobotStatus): void {
    const hasLifeStateChanged =
      nextStatus.autonomousLife !== status.autonomousLife ||
      nextStatus.isInSafeguard !== status.isInSafeguard;
    if (hasLifeStateChanged) disabledNames.clear();
    status = nextStatus;
    if (status.hasVisitor) trackingInterval ??= setInterval(trackVisitor, TRACKING_INTERVAL_MS);
    else stopTracking();
  }

  handleStatusChange(initialStatus);
  return {
    isEnabled: (abilityName) => !disabledNames.has(abilityName),
    setEnabled(abilityName, enabled) {
      if (enabled) disabledNames.delete(abilityName);
      else disabledNames.add(abilityName);
    },
    resetAbilities: () => disabledNames.clear(),
    handleStatusChange,
    stopTracking,
  };
}
