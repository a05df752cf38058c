import type { JointAngles } from '@/lib/joints/jointLimits';
import type { AnimationId } from '@/lib/robot/animations';
import type { SpeechLanguage } from '@/lib/speech/speechLanguages';

export const SLOT_NUMBERS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const MAX_NAME_LENGTH = 12;
export const MAX_TEXT_LENGTH = 200;
export const MAX_POSE_COUNT = 6;

export const TIME_STEP_SEC = 0.1;
export const DELAY_RANGE_SEC = { min: 0, max: 10 };
export const POSE_DURATION_RANGE_SEC = { min: 0.2, max: 5 };

export const SLOT_KINDS = ['speech', 'action'] as const;

export type SlotKind = (typeof SLOT_KINDS)[number];

export interface SpeechButton {
  slot: number;
  name: string;
  /** True if `name` is derived from the text. Undefined for a name that the author typed. */
  hasAutomaticName?: boolean;
  text: string;
  animated: boolean;
  /** Undefined for the robot's own language. */
  language?: SpeechLanguage;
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
  /** As for a speech button. */
  hasAutomaticName?: boolean;
  /** Empty for an action without speech. */
  speechText: string;
  /** Undefined for the robot's own language. */
  language?: SpeechLanguage;
  delaySec: number;
  /** Starts `delaySec` when the speech starts instead of when it ends. */
  moveWhileSpeaking: boolean;
  /** Leaves HeadYaw and HeadPitch out of every pose. */
  excludesHead?: boolean;
  poses: Pose[];
  /** One of a Pepper's own animations, which plays in place of `poses`. */
  animationId?: AnimationId;
  /** ISO 8601. */
  updatedAt: string;
}

export type SlotButton = SpeechButton | ActionButton;

/** Keyed by slot number. An empty slot has no button. */
export type ButtonsBySlot<Button> = Partial<Record<number, Button>>;

export interface ButtonSet {
  speechButtons: ButtonsBySlot<SpeechButton>;
  actionButtons: ButtonsBySlot<ActionButton>;
}

export type SlotNumbersByKind = Record<SlotKind, number[]>;

export function getButtons(buttonSet: ButtonSet, kind: SlotKind): ButtonsBySlot<SlotButton> {
  return kind === 'speech' ? buttonSet.speechButtons : buttonSet.actionButtons;
}

/** Returns the speech buttons and then the action buttons, each in slot order. */
export function listButtons({ speechButtons, actionButtons }: ButtonSet): SlotButton[] {
  const slotValues = [...Object.values(speechButtons), ...Object.values(actionButtons)];
  return slotValues.filter((button) => button !== undefined);
}

export function getButtonKind(button: SlotButton): SlotKind {
  return 'text' in button ? 'speech' : 'action';
}

export function getButtonText(button: SlotButton): string {
  return 'text' in button ? button.text : button.speechText;
}

export function indexBySlot<Button extends { slot: number }>(
  buttons: Button[],
): ButtonsBySlot<Button> {
  return Object.fromEntries(buttons.map((button) => [button.slot, button]));
}

export function countSlots({ speech, action }: SlotNumbersByKind): number {
  return speech.length + action.length;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Counts a surrogate pair once. Spreading a long text into an array is slow on Hermes. */
export function countCodePoints(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ' ').length;
}

/**
 * Joins decomposed letters, such as the kana that macOS stores. NFC lengthens a few scripts, so it
 * applies only where it shortens: a text within a length limit stays within it.
 */
export function composeText(text: string): string {
  const composedText = text.normalize('NFC');
  return countCodePoints(composedText) < countCodePoints(text) ? composedText : text;
}
