import { connectionErrorTexts } from './connectionErrors';

export const errorTexts = {
  errors: {
    ...connectionErrorTexts,
    timeout: 'The robot did not answer.',
    refused: 'The robot refused.',
    refusedWithReason: 'The robot refused: {{reason}}',
    disconnected: 'Connection lost',
    invalidReply: 'The robot sent an answer that TiltPad cannot read.',
    invalidField: 'TiltPad cannot read “{{field}}” in the robot’s “{{event}}”.',
    languageUnavailable: 'This robot does not speak $t(speechLanguages.{{language}}).',
    animationUnavailable: 'This button plays a Pepper animation that this robot does not have.',
    blockedByObstacle: 'Something is in the way of the robot.',
    chargingFlapOpen: "Close the robot's charging flap to drive.",
    driveInterrupted: 'The robot stopped without reporting an obstacle. Try again.',
    drivingForbidden: 'The robot has locked its wheels. Press its chest button to hear why.',
    wakeUpForbidden: 'The robot cannot wake up now. Press its chest button to hear why.',
    unexpected: 'Something went wrong. Please try again.',
  },
};
