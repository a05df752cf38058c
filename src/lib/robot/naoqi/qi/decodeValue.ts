import { COUNT_TYPE, type NumberType } from './numberTypes';
import { createFormatError, MAX_NESTING_DEPTH, parseSignature, type QiType } from './signature';

/** Bounds the time for one message, because a void value occupies no bytes. */
const MAX_VALUE_COUNT = 100_000;
/** A multiple of 3, so that only the last chunk is padded, and below the argument count limit. */
const BASE64_CHUNK_BYTE_COUNT = 6144;

const textDecoder = new TextDecoder();

/**
 * Decodes one value from the start of `bytes`, and ignores the remainder. As on the JSON gateway, a
 * tuple becomes an array, a map a record, void null, and raw bytes base64 text. Throws a
 * `RobotError` on invalid data.
 */
export function decodeValue(signature: string, bytes: Uint8Array): unknown {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  let valueCount = 0;

  /** Returns the offset of the skipped bytes. */
  function skipBytes(byteCount: number): number {
    if (byteCount > bytes.length - offset) {
      throw createFormatError(`byteCount=${byteCount} at offset=${offset} exceeds the payload`);
    }
    offset += byteCount;
    return offset - byteCount;
  }

  function readNumber(type: NumberType): number {
    return type.readNumber(view, skipBytes(type.byteCount));
  }

  function readBytes(): Uint8Array {
    const startOffset = skipBytes(readNumber(COUNT_TYPE));
    return bytes.subarray(startOffset, offset);
  }

  function readElements<Element>(readElement: () => Element): Element[] {
    const elementCount = readNumber(COUNT_TYPE);
    const elements: Element[] = [];
    while (elements.length < elementCount) elements.push(readElement());
    return elements;
  }

  function readKey(type: QiType, depth: number): string {
    const key = readValue(type, depth);
    if (typeof key === 'object') throw createFormatError(`composite map key at offset=${offset}`);
    return String(key);
  }

  function readValue(type: QiType, depth: number): unknown {
    if (depth > MAX_NESTING_DEPTH) throw createFormatError(`value depth=${depth}`);
    if (++valueCount > MAX_VALUE_COUNT) throw createFormatError(`valueCount=${valueCount}`);
    switch (type.kind) {
      case 'void':
        return null;
      case 'boolean':
        return bytes[skipBytes(1)] !== 0;
      case 'number':
        return readNumber(type);
      case 'string':
        return textDecoder.decode(readBytes());
      case 'raw':
        return encodeBase64(readBytes());
      case 'list':
        return readElements(() => readValue(type.elementType, depth + 1));
      case 'map':
        return Object.fromEntries(
          readElements(() => [
            readKey(type.keyType, depth + 1),
            readValue(type.valueType, depth + 1),
          ]),
        );
      case 'tuple':
        return type.memberTypes.map((memberType) => readValue(memberType, depth + 1));
      case 'dynamic':
        return readValue(parseSignature(textDecoder.decode(readBytes()) || 'v'), depth + 1);
    }
  }

  return readValue(parseSignature(signature), 0);
}

function encodeBase64(bytes: Uint8Array): string {
  const textChunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + BASE64_CHUNK_BYTE_COUNT);
    // On Hermes, spread arguments and base64-js each take over ten times as long for a frame.
    textChunks.push(btoa(Reflect.apply(String.fromCharCode, undefined, chunk)));
  }
  return textChunks.join('');
}
