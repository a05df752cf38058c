import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_POSE_COUNT, type Pose } from '@/lib/slots/buttons';
import {
  deletePose,
  insertPose,
  movePose,
  replacePose,
  setPoseDuration,
} from '@/lib/slots/poseList';

import type { DialogStore } from '../dialogStore';
import type { JointMapStore } from './jointMapStore';
import type { ActionEditorStore } from './slotEditorStores';
import type { SlotStore } from './slotStore';
import { createTemplateCommands, type TemplateCommands } from './templateCommands';

export interface PosePosition {
  slot: number;
  /** 1-based. */
  poseNumber: number;
}

interface PoseEditorState extends TemplateCommands {
  /** The position that was selected last, which may no longer hold a pose. */
  lastSelection: PosePosition;
  selectPose: (poseNumber: number) => void;
  setPoseDuration: (poseNumber: number, durationSec: number) => void;
  movePose: (sourceNumber: number, targetNumber: number) => void;
  deletePose: (poseNumber: number) => void;
  /**
   * Opens the target action with the slider pose in its draft, or resolves with false if the author
   * cancels. `isRecapture` replaces the target pose without a prompt.
   */
  capturePose: (target: PosePosition, isRecapture: boolean) => Promise<boolean>;
}

export type PoseEditorStore = StoreApi<PoseEditorState>;

interface Dependencies {
  actionEditor: ActionEditorStore;
  jointMap: JointMapStore;
  slots: SlotStore;
  dialogs: DialogStore;
  i18n: I18n;
}

/** Returns the pose of `slot` that is nearest to `lastSelection`, or the first in another slot. */
export function findSelectedPose(
  lastSelection: PosePosition,
  slot: number,
  poses: Pose[],
): Pose | undefined {
  const poseNumber = lastSelection.slot === slot ? lastSelection.poseNumber : 1;
  return poses[poseNumber - 1] ?? poses.at(-1);
}

/** Edits the poses in the draft of the open action. */
export function createPoseEditorStore({
  actionEditor,
  jointMap,
  slots,
  dialogs,
  i18n,
}: Dependencies): PoseEditorStore {
  function getPoses(slot = actionEditor.getState().slot): Pose[] {
    const editor = actionEditor.getState();
    const action = slot === editor.slot ? editor.getDraft() : slots.getState().actionButtons[slot];
    return action?.poses ?? [];
  }

  function setPoses(poses: Pose[]): void {
    actionEditor.getState().updateDraft({ poses });
  }

  function confirmReplacement({ slot, poseNumber }: PosePosition): Promise<boolean> {
    return dialogs.getState().requestConfirmation({
      title: { key: 'authoring.capture.replaceTitle', values: { poseNumber } },
      message: { key: 'authoring.capture.replaceMessage', values: { slot } },
      confirmLabel: { key: 'authoring.capture.replace' },
    });
  }

  return createStore<PoseEditorState>((set, get) => ({
    ...createTemplateCommands({ actionEditor, dialogs, i18n }),
    lastSelection: { slot: 1, poseNumber: 1 },
    selectPose(poseNumber) {
      set({ lastSelection: { slot: actionEditor.getState().slot, poseNumber } });
    },
    setPoseDuration(poseNumber, durationSec) {
      setPoses(setPoseDuration(getPoses(), poseNumber, durationSec));
    },
    movePose(sourceNumber, targetNumber) {
      setPoses(movePose(getPoses(), sourceNumber, targetNumber));
      get().selectPose(targetNumber);
    },
    deletePose(poseNumber) {
      setPoses(deletePose(getPoses(), poseNumber));
    },
    async capturePose(target, isRecapture) {
      const isFull = getPoses(target.slot).length === MAX_POSE_COUNT;
      if (isFull && !isRecapture && !(await confirmReplacement(target))) return false;
      if (!(await actionEditor.getState().openSlot(target.slot))) return false;
      const { angles, loadPose } = jointMap.getState();
      const applyCapture = isFull || isRecapture ? replacePose : insertPose;
      const poses = applyCapture(getPoses(), target.poseNumber, angles);
      // An animation would hide the captured pose and play in its place.
      actionEditor.getState().updateDraft({ poses, animationId: undefined });
      get().selectPose(target.poseNumber);
      loadPose(angles);
      return true;
    },
  }));
}
