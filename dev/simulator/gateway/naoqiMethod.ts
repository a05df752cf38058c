import { z } from 'zod';

import type { Command, CommandName } from '../robot/commandLog';

export interface Invocation {
  /** The equivalent Socket.IO command, under which the call is logged and its fault is chosen. */
  command?: Command;
  /** Chooses the fault of a call that is only one step of a command, and is not logged. */
  faultName?: CommandName;
  /** Returns the result, or a promise that settles when the call finishes. */
  execute: () => unknown;
}

/** Throws if `args` does not match the method's signature. */
export type NaoqiMethod = (args: unknown[]) => Invocation;

export type ServiceMethods = Partial<Record<string, NaoqiMethod>>;

export const NO_ARGUMENTS = z.tuple([]);

export function defineMethod<Args>(
  argsSchema: z.ZodType<Args>,
  createInvocation: (args: Args) => Invocation,
): NaoqiMethod {
  return (args) => createInvocation(argsSchema.parse(args));
}
