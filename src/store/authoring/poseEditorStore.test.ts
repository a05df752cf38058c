import { findSelectedPose } from './poseEditorStore';
import { loadOfflineStores } from '../../../test/fixtures/authoringStores';
import { createActionButton, createPoses } from '../../../test/fixtures/buttons';

jest.useFakeTimers();

function loadFullAction() {
  return loadOfflineStores({ actionButtons: [createActionButton({ poses: createPoses(6) })] });
}

test('a cancelled replace prompt leaves the full action unchanged', async () => {
  const { poseEditor, actionEditor, answerDialog } = await loadFullAction();

  await answerDialog(
    poseEditor.getState().capturePose({ slot: 1, poseNumber: 3 }, false),
    undefined,
  );

  expect(actionEditor.getState().getDraft().poses).toEqual(createPoses(6));
});

test('capturing into another slot first offers to save the open one', async () => {
  const { poseEditor, actionEditor, slots, answerDialog } = await loadFullAction();
  actionEditor.getState().updateDraft({ name: 'Draft' });

  await answerDialog(poseEditor.getState().capturePose({ slot: 2, poseNumber: 1 }, false), 'save');

  expect(slots.getState().actionButtons[1]?.name).toBe('Draft');
  expect(actionEditor.getState()).toMatchObject({
    slot: 2,
    unsavedDraft: { poses: [{ order: 1 }] },
  });
});

test('a captured pose replaces an animation', async () => {
  const { poseEditor, actionEditor } = await loadOfflineStores();
  poseEditor.getState().applyAnimation('Hey_1');

  await poseEditor.getState().capturePose({ slot: 1, poseNumber: 1 }, false);

  expect(actionEditor.getState().getDraft().animationId).toBeUndefined();
});

test('the last pose is selected when the selected one no longer exists', () => {
  expect(findSelectedPose({ slot: 1, poseNumber: 6 }, 1, createPoses(2)).order).toBe(2);
});

test('the first pose is selected in another slot', () => {
  expect(findSelectedPose({ slot: 1, poseNumber: 2 }, 2, createPoses(2)).order).toBe(1);
});

test('moving a pose and moving it back leaves nothing unsaved', async () => {
  const { poseEditor, actionEditor } = await loadFullAction();

  poseEditor.getState().movePose(1, 2);
  poseEditor.getState().movePose(2, 1);

  expect(actionEditor.getState().unsavedDraft).toBeUndefined();
});
