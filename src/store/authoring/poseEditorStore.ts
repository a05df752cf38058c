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

export interface PosePosition {
  slot: number;
  order: number;
}

interface PoseEditorState {
  /** The `order` of the selected pose in the open action; 1 if it has none. */
  selectedOrder: number;
  selectPose: (order: number) => void;
  setSelectedDuration: (durationSec: number) => void;
  moveSelectedPose: (targetOrder: number) => void;
  deleteSelectedPose: () => void;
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
}

/** Edits the poses in the draft of the open action. */
export function createPoseEditorStore({
  actionEditor,
  jointMap,
  slots,
  dialogs,
}: Dependencies): PoseEditorStore {
  function getPoses(slot = actionEditor.getState().slot): Pose[] {
    const editor = actionEditor.getState();
    const action = slot === editor.slot ? editor.getDraft() : slots.getState().actionButtons[slot];
    return action?.poses ?? [];
  }

  function setPoses(poses: Pose[]): void {
    actionEditor.getState().updateDraft({ poses });
  }

  function selectPose(order: number): void {
    store.setState({ selectedOrder: Math.max(1, Math.min(order, getPoses().length)) });
  }

  function confirmReplacement(slot: number, order: number): Promise<boolean> {
    return dialogs.getState().requestConfirmation({
      title: { key: 'authoring.capture.replaceTitle', values: { order } },
      message: { key: 'authoring.capture.replaceMessage', values: { slot } },
      confirmLabel: { key: 'authoring.capture.replace' },
    });
  }

  const store = createStore<PoseEditorState>((_, get) => ({
    selectedOrder: 1,
    selectPose,
    setSelectedDuration(durationSec) {
      setPoses(setPoseDuration(getPoses(), get().selectedOrder, durationSec));
    },
    moveSelectedPose(targetOrder) {
      setPoses(movePose(getPoses(), get().selectedOrder, targetOrder));
      selectPose(targetOrder);
    },
    deleteSelectedPose() {
      setPoses(deletePose(getPoses(), get().selectedOrder));
    },
    async capturePose({ slot, order }, isRecapture) {
      const isFull = getPoses(slot).length === MAX_POSE_COUNT;
      if (isFull && !isRecapture && !(await confirmReplacement(slot, order))) return false;
      if (!(await actionEditor.getState().openSlot(slot))) return false;
      const applyCapture = isFull || isRecapture ? replacePose : insertPose;
      setPoses(applyCapture(getPoses(), order, jointMap.getState().angles));
      selectPose(order);
      return true;
    },
  }));

  // Deleting, discarding, clearing and importing can each remove the selected pose.
  actionEditor.subscribe((state, previousState) => {
    selectPose(state.slot === previousState.slot ? store.getState().selectedOrder : 1);
  });
  slots.subscribe(() => selectPose(store.getState().selectedOrder));

  return store;
}
