import { z } from 'zod';

import { createWatchdog } from '@/lib/timers';

import { ignoreRobotError, readOptionalResult } from '../calls/callResults';
import type { NaoqiService } from '../naoqiConnection';
import { readLifeState } from './powerControl';
import { readMemoryValue, writeMemoryText } from '../robotMemory';

/** The abilities with which Autonomous Life moves the head, the body or the base unasked. */
const MOVING_ABILITIES = ['BasicAwareness', 'BackgroundMovement', 'ListeningMovement'];

const RESTORE_DELAY_MS = 30_000;
/** Life enables the abilities again whenever its state or its activity changes. */
const REAPPLY_INTERVAL_MS = 1000;

/**
 * Holds the renewal time and the disabled abilities, so that they can be restored after a lost
 * link or an app restart. A connection takes over a lease that is no longer renewed.
 */
const LEASE_KEY = 'TiltPad/SuspendedAbilities';
const LEASE_TIMEOUT_MS = 5000;

const leaseSchema = z.string().transform((text) => {
  const [renewedAtMs, ...names] = text.split(' ');
  return {
    renewedAtMs: Number(renewedAtMs),
    abilities: MOVING_ABILITIES.filter((ability) => names.includes(ability)),
  };
});

/** Keeps Autonomous Life from moving the robot while the operator does. */
export interface AbilitySuspension {
  /** Disables the abilities until `RESTORE_DELAY_MS` after the last call. */
  suspendAbilities: () => void;
  /** Enables what was disabled, before returning. Sends nothing unless suspended. */
  restoreAbilities: () => void;
  /** Reads the abilities in the background, so that suspending them takes no round trip. */
  refreshAbilities: () => void;
}

export function createAbilitySuspension(
  autonomousLife: NaoqiService,
  memory: NaoqiService,
): AbilitySuspension {
  const restoreTimer = createWatchdog(RESTORE_DELAY_MS, restoreAbilities);
  /** Defined while suspended. */
  let reapplyInterval: ReturnType<typeof setInterval> | undefined;
  /** The abilities that are enabled unless a phone suspends them. */
  let savedAbilities: string[] = [];
  /** Invalidates the readings that overlap the start or the end of a suspension. */
  let generation = 0;

  function setAbilitiesEnabled(abilities: string[], enabled: boolean): void {
    for (const ability of abilities) {
      autonomousLife
        .callMethod('setAutonomousAbilityEnabled', [ability, enabled], z.unknown())
        .catch(ignoreRobotError);
    }
  }

  function renewLease(): void {
    writeMemoryText(memory, LEASE_KEY, [Date.now(), ...savedAbilities].join(' '));
  }

  async function readEnabledAbilities(): Promise<string[]> {
    const enabledFlags = await Promise.all(
      MOVING_ABILITIES.map((ability) =>
        readOptionalResult(
          autonomousLife.callMethod('getAutonomousAbilityEnabled', [ability], z.boolean()),
        ),
      ),
    );
    return MOVING_ABILITIES.filter((_, index) => enabledFlags[index]);
  }

  async function synchronizeAbilities(): Promise<void> {
    const readingGeneration = generation;
    const [lifeState, enabledAbilities, lease = { renewedAtMs: 0, abilities: [] }] =
      await Promise.all([
        readLifeState(autonomousLife),
        readEnabledAbilities(),
        readMemoryValue(memory, LEASE_KEY, leaseSchema),
      ]);
    if (readingGeneration !== generation) return;

    if (lifeState === 'disabled') {
      // Enabling an ability now could move a robot whose Life is off.
      savedAbilities = [];
      if (lease.abilities.length > 0) writeMemoryText(memory, LEASE_KEY, '');
    } else if (reapplyInterval !== undefined) {
      savedAbilities = [...new Set([...savedAbilities, ...lease.abilities, ...enabledAbilities])];
      renewLease();
      setAbilitiesEnabled(enabledAbilities, false);
    } else {
      savedAbilities = [...new Set([...lease.abilities, ...enabledAbilities])];
      const hasLeaseExpired = Math.abs(Date.now() - lease.renewedAtMs) > LEASE_TIMEOUT_MS;
      if (lease.abilities.length > 0 && hasLeaseExpired) suspendAbilities();
    }
  }

  function refreshAbilities(): void {
    synchronizeAbilities().catch(ignoreRobotError);
  }

  function suspendAbilities(): void {
    restoreTimer.restartTimer();
    if (reapplyInterval !== undefined) return;
    reapplyInterval = setInterval(refreshAbilities, REAPPLY_INTERVAL_MS);
    // On a new connection, the reading in progress disables them.
    if (savedAbilities.length === 0) return;
    generation += 1;
    renewLease();
    setAbilitiesEnabled(savedAbilities, false);
  }

  function restoreAbilities(): void {
    generation += 1;
    if (reapplyInterval === undefined) return;
    restoreTimer.stopTimer();
    clearInterval(reapplyInterval);
    reapplyInterval = undefined;
    setAbilitiesEnabled(savedAbilities, true);
    if (savedAbilities.length > 0) writeMemoryText(memory, LEASE_KEY, '');
  }

  return { suspendAbilities, restoreAbilities, refreshAbilities };
}
