import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { getBackupFileName, parseBackup, serializeBackup } from './backupFile';
import { buttonSetArbitrary, PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';
import {
  createActionButton,
  createPoses,
  createSpeechButton,
} from '../../../test/fixtures/buttons';

const SPEECH_BUTTON = createSpeechButton({
  slot: 3,
  name: 'ガイドブックでございま',
  text: 'いらっしゃいませ\n"Hi" 👋',
});
const ACTION_BUTTON = createActionButton({ slot: 7 });
const BUTTON_SET = {
  name: 'Expo',
  speechButtons: { 3: SPEECH_BUTTON },
  actionButtons: { 7: ACTION_BUTTON },
};
const BACKUP_TEXT = serializeBackup([BUTTON_SET]);

function parseFile(text: string) {
  return parseBackup(text, 'Imported');
}

function editBackup(changes: object) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

function editSet(changes: object) {
  return editBackup({ sets: [{ ...JSON.parse(BACKUP_TEXT).sets[0], ...changes }] });
}

function editAction(changes: object) {
  return editSet({ actionButtons: [{ ...ACTION_BUTTON, ...changes }] });
}

function mapObjects(mapEntries: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(JSON.parse(BACKUP_TEXT), (_, value) =>
    typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(mapEntries(Object.entries(value)))
      : value,
  );
}

test('restores any set of buttons exactly', () => {
  fc.assert(
    fc.property(buttonSetArbitrary, (buttonSet) => {
      const sets = [BUTTON_SET, { ...buttonSet, name: '展示会 👋' }];

      expect(parseFile(serializeBackup(sets))).toEqual({ sets });
    }),
    { seed: PROPERTY_SEED, numRuns: 40 },
  );
});

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['decomposed kana', BACKUP_TEXT.normalize('NFD')],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['a space in its timestamps', BACKUP_TEXT.replaceAll('01T09', '01 09')],
  ['reordered keys', mapObjects((entries) => entries.reverse())],
  ['unknown keys', mapObjects((entries) => [...entries, ['comment', 'for the lobby']])],
])('imports a file with %s unchanged', (_, text) => {
  expect(parseFile(text)).toEqual({ sets: [BUTTON_SET] });
});

test('accepts a time zone offset without a colon', () => {
  expect(parseFile(editAction({ updatedAt: '2026-05-01T18:00:00+0900' }))).toMatchObject({
    sets: [{ actionButtons: { 7: { updatedAt: '2026-05-01T18:00:00+09:00' } } }],
  });
});

test('sorts poses by their order and closes gaps', () => {
  const [first, , third] = createPoses(3);

  expect(parseFile(editAction({ poses: [third, first] }))).toMatchObject({
    sets: [{ actionButtons: { 7: { poses: [first, { ...third, order: 2 }] } } }],
  });
});

test.each([
  ['truncated JSON', BACKUP_TEXT.slice(0, -20), 'invalidJson'],
  ['Windows-1252 text', Buffer.from(editSet({ name: 'Café' }), 'latin1'), 'invalidEncoding'],
  ['UTF-16 text', Buffer.from(BACKUP_TEXT, 'utf16le'), 'invalidEncoding'],
  ['a picture', readFileSync('docs/screenshots/connect.png'), 'unknownFormat'],
  ['an empty file', '', 'unknownFormat'],
  ['JSON of another app', '{"version":1}', 'unknownFormat'],
  ['a newer format', editBackup({ version: 3, sets: {} }), 'newerVersion'],
])('rejects %s', (_, content, code) => {
  expect(parseFile(content.toString())).toEqual({ error: { code } });
});

test.each([
  ['no list of sets', editBackup({ sets: undefined }), { code: 'invalidList', field: 'sets' }],
  [
    'a set without a name',
    editSet({ name: ' ' }),
    { code: 'invalidSetName', entryNumber: 1, maxLength: 24 },
  ],
  [
    'no list of actions',
    editSet({ actionButtons: undefined }),
    { code: 'invalidList', field: 'actionButtons' },
  ],
  [
    'a slot number above 10',
    editAction({ slot: 11 }),
    { code: 'invalidSlotNumber', field: 'actionButtons', entryNumber: 1 },
  ],
  [
    'a repeated slot',
    editSet({ speechButtons: [SPEECH_BUTTON, SPEECH_BUTTON] }),
    { code: 'duplicateSlot', kind: 'speech', slot: 3 },
  ],
  [
    'a text of 201 characters',
    editAction({ speechText: 't'.repeat(201) }),
    { code: 'fieldTooLong', kind: 'action', slot: 7, field: 'speechText', maxLength: 200 },
  ],
])('rejects a file with %s', (_, text, expectedError) => {
  expect(parseFile(text).error).toEqual(expectedError);
});

test.each([
  ['animationId', 'animations/Stand/Gestures/Hey_1'],
  ['language', 'Klingon'],
  ['delaySec', 10.1],
  ['delaySec', 0.25],
  ['moveWhileSpeaking', 'yes'],
  ['poses', {}],
])('names the slot and the field for %s = %j', (field, value) => {
  expect(parseFile(editAction({ [field]: value }))).toEqual({
    error: { code: 'invalidField', kind: 'action', slot: 7, field },
    setName: 'Expo',
  });
});

test.each([
  ['angles.HeadYaw', '"HeadYaw": 20', '"HeadYaw": 120'],
  ['order', '"order": 2', '"order": 1'],
])('names the slot, the pose and the field for an invalid %s', (field, original, replacement) => {
  expect(parseFile(BACKUP_TEXT.replace(original, replacement))).toEqual({
    error: { code: 'invalidPoseField', kind: 'action', slot: 7, poseNumber: 2, field },
    setName: 'Expo',
  });
});

test.each([
  ['Expo day 1', 'tiltpad-Expo-day-1-2026-05-01.json'],
  ['展示会（東京）', 'tiltpad-展示会-東京-2026-05-01.json'],
  ['../A/B: 50%?', 'tiltpad-A-B-50-2026-05-01.json'],
  ['❤️', 'tiltpad-2026-05-01.json'],
])('names the file of the set %j with the local date', (setName, expectedFileName) => {
  expect(getBackupFileName(setName, new Date(2026, 4, 1, 0, 30))).toBe(expectedFileName);
});
