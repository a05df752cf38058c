import { z } from 'zod';

import type { FaultTarget } from '../commandFaults';
import { COMMAND_NAMES } from '../robot/commandLog';
import type { Simulator } from '../startSimulator';

const FAULT_TARGETS: FaultTarget[] = ['all', ...COMMAND_NAMES];
const MAX_DELAY_MS = 60_000;

/** The fields of the status page's form. */
export const controlsSchema = z.object({
  faultType: z.enum(['none', 'delay', 'drop', 'refuse', 'malformed']),
  faultTarget: z.enum(FAULT_TARGETS),
  delayMs: z.int().min(0).max(MAX_DELAY_MS),
  linkCut: z.enum(['none', 'both', 'downlink']),
  hasBattery: z.boolean(),
  batteryPercent: z.int().min(0).max(100),
  hasObstacle: z.boolean(),
  isChargingFlapOpen: z.boolean(),
  hasVisitor: z.boolean(),
  isHipHot: z.boolean(),
  isInSafeguard: z.boolean(),
  isWakeUpForbidden: z.boolean(),
});

export type Controls = z.infer<typeof controlsSchema>;

export function createInitialControls({ robot }: Simulator): Controls {
  const { batteryPercent, hotDevices, ...status } = robot.getStatus();
  return controlsSchema.parse({
    ...status,
    faultType: 'none',
    faultTarget: 'all',
    delayMs: 1000,
    linkCut: 'none',
    hasBattery: batteryPercent !== undefined,
    batteryPercent: batteryPercent ?? 100,
    isHipHot: hotDevices.includes('HipPitch'),
  });
}

export function applyControls({ faults, robot }: Simulator, controls: Controls): void {
  const { faultType, faultTarget, delayMs, linkCut, hasBattery, isHipHot, ...status } = controls;
  FAULT_TARGETS.forEach(faults.clearFault);
  if (faultType === 'delay') faults.setFault(faultTarget, { type: faultType, delayMs });
  else if (faultType !== 'none') faults.setFault(faultTarget, { type: faultType });

  if (linkCut === 'none') faults.restoreLink();
  else faults.cutLink(linkCut);

  robot.updateStatus({
    ...status,
    batteryPercent: hasBattery ? status.batteryPercent : undefined,
    hotDevices: isHipHot ? ['HipPitch'] : [],
  });
}
