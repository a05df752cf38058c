import type { i18n as I18n } from 'i18next';

import type { AppServices } from '@/lib/services';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import type { PlaybackStore } from '../playbackStore';
import type { SessionStore } from '../sessionStore';
import { createBackupStore, type BackupStore } from './backupStore';
import { createButtonCopier, type ButtonCopier } from './buttonCopier';
import { createButtonSetStore, type ButtonSetStore } from './buttonSetStore';
import { createJointMapStore, type JointMapStore } from './jointMapStore';
import { createPoseEditorStore, type PoseEditorStore } from './poseEditorStore';
import { createScriptStore, type ScriptStore } from './scriptStore';
import {
  createActionEditorStore,
  createSpeechEditorStore,
  type ActionEditorStore,
  type SpeechEditorStore,
} from './slotEditorStores';
import { createSlotStore, type SlotStore } from './slotStore';

export interface AuthoringStores {
  slots: SlotStore;
  buttonSets: ButtonSetStore;
  buttonCopier: ButtonCopier;
  script: ScriptStore;
  speechEditor: SpeechEditorStore;
  actionEditor: ActionEditorStore;
  poseEditor: PoseEditorStore;
  jointMap: JointMapStore;
  backup: BackupStore;
}

interface Dependencies {
  services: AppServices;
  messages: MessageStore;
  dialogs: DialogStore;
  session: SessionStore;
  playback: PlaybackStore;
  i18n: I18n;
}

export function createAuthoringStores(coreDependencies: Dependencies): AuthoringStores {
  const slots = createSlotStore(coreDependencies);
  const buttonSets = createButtonSetStore({ ...coreDependencies, slots });
  const dependencies = { ...coreDependencies, slots, buttonSets };
  const actionEditor = createActionEditorStore(dependencies);
  const jointMap = createJointMapStore(dependencies);
  return {
    slots,
    buttonSets,
    buttonCopier: createButtonCopier(dependencies),
    script: createScriptStore(dependencies),
    speechEditor: createSpeechEditorStore(dependencies),
    actionEditor,
    poseEditor: createPoseEditorStore({ ...dependencies, actionEditor, jointMap }),
    jointMap,
    backup: createBackupStore(dependencies),
  };
}
