import { NUMBER_TYPES, type NumberType } from './numberTypes';
import { RobotError } from '../../robotError';

/** The longest signature that the app reads, a metaobject's, has 287 characters. */
const MAX_SIGNATURE_LENGTH = 1024;
export const MAX_NESTING_DEPTH = 32;

/** Names a structure and its fields, and has no effect on the encoding. */
const ANNOTATION_PATTERN = /<[^<>]*>/g;

export type QiType =
  | { kind: 'void' | 'boolean' | 'string' | 'raw' | 'dynamic' }
  | NumberType
  | { kind: 'list'; elementType: QiType }
  | { kind: 'map'; keyType: QiType; valueType: QiType }
  | { kind: 'tuple'; memberTypes: QiType[] };

const SCALAR_TYPES: Record<string, QiType> = {
  ...NUMBER_TYPES,
  v: { kind: 'void' },
  b: { kind: 'boolean' },
  s: { kind: 'string' },
  r: { kind: 'raw' },
  m: { kind: 'dynamic' },
};

export function createFormatError(reason: string): RobotError {
  return new RobotError('invalidReply', `Invalid qi data: ${reason}`);
}

/** Throws unless `signature` is exactly one supported type, such as `(fffm)` or `{s[i]}`. */
export function parseSignature(signature: string): QiType {
  if (signature.length > MAX_SIGNATURE_LENGTH) {
    throw createFormatError(`signature length=${signature.length}`);
  }
  const codes = signature.replace(ANNOTATION_PATTERN, '');
  let index = 0;

  function skipCode(expectedCode: string): void {
    if (codes[index++] !== expectedCode) throw createFormatError(`signature lacks ${expectedCode}`);
  }

  function parseType(depth: number): QiType {
    if (depth > MAX_NESTING_DEPTH) throw createFormatError(`signature depth=${depth}`);
    const code = codes.charAt(index++);
    if (code === '[') {
      const elementType = parseType(depth + 1);
      skipCode(']');
      return { kind: 'list', elementType };
    }
    if (code === '{') {
      const keyType = parseType(depth + 1);
      const valueType = parseType(depth + 1);
      skipCode('}');
      return { kind: 'map', keyType, valueType };
    }
    if (code === '(') {
      const memberTypes: QiType[] = [];
      while (codes[index] !== ')') memberTypes.push(parseType(depth + 1));
      skipCode(')');
      return { kind: 'tuple', memberTypes };
    }
    const scalarType = SCALAR_TYPES[code];
    if (!scalarType) throw createFormatError(`unsupported signature code at index=${index - 1}`);
    return scalarType;
  }

  const type = parseType(0);
  if (index < codes.length) throw createFormatError(`second type in signature at index=${index}`);
  return type;
}
