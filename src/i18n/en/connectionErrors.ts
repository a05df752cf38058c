export const connectionErrorTexts = {
  unreachable: 'Robot not reachable — same Wi-Fi?',
  unauthorized: 'The robot asks for a login of a kind that TiltPad does not support.',
  passwordRequired: 'This robot needs its password.',
  passwordRefused: 'The robot refused the password.',
  certificateChanged: "The robot's certificate has changed.",
  unsupportedRobot: 'This robot is not a Pepper, so TiltPad cannot control it.',
  setupWizardUnfinished: "Finish the setup wizard on the robot's tablet first.",
  unsupportedProtocol: 'A device answered at this address, but not as a robot that TiltPad knows.',
};
