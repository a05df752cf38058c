import { STAND_POSTURE } from '@/lib/joints/postures';

import { createPayloadError, imageSchema, jointsSchema, stateSchema } from './payloadSchemas';

const STATE = { autonomousLife: true, volume: 50, awake: true };
const JPEG_BASE64 = '/9j/++//2Q==';
const JPEG_BYTES = Buffer.from(JPEG_BASE64, 'base64');
const IMAGE = { jpeg: JPEG_BASE64, width: 640, height: 480, takenAt: '2026-05-01T09:00:00Z' };

function findInvalidField(schema, payload) {
  return createPayloadError('event', schema.safeParse(payload).error).details.field;
}

describe('state', () => {
  test.each([
    { volume: 49.8 },
    { volume: '50' },
    { awake: 1 },
    { awake: 'True' },
    { autonomousLife: 'on' },
    { autonomousLife: 'solitary' },
    { temperature: 40 },
    { speaking: null },
    { batteryPercent: -1 },
  ])('is the same with %j', (fields) => {
    expect(stateSchema.parse({ ...STATE, ...fields })).toEqual(STATE);
  });

  test.each([0, 'false', 'off', 'disabled'])('reads %j as false', (autonomousLife) => {
    expect(stateSchema.parse({ ...STATE, autonomousLife }).autonomousLife).toBe(false);
  });

  test('reads a null volume and autonomousLife as absent', () => {
    const state = stateSchema.parse({ awake: true, volume: null, autonomousLife: null });

    expect(state).toEqual({ awake: true });
  });

  test('needs only awake', () => {
    expect(stateSchema.parse({ awake: true })).toEqual({ awake: true });
  });

  test.each([
    ['volume', 101],
    ['volume', ''],
    ['awake', 2],
    ['awake', null],
    ['autonomousLife', 'maybe'],
  ])('names %s when it is %j', (field, value) => {
    expect(findInvalidField(stateSchema, { ...STATE, [field]: value })).toBe(field);
  });

  test('names the payload when it is not an object', () => {
    expect(findInvalidField(stateSchema, 'awake')).toBe('payload');
  });
});

describe('joints', () => {
  test.each([
    ['a joint that the app does not control', { angles: { ...STAND_POSTURE, KneePitch: 3 } }],
    ['no angles wrapper', STAND_POSTURE],
  ])('is the same with %s', (_description, payload) => {
    expect(jointsSchema.parse(payload)).toEqual(STAND_POSTURE);
  });

  test('names a missing joint', () => {
    const angles = { ...STAND_POSTURE, HipRoll: null };

    expect(findInvalidField(jointsSchema, { angles })).toBe('HipRoll');
  });
});

describe('image', () => {
  test.each([
    ['base64', JPEG_BASE64],
    ['base64 with line breaks', '/9j/\r\n++//\n2Q==\n'],
    ['unpadded base64url', JPEG_BYTES.toString('base64url')],
    ['a data URI', `data:image/jpeg;base64,${JPEG_BASE64}`],
    ['an ArrayBuffer', Uint8Array.from(JPEG_BYTES).buffer],
    ['a Buffer', JPEG_BYTES],
    ['a Buffer as JSON', JPEG_BYTES.toJSON()],
    ['a list of bytes', [...JPEG_BYTES]],
    ['base64 in bytes', Uint8Array.from(Buffer.from(`${JPEG_BASE64}\n`)).buffer],
  ])('reads a jpeg sent as %s', (_description, jpeg) => {
    expect(imageSchema.parse({ ...IMAGE, jpeg }).uri).toBe(`data:image/jpeg;base64,${JPEG_BASE64}`);
  });

  test.each([
    ['2027-01-07T19:00:00+09:00', '2027-01-07T10:00:00.000Z'],
    ['2027-01-07 19:30:00.5 +0930', '2027-01-07T10:00:00.500Z'],
    ['2027-01-07 05:00-05', '2027-01-07T10:00:00.000Z'],
    ['2027-01-07 10:00:00 UTC', '2027-01-07T10:00:00.000Z'],
    ['2027-01-07 10:00:00.123456', new Date(2027, 0, 7, 10, 0, 0, 123).toISOString()],
    ['Thu, 07 Jan 2027 10:00:00 GMT', '2027-01-07T10:00:00.000Z'],
    [1799316000.5, '2027-01-07T10:00:00.500Z'],
    ['1799316000', '2027-01-07T10:00:00.000Z'],
    [1799316000500, '2027-01-07T10:00:00.500Z'],
    [1799316000500e6, '2027-01-07T10:00:00.500Z'],
  ])('reads the capture time %j', (takenAt, expectedTime) => {
    expect(imageSchema.parse({ ...IMAGE, takenAt }).takenAt).toBe(expectedTime);
  });

  test.each([
    ['jpeg', ''],
    ['jpeg', 'iVBORw0KGgo='],
    ['jpeg', '/9j/not base64!'],
    ['width', 0],
    ['takenAt', 'yesterday'],
    ['takenAt', '01/07/2027 10:00'],
    ['takenAt', '2027-13-07 10:00'],
    ['takenAt', -1],
  ])('names %s when it is %j', (field, value) => {
    expect(findInvalidField(imageSchema, { ...IMAGE, [field]: value })).toBe(field);
  });
});
