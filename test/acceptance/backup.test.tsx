import { screen } from '@testing-library/react-native';

import { SLOT_NUMBERS } from '@/lib/slots/buttons';
import { readAllSlots } from '@/lib/slots/slotStorage';

import {
  createActionButton,
  createBackupText,
  createPoses,
  createSpeechButton,
} from '../fixtures/buttons';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

test('export, then import on an empty app, restores every slot exactly', async () => {
  const author = await renderApp({
    location: '/settings',
    speechButtons: SLOT_NUMBERS.map((slot) =>
      createSpeechButton({ slot, text: `ようこそ ${slot} 👋` }),
    ),
    actionButtons: SLOT_NUMBERS.map((slot) => createActionButton({ slot, poses: createPoses(6) })),
  });
  await pressControl('Export');
  author.unmount();

  const operator = await renderApp({ location: '/settings' });
  operator.services.fileTransfer.setPickedFile(author.services.fileTransfer.sharedFiles[0].text);
  await pressControl('Import');
  await screen.findByText('Import these buttons?');
  await pressControl('Import');

  expect(screen.getAllByText('10 of 10 used')).toHaveLength(2);
  expect(await readAllSlots(operator.services.storage)).toEqual(
    await readAllSlots(author.services.storage),
  );
});

test('the confirmation names the replaced, emptied and added slots', async () => {
  const { services } = await renderApp({
    location: '/settings',
    speechButtons: [1, 2, 3].map((slot) => createSpeechButton({ slot })),
    actionButtons: [createActionButton({ slot: 9 })],
  });
  const importedButtons = [1, 4].map((slot) => createSpeechButton({ slot, text: 'Imported' }));
  services.fileTransfer.setPickedFile(createBackupText(importedButtons));

  await pressControl('Import');

  expect(
    screen.getByText('Replaced: Speech 1 Emptied: Speech 2, 3 / Action 9 Added: Speech 4', {
      exact: false,
    }),
  ).toBeOnTheScreen();
});

test('an invalid file names the slot and the field, and imports nothing', async () => {
  const { services } = await renderApp({ location: '/settings' });
  const importedButtons = [createSpeechButton(), createSpeechButton({ slot: 3, text: '' })];
  services.fileTransfer.setPickedFile(createBackupText(importedButtons));

  await pressControl('Import');

  expect(screen.getByText(/^Speech 3: “text” is missing or not valid/)).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});
