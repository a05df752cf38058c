import fc from 'fast-check';

import { readAllSlots, writeSlot } from './slotStorage';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  actionButtonArbitrary,
  PROPERTY_SEED,
  speechButtonArbitrary,
} from '../../../test/fixtures/buttonArbitraries';
import { createActionButton, createPoses } from '../../../test/fixtures/buttons';

const EMPTY_SLOTS = {
  speechButtons: {},
  actionButtons: {},
  unreadableSlots: { speech: [], action: [] },
};

function serializeRecord(changes: object, version = 1) {
  return JSON.stringify({ version, value: { ...createActionButton({ slot: 2 }), ...changes } });
}

test('a fresh install has 20 empty slots', async () => {
  expect(await readAllSlots(createFakeStorage(), 1)).toEqual(EMPTY_SLOTS);
});

test('any valid button survives save and load unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(speechButtonArbitrary, actionButtonArbitrary, async (speech, action) => {
      const storage = createFakeStorage();
      await writeSlot(storage, { setId: 1, kind: 'speech', slot: speech.slot }, speech);
      await writeSlot(storage, { setId: 1, kind: 'action', slot: action.slot }, action);

      expect(await readAllSlots(storage, 1)).toEqual({
        ...EMPTY_SLOTS,
        speechButtons: { [speech.slot]: speech },
        actionButtons: { [action.slot]: action },
      });
    }),
    { seed: PROPERTY_SEED },
  );
});

test('a cleared slot loads as empty', async () => {
  const storage = createFakeStorage();
  await writeSlot(storage, { setId: 1, kind: 'action', slot: 1 }, createActionButton());

  await writeSlot(storage, { setId: 1, kind: 'action', slot: 1 }, undefined);

  expect(await readAllSlots(storage, 1)).toEqual(EMPTY_SLOTS);
});

test('a record without moveWhileSpeaking loads with false', async () => {
  const storage = createFakeStorage();
  storage.values.set('tiltpad.action.2', serializeRecord({ moveWhileSpeaking: undefined }));

  const { actionButtons } = await readAllSlots(storage, 1);

  expect(actionButtons[2]).toEqual(createActionButton({ slot: 2, moveWhileSpeaking: false }));
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['an empty string', ''],
  ['a newer version', serializeRecord({}, 3)],
  ['an unlisted animation', serializeRecord({ animationId: 'boot-config' }, 2)],
  ['seven poses', serializeRecord({ poses: createPoses(7) })],
])('%s makes only its own slot unreadable and stays in storage', async (_, value) => {
  const storage = createFakeStorage();
  await writeSlot(storage, { setId: 1, kind: 'action', slot: 1 }, createActionButton());
  storage.values.set('tiltpad.action.2', value);

  expect(await readAllSlots(storage, 1)).toEqual({
    speechButtons: {},
    actionButtons: { 1: createActionButton() },
    unreadableSlots: { speech: [], action: [2] },
  });
  expect(storage.values.get('tiltpad.action.2')).toBe(value);
});

test('a rejected read makes only its own slot unreadable', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  expect((await readAllSlots(storage, 1)).unreadableSlots).toEqual({ speech: [1], action: [] });
});
