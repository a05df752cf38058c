import { STAND_POSTURE } from '@/lib/joints/postures';

import { acknowledgementSchema, imageSchema, jointsSchema, stateSchema } from './payloadSchemas';

const STATE = { autonomousLife: true, volume: 50, awake: true };
const FRAME = { jpeg: '/9j/2Q==', width: 640, height: 480, takenAt: '2026-05-01T09:00:00Z' };

test.each([[undefined], [null], [{}], [{ error: null }], [{ queueLength: 2 }]])(
  'reads the acknowledgement %j as accepted',
  (acknowledgement) => {
    expect(acknowledgementSchema.parse(acknowledgement)?.error).toBeFalsy();
  },
);

test.each([['ok'], [false], [[]], [{ error: 500 }]])(
  'rejects the acknowledgement %j',
  (acknowledgement) => {
    expect(acknowledgementSchema.safeParse(acknowledgement).success).toBe(false);
  },
);

test.each([{ temperature: 40 }, { speaking: null }, { batteryPercent: -1 }])(
  'ignores %j in a state',
  (fields) => {
    expect(stateSchema.parse({ ...STATE, ...fields })).toEqual(STATE);
  },
);

test.each([{ volume: 101 }, { volume: 0.5 }, { awake: 'true' }, { autonomousLife: null }])(
  'rejects a state with %j',
  (fields) => {
    expect(stateSchema.safeParse({ ...STATE, ...fields }).success).toBe(false);
  },
);

test('ignores a joint that the app does not control', () => {
  const { angles } = jointsSchema.parse({ angles: { ...STAND_POSTURE, KneePitch: 3 } });

  expect(angles).toEqual(STAND_POSTURE);
});

test('rejects angles with a missing joint', () => {
  const angles = { ...STAND_POSTURE, HipRoll: undefined };

  expect(jointsSchema.safeParse({ angles }).success).toBe(false);
});

test.each(['2026-05-01T18:00:00+09:00', '2026-05-01T09:00:00.123456'])(
  'accepts the capture time %s',
  (takenAt) => {
    expect(imageSchema.parse({ ...FRAME, takenAt }).takenAt).toBe(takenAt);
  },
);

test.each([
  { jpeg: '' },
  { jpeg: 'iVBORw0KGgo=' },
  { jpeg: '/9j/not base64' },
  { width: 0 },
  { takenAt: 'yesterday' },
])('rejects an image with %j', (fields) => {
  expect(imageSchema.safeParse({ ...FRAME, ...fields }).success).toBe(false);
});
