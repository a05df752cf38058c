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

/** In qi notation, such as `(fffm)` and `b`. */
export interface MethodSignature {
  parameterSignature: string;
  returnSignature: string;
}

export interface Overload extends MethodSignature {
  /** Returns undefined if `args` does not match this overload. */
  matchArguments: (args: unknown[]) => Invocation | undefined;
}

export interface NaoqiMethod {
  /** Throws if `args` matches no overload. */
  (args: unknown[]): Invocation;
  overloads: Overload[];
}

export type ServiceMethods = Partial<Record<string, NaoqiMethod>>;

export const NO_ARGUMENTS = z.tuple([]);

export function defineMethod<Args>(
  parameterSignature: string,
  returnSignature: string,
  argsSchema: z.ZodType<Args>,
  createInvocation: (args: Args) => Invocation,
): NaoqiMethod {
  function matchArguments(args: unknown[]): Invocation | undefined {
    const parsedArgs = argsSchema.safeParse(args);
    return parsedArgs.success ? createInvocation(parsedArgs.data) : undefined;
  }

  return createMethod([{ parameterSignature, returnSignature, matchArguments }]);
}

/** Returns one method with the overloads of all `methods`. */
export function combineOverloads(...methods: NaoqiMethod[]): NaoqiMethod {
  return createMethod(methods.flatMap(({ overloads }) => overloads));
}

export function createMethod(overloads: Overload[]): NaoqiMethod {
  function createInvocation(args: unknown[]): Invocation {
    for (const { matchArguments } of overloads) {
      const invocation = matchArguments(args);
      if (invocation) return invocation;
    }
    throw new Error(`No overload accepts args=${JSON.stringify(args)}`);
  }

  return Object.assign(createInvocation, { overloads });
}
