import { planImport } from './importPlan';
import { createActionButton, createSpeechButton } from '../../../test/fixtures/buttons';

const NO_SLOTS = { speech: [], action: [] };
const EMPTY_STORAGE = { speechButtons: {}, actionButtons: {}, unreadableSlots: NO_SLOTS };

test('lists the replaced, emptied and added slots', () => {
  const stored = {
    ...EMPTY_STORAGE,
    speechButtons: { 1: createSpeechButton(), 2: createSpeechButton({ slot: 2 }) },
  };
  const imported = {
    speechButtons: { 1: createSpeechButton({ text: 'Goodbye' }) },
    actionButtons: { 4: createActionButton({ slot: 4 }) },
  };

  expect(planImport(stored, imported)).toEqual({
    replaced: { speech: [1], action: [] },
    emptied: { speech: [2], action: [] },
    added: { speech: [], action: [4] },
  });
});

test('does not list a button that differs only in updatedAt', () => {
  const stored = { ...EMPTY_STORAGE, speechButtons: { 1: createSpeechButton() } };
  const speechButtons = { 1: createSpeechButton({ updatedAt: '2030-01-01T00:00:00.000Z' }) };

  expect(planImport(stored, { speechButtons, actionButtons: {} }).replaced).toEqual(NO_SLOTS);
});

test('lists an unreadable slot that the import would overwrite', () => {
  const stored = { ...EMPTY_STORAGE, unreadableSlots: { speech: [], action: [5] } };

  expect(planImport(stored, EMPTY_STORAGE).emptied).toEqual({ speech: [], action: [5] });
});
