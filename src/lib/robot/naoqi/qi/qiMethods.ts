import { z } from 'zod';

import { encodeValue } from './encodeValue';

export interface QiMethod {
  name: string;
  actionId: number;
  parameterSignature: string;
  /** May cover only the first members of a tuple, where the others vary by NAOqi version. */
  returnSignature: string;
}

export const AUTHENTICATE_METHOD: QiMethod = {
  name: 'authenticate',
  actionId: 8,
  parameterSignature: '({sm})',
  returnSignature: '{sm}',
};

/** Returns the service's name and id. */
export const SERVICE_LOOKUP_METHOD: QiMethod = {
  name: 'service',
  actionId: 100,
  parameterSignature: '(s)',
  returnSignature: '(sI)',
};

export const META_OBJECT_METHOD: QiMethod = {
  name: 'metaObject',
  actionId: 2,
  parameterSignature: '(I)',
  returnSignature: '{I(Issss[(ss)]s)}',
};

/** Every service answers this at once, and it has no effect. */
export const DELIVERY_PROBE_METHOD: QiMethod = {
  name: 'isStatsEnabled',
  actionId: 80,
  parameterSignature: '()',
  returnSignature: 'b',
};

/** Parses the result of `META_OBJECT_METHOD` into one entry per overload. */
export const metaObjectSchema = z
  .record(z.string(), z.tuple([z.int(), z.string(), z.string(), z.string()]).rest(z.unknown()))
  .transform((methodsByActionId): QiMethod[] =>
    Object.values(methodsByActionId).map(
      ([actionId, returnSignature, name, parameterSignature]) => ({
        name,
        actionId,
        parameterSignature,
        returnSignature,
      }),
    ),
  );

/** Returns the overload of `name` that accepts `args` with the fewest dynamic parameters. */
export function findOverload(
  methods: QiMethod[],
  name: string,
  args: unknown[],
): QiMethod | undefined {
  return methods
    .filter((method) => method.name === name && acceptsArguments(method, args))
    .sort((first, second) => countDynamicTypes(first) - countDynamicTypes(second))[0];
}

/**
 * Like `findOverload`, but only lists and records may be dynamic. `moveTo(fffm)` can carry a time,
 * which it would read as a configuration without speed limits.
 */
export function hasTypedOverload(methods: QiMethod[], name: string, args: unknown[]): boolean {
  const method = findOverload(methods, name, args);
  const compositeCount = args.filter((arg) => typeof arg === 'object').length;
  return method !== undefined && countDynamicTypes(method) <= compositeCount;
}

function acceptsArguments(method: QiMethod, args: unknown[]): boolean {
  try {
    encodeValue(method.parameterSignature, args);
    return true;
  } catch {
    return false;
  }
}

function countDynamicTypes(method: QiMethod): number {
  return method.parameterSignature.split('m').length - 1;
}
