import type { JointAngles } from '@/lib/joints/jointLimits';

export const SLOT_NUMBERS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const MAX_NAME_LENGTH = 12;
export const MAX_TEXT_LENGTH = 200;

export type SlotKind = 'speech' | 'action';

export interface SpeechButton {
  slot: number;
  name: string;
  text: string;
  animated: boolean;
  /** ISO 8601. */
  updatedAt: string;
}

export interface Pose {
  id: string;
  /** 1-based position in the action. */
  order: number;
  durationSec: number;
  angles: JointAngles;
}

export interface ActionButton {
  slot: number;
  name: string;
  /** Empty for an action without speech. */
  speechText: string;
  delaySec: number;
  /** Starts `delaySec` when the speech starts instead of when it ends. */
  moveWhileSpeaking: boolean;
  poses: Pose[];
  /** ISO 8601. */
  updatedAt: string;
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
