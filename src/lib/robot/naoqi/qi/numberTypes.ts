const LITTLE_ENDIAN = true;

export interface NumberType {
  kind: 'number';
  byteCount: number;
  canEncode: (value: number) => boolean;
  readNumber: (view: DataView, offset: number) => number;
  writeNumber: (view: DataView, value: number) => void;
}

function createRangeCheck(format: string, byteCount: number): NumberType['canEncode'] {
  if (format.startsWith('Float')) return Number.isFinite;
  const valueCount = 2 ** (8 * byteCount);
  const minValue = format.includes('Uint') ? 0 : -valueCount / 2;
  return (value) => Number.isInteger(value) && value >= minValue && value < minValue + valueCount;
}

function defineNumberType(
  format: `${'Int' | 'Uint'}${8 | 16 | 32}` | `Float${32 | 64}`,
  byteCount: number,
): NumberType {
  return {
    kind: 'number',
    byteCount,
    canEncode: createRangeCheck(format, byteCount),
    readNumber: (view, offset) => view[`get${format}`](offset, LITTLE_ENDIAN),
    writeNumber: (view, value) => view[`set${format}`](0, value, LITTLE_ENDIAN),
  };
}

/** A value above 2^53 is rounded. */
function defineLongType(format: 'BigInt64' | 'BigUint64'): NumberType {
  return {
    kind: 'number',
    byteCount: 8,
    canEncode: createRangeCheck(format, 8),
    readNumber: (view, offset) => Number(view[`get${format}`](offset, LITTLE_ENDIAN)),
    writeNumber: (view, value) => view[`set${format}`](0, BigInt(value), LITTLE_ENDIAN),
  };
}

/** By signature code. */
export const NUMBER_TYPES = {
  c: defineNumberType('Int8', 1),
  C: defineNumberType('Uint8', 1),
  w: defineNumberType('Int16', 2),
  W: defineNumberType('Uint16', 2),
  i: defineNumberType('Int32', 4),
  I: defineNumberType('Uint32', 4),
  l: defineLongType('BigInt64'),
  L: defineLongType('BigUint64'),
  f: defineNumberType('Float32', 4),
  d: defineNumberType('Float64', 8),
};

/** The type of the count that precedes a string, raw bytes, a list or a map. */
export const COUNT_TYPE = NUMBER_TYPES.I;
