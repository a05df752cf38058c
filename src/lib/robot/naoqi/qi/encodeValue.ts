import { COUNT_TYPE, type NumberType } from './numberTypes';
import { parseSignature, type QiType } from './signature';

const textEncoder = new TextEncoder();

/** Returns the signature with which NAOqi expects `value` inside a dynamic value. */
export function inferSignature(value: unknown): string {
  if (value === undefined || value === null) return 'v';
  if (typeof value === 'boolean') return 'b';
  if (typeof value === 'number') return 'f';
  if (typeof value === 'string') return 's';
  if (ArrayBuffer.isView(value)) return 'r';
  return Array.isArray(value) ? '[m]' : '{sm}';
}

/** Throws a `TypeError` if `value` does not have the type of `signature`. */
export function encodeValue(
  signature: string,
  value: unknown,
  getDynamicSignature = inferSignature,
): Uint8Array {
  const chunks: Uint8Array[] = [];

  function writeNumber(type: NumberType, value: number): void {
    const bytes = new Uint8Array(type.byteCount);
    type.writeNumber(new DataView(bytes.buffer), value);
    chunks.push(bytes);
  }

  function writeBytes({ buffer, byteOffset, byteLength }: ArrayBufferView): void {
    writeNumber(COUNT_TYPE, byteLength);
    chunks.push(new Uint8Array(buffer, byteOffset, byteLength));
  }

  function writeValue(type: QiType, value: unknown): void {
    if (type.kind === 'void') return;
    if (type.kind === 'boolean' && typeof value === 'boolean') {
      chunks.push(Uint8Array.of(Number(value)));
    } else if (type.kind === 'number' && typeof value === 'number' && type.canEncode(value)) {
      writeNumber(type, value);
    } else if (type.kind === 'string' && typeof value === 'string') {
      writeBytes(textEncoder.encode(value));
    } else if (type.kind === 'raw' && ArrayBuffer.isView(value)) {
      writeBytes(value);
    } else if (type.kind === 'list' && Array.isArray(value)) {
      writeNumber(COUNT_TYPE, value.length);
      value.forEach((element) => writeValue(type.elementType, element));
    } else if (type.kind === 'map' && isRecord(value)) {
      writeNumber(COUNT_TYPE, Object.keys(value).length);
      for (const [key, entryValue] of Object.entries(value)) {
        writeValue(type.keyType, type.keyType.kind === 'number' ? Number(key) : key);
        writeValue(type.valueType, entryValue);
      }
    } else if (type.kind === 'tuple' && isTuple(value, type.memberTypes.length)) {
      type.memberTypes.forEach((memberType, index) => writeValue(memberType, value[index]));
    } else if (type.kind === 'dynamic') {
      const dynamicSignature = getDynamicSignature(value);
      writeBytes(textEncoder.encode(dynamicSignature));
      writeValue(parseSignature(dynamicSignature), value);
    } else {
      throw new TypeError(`Cannot encode type=${typeof value} as ${type.kind} in ${signature}`);
    }
  }

  writeValue(parseSignature(signature), value);
  return concatBytes(chunks);
}

export function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function isRecord(value: unknown): value is object {
  return inferSignature(value) === '{sm}';
}

function isTuple(value: unknown, memberCount: number): value is unknown[] {
  return Array.isArray(value) && value.length === memberCount;
}
