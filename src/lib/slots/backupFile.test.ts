import fc from 'fast-check';

import { getBackupFileName, parseBackup, serializeBackup } from './backupFile';
import { buttonSetArbitrary, PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';
import {
  createActionButton,
  createPoses,
  createSpeechButton,
} from '../../../test/fixtures/buttons';

const SPEECH_BUTTON = createSpeechButton({ slot: 3, text: 'いらっしゃいませ\n"Hi" 👋' });
const ACTION_BUTTON = createActionButton({ slot: 7 });
const BUTTON_SET = { speechButtons: { 3: SPEECH_BUTTON }, actionButtons: { 7: ACTION_BUTTON } };
const BACKUP_TEXT = serializeBackup(BUTTON_SET);

function editBackup(changes: object) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

function editAction(changes: object) {
  return editBackup({ actionButtons: [{ ...ACTION_BUTTON, ...changes }] });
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
      expect(parseBackup(serializeBackup(buttonSet))).toEqual({ buttonSet });
    }),
    { seed: PROPERTY_SEED, numRuns: 40 },
  );
});

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['a space in its timestamps', BACKUP_TEXT.replaceAll('01T09', '01 09')],
  ['reordered keys', mapObjects((entries) => entries.reverse())],
  ['unknown keys', mapObjects((entries) => [...entries, ['comment', 'for the lobby']])],
])('imports a file with %s unchanged', (_, text) => {
  expect(parseBackup(text)).toEqual({ buttonSet: BUTTON_SET });
});

test('accepts a time zone offset without a colon', () => {
  expect(parseBackup(editAction({ updatedAt: '2026-05-01T18:00:00+0900' }))).toMatchObject({
    buttonSet: { actionButtons: { 7: { updatedAt: '2026-05-01T18:00:00+09:00' } } },
  });
});

test('sorts poses by their order and closes gaps', () => {
  const [first, , third] = createPoses(3);

  expect(parseBackup(editAction({ poses: [third, first] }))).toMatchObject({
    buttonSet: { actionButtons: { 7: { poses: [first, { ...third, order: 2 }] } } },
  });
});

test.each([
  ['truncated JSON', BACKUP_TEXT.slice(0, -20), { code: 'invalidJson' }],
  [
    'Windows-1252 text',
    Buffer.from('{"name":"Café"}', 'latin1').toString(),
    { code: 'invalidEncoding' },
  ],
  ['JSON of another app', '{"version":1}', { code: 'unknownFormat' }],
  ['a newer format', editBackup({ version: 2, speechButtons: {} }), { code: 'newerVersion' }],
  [
    'a missing list',
    editBackup({ actionButtons: undefined }),
    { code: 'invalidList', field: 'actionButtons' },
  ],
  [
    'a slot number above 10',
    editAction({ slot: 11 }),
    { code: 'invalidSlotNumber', field: 'actionButtons', entryNumber: 1 },
  ],
  [
    'a repeated slot',
    editBackup({ speechButtons: [SPEECH_BUTTON, SPEECH_BUTTON] }),
    { code: 'duplicateSlot', kind: 'speech', slot: 3 },
  ],
])('rejects %s', (_, text, error) => {
  expect(parseBackup(text)).toEqual({ error });
});

test.each([
  ['name', 'n'.repeat(13)],
  ['delaySec', 10.1],
  ['delaySec', 0.25],
  ['moveWhileSpeaking', 'yes'],
  ['poses', {}],
])('names the slot and the field for %s = %j', (field, value) => {
  expect(parseBackup(editAction({ [field]: value }))).toEqual({
    error: { code: 'invalidField', kind: 'action', slot: 7, field },
  });
});

test.each([
  ['angles.HeadYaw', '"HeadYaw": 20', '"HeadYaw": 120'],
  ['order', '"order": 2', '"order": 1'],
])('names the slot, the pose and the field for an invalid %s', (field, original, replacement) => {
  expect(parseBackup(BACKUP_TEXT.replace(original, replacement))).toEqual({
    error: { code: 'invalidPoseField', kind: 'action', slot: 7, poseNumber: 2, field },
  });
});

test('names the file by the local date', () => {
  expect(getBackupFileName(new Date(2026, 4, 1, 0, 30))).toBe('tiltpad-buttons-2026-05-01.json');
});
