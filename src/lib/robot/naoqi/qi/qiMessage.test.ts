import fc from 'fast-check';

import { concatBytes } from './encodeValue';
import { createMessageReader, encodeMessage } from './qiMessage';
import { LIBQI_MESSAGES } from '../../../../../test/naoqi/libqiMessages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const FORMAT_ERROR = expect.objectContaining({ code: 'invalidReply' });

const messageList = fc.array(fc.constantFrom(...Object.values(LIBQI_MESSAGES)), { minLength: 1 });

function readChunks(chunks: Uint8Array[]) {
  const readMessages = createMessageReader();
  return chunks.flatMap((chunk) => readMessages(chunk)).map(encodeMessage);
}

test('returns the same messages however the stream is split and joined', () => {
  const property = fc.property(messageList, fc.array(fc.nat()), (messages, indexes) => {
    const stream = concatBytes(messages);
    const offsets = [0, ...indexes.map((index) => index % stream.length)];
    offsets.sort((first, second) => first - second);
    const chunks = offsets.map((offset, index) => stream.subarray(offset, offsets[index + 1]));

    expect(readChunks(chunks)).toEqual(messages);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('reads a stream that arrives one byte at a time', () => {
  const messages = Object.values(LIBQI_MESSAGES);
  const chunks = [...concatBytes(messages)].map((byte) => Uint8Array.of(byte));

  expect(readChunks(chunks)).toEqual(messages);
});

test('withholds a truncated last message', () => {
  const property = fc.property(messageList, fc.nat(), ([lastMessage, ...messages], index) => {
    const stream = concatBytes([...messages, lastMessage.subarray(0, index % lastMessage.length)]);

    expect(readChunks([stream])).toEqual(messages);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses any corruption of the magic bytes', () => {
  const property = fc.property(fc.nat(3), fc.integer({ min: 1, max: 255 }), (index, mask) => {
    const bytes = LIBQI_MESSAGES.getDataReply.slice();
    bytes[index] ^= mask;

    expect(() => readChunks([bytes])).toThrow(FORMAT_ERROR);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses an oversized message from its header alone', () => {
  const header = Buffer.from(LIBQI_MESSAGES.killTasksReply);
  header.writeUInt32LE(2_000_001, 8);

  expect(() => readChunks([header])).toThrow(FORMAT_ERROR);
});
