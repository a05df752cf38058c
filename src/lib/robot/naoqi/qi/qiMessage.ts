import { decodeValue } from './decodeValue';
import { concatBytes, encodeValue } from './encodeValue';
import { createFormatError } from './signature';

export const MESSAGE_TYPES = { call: 1, reply: 2, error: 3, cancel: 7, canceled: 8 };

/** The payload is a dynamic value, whatever the method's signature. */
export const DYNAMIC_PAYLOAD_FLAG = 1;

/** The bytes `42 de ad 42` as a little-endian number. */
const MAGIC = 0x42adde42;
const VERSION = 0;
const HEADER_SIGNATURE = '(IIIWCC(III))';
const HEADER_BYTE_COUNT = 28;
/** Twice the largest reply, a 640×480 frame. */
const MAX_PAYLOAD_BYTE_COUNT = 2_000_000;

export type QiAddress = readonly [serviceId: number, objectId: number, actionId: number];

export interface QiMessage {
  id: number;
  type: number;
  flags: number;
  address: QiAddress;
  payload: Uint8Array;
}

type Header = [
  magic: number,
  id: number,
  payloadByteCount: number,
  version: number,
  type: number,
  flags: number,
  address: QiAddress,
];

export function encodeMessage({ id, type, flags, address, payload }: QiMessage): Uint8Array {
  const header: Header = [MAGIC, id, payload.length, VERSION, type, flags, address];
  return concatBytes([encodeValue(HEADER_SIGNATURE, header), payload]);
}

/**
 * Returns a function that takes the next chunk of a stream and returns the messages that it
 * completes. Each byte is copied once. It throws on an invalid header, which ends the stream.
 */
export function createMessageReader(): (chunk: Uint8Array) => QiMessage[] {
  const headerBytes = new Uint8Array(HEADER_BYTE_COUNT);
  let partialMessage: QiMessage | undefined;
  let filledByteCount = 0;

  return function readMessages(chunk) {
    const messages: QiMessage[] = [];
    let offset = 0;

    function fillBuffer(buffer: Uint8Array): boolean {
      const bytes = chunk.subarray(offset, offset + buffer.length - filledByteCount);
      buffer.set(bytes, filledByteCount);
      offset += bytes.length;
      filledByteCount += bytes.length;
      return filledByteCount === buffer.length;
    }

    while (fillBuffer(partialMessage?.payload ?? headerBytes)) {
      if (partialMessage) messages.push(partialMessage);
      partialMessage = partialMessage ? undefined : allocateMessage(headerBytes);
      filledByteCount = 0;
    }
    return messages;
  };
}

function allocateMessage(headerBytes: Uint8Array): QiMessage {
  const header = decodeValue(HEADER_SIGNATURE, headerBytes) as Header;
  const [magic, id, payloadByteCount, , type, flags, address] = header;
  if (magic !== MAGIC) throw createFormatError(`magic=${magic.toString(16)}`);
  if (payloadByteCount > MAX_PAYLOAD_BYTE_COUNT) {
    throw createFormatError(`payloadByteCount=${payloadByteCount}`);
  }
  return { id, type, flags, address, payload: new Uint8Array(payloadByteCount) };
}
