import type { CommandName } from './robot/commandLog';

export const DEFAULT_REFUSAL_TEXT = 'The simulator refused this command.';

/** A server logs a command on arrival and then applies its fault. Only `delay` executes it. */
export type CommandFault =
  | { type: 'delay'; delayMs: number }
  | { type: 'drop' }
  | { type: 'refuse'; refusalText?: string }
  | { type: 'malformed' };

export type FaultTarget = CommandName | 'all';

export interface CommandFaults {
  setFault: (target: FaultTarget, fault: CommandFault) => void;
  clearFault: (target: FaultTarget) => void;
  /** A command's own fault takes precedence over the one for 'all'. */
  getFault: (target: FaultTarget) => CommandFault | undefined;
}

export function createCommandFaults(): CommandFaults {
  const faults = new Map<FaultTarget, CommandFault>();
  return {
    setFault(target, fault) {
      faults.set(target, fault);
    },
    clearFault(target) {
      faults.delete(target);
    },
    getFault: (target) => faults.get(target) ?? faults.get('all'),
  };
}
