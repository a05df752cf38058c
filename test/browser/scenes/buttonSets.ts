import { STAND_POSTURE } from '@/lib/joints/postures';
import { SLOT_NUMBERS } from '@/lib/slots/buttons';

import { createActionButton, createPoses, createSpeechButton } from '../../fixtures/buttons';

/** 200 characters. */
export const LONGEST_TEXT = 'ようこそ、こちらへ。'.repeat(20);

/** 12 characters each: full-width, one unbreakable word, and two words. */
const LONGEST_NAMES = ['いらっしゃいませこちらへ', 'Introduction', 'Good morning'];

const WAVE_ANGLES = [
  { RShoulderPitch: -60, RShoulderRoll: -50, RElbowYaw: 10, RElbowRoll: 70, RHand: 100 },
  { RShoulderPitch: -60, RShoulderRoll: -60, RElbowYaw: 10, RElbowRoll: 15, RHand: 100 },
  { RShoulderPitch: -60, RShoulderRoll: -50, RElbowYaw: 10, RElbowRoll: 70, RHand: 100 },
  {},
];

function mapNamesToSlots(names, createButton) {
  return Object.fromEntries(names.map((name, index) => [index + 1, createButton(index + 1, name)]));
}

function createButtonSet({ speechNames, actionNames, text, delaySec, poses }) {
  return {
    speechButtons: mapNamesToSlots(speechNames, (slot, name) =>
      createSpeechButton({ slot, name, text, animated: true }),
    ),
    actionButtons: mapNamesToSlots(actionNames, (slot, name) =>
      createActionButton({ slot, name, speechText: text, delaySec, poses }),
    ),
  };
}

const fullNames = SLOT_NUMBERS.map((slot) => LONGEST_NAMES[(slot - 1) % LONGEST_NAMES.length]);
const wavePoses = createPoses(WAVE_ANGLES.length, 0.8).map((pose, index) => ({
  ...pose,
  angles: { ...STAND_POSTURE, ...WAVE_ANGLES[index] },
}));

/** Every slot and field at its limit. */
export const FULL_BUTTONS = createButtonSet({
  speechNames: fullNames,
  actionNames: fullNames,
  text: LONGEST_TEXT,
  delaySec: 10,
  poses: createPoses(6, 5).map((pose, index) => ({
    ...pose,
    angles: { ...STAND_POSTURE, RShoulderPitch: index % 2 === 0 ? -119.5 : 119.5 },
  })),
});

/** Typical content, for the images in the docs. */
export const SAMPLE_BUTTONS = {
  en: createButtonSet({
    speechNames: [
      'Hello',
      'This way',
      'Photo time',
      'One moment',
      'Excuse me',
      'Thank you',
      'Goodbye',
    ],
    actionNames: ['Wave', 'Bow', 'Point left', 'Point right', 'High five', 'Shrug'],
    text: 'Hello, and welcome to our stand!',
    delaySec: 0.5,
    poses: wavePoses,
  }),
  ja: createButtonSet({
    speechNames: [
      'こんにちは',
      'こちらへ',
      '写真撮影',
      '少々お待ちを',
      '通ります',
      'ありがとう',
      'さようなら',
    ],
    actionNames: ['手を振る', 'おじぎ', '左を指す', '右を指す', 'ハイタッチ', 'ばんざい'],
    text: 'こんにちは、ようこそ！',
    delaySec: 0.5,
    poses: wavePoses,
  }),
};
