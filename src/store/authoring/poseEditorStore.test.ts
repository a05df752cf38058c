import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createActionButton, createPoses } from '../../../test/fixtures/buttons';

jest.useFakeTimers();

function loadFullAction() {
  return loadOfflineStores({ actionButtons: [createActionButton({ poses: createPoses(6) })] });
}

test('a cancelled replace prompt leaves the full action unchanged', async () => {
  const { poseEditor, actionEditor, answerDialog } = await loadFullAction();

  await answerDialog(poseEditor.getState().capturePose({ slot: 1, order: 3 }, false), undefined);

  expect(actionEditor.getState().getDraft().poses).toEqual(createPoses(6));
});

test('capturing into another slot first offers to save the open one', async () => {
  const { poseEditor, actionEditor, slots, answerDialog } = await loadFullAction();
  actionEditor.getState().updateDraft({ name: 'Draft' });

  await answerDialog(poseEditor.getState().capturePose({ slot: 2, order: 1 }, false), 'save');

  expect(slots.getState().actionButtons[1]?.name).toBe('Draft');
  expect(actionEditor.getState()).toMatchObject({
    slot: 2,
    unsavedDraft: { poses: [{ order: 1 }] },
  });
});

test('deleting the last pose selects the one before it', async () => {
  const { poseEditor } = await loadFullAction();
  poseEditor.getState().selectPose(6);

  poseEditor.getState().deleteSelectedPose();

  expect(poseEditor.getState().selectedOrder).toBe(5);
});

test('an import that shortens the open action keeps a pose selected', async () => {
  const { poseEditor, slots } = await loadFullAction();
  poseEditor.getState().selectPose(6);

  const actionButtons = { 1: createActionButton({ poses: createPoses(2) }) };
  await slots.getState().replaceAllSlots({ speechButtons: {}, actionButtons });

  expect(poseEditor.getState().selectedOrder).toBe(2);
});

test('moving a pose and moving it back leaves nothing unsaved', async () => {
  const { poseEditor, actionEditor } = await loadFullAction();

  poseEditor.getState().moveSelectedPose(2);
  poseEditor.getState().moveSelectedPose(1);

  expect(actionEditor.getState().unsavedDraft).toBeUndefined();
});
