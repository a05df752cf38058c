import { STAND_POSTURE } from '@/lib/joints/postures';
import { SLOT_NUMBERS } from '@/lib/slots/buttons';

import { createActionButton, createPoses, createSpeechButton } from '../../fixtures/buttons';

/** 200 characters. */
export const LONGEST_TEXT = 'ようこそ、こちらへ。'.repeat(20);

/** 12 characters each: full-width, one unbreakable word, and two words. */
const LONGEST_NAMES = ['いらっしゃいませこちらへ', 'Introduction', 'Good morning'];

const LONGEST_POSES = createPoses(6, 5).map((pose, index) => ({
  ...pose,
  angles: { ...STAND_POSTURE, RShoulderPitch: index % 2 === 0 ? -119.5 : 119.5 },
}));

const NAMED_SLOTS = SLOT_NUMBERS.map((slot) => ({
  slot,
  name: LONGEST_NAMES[(slot - 1) % LONGEST_NAMES.length],
}));

/** Every slot and field at its limit. */
export const FULL_BUTTONS = {
  speechButtons: NAMED_SLOTS.map((fields) =>
    createSpeechButton({ ...fields, text: LONGEST_TEXT, animated: true }),
  ),
  actionButtons: NAMED_SLOTS.map((fields) =>
    createActionButton({ ...fields, speechText: LONGEST_TEXT, delaySec: 10, poses: LONGEST_POSES }),
  ),
};
