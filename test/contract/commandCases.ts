import type { RobotClient } from '@/lib/robot/robotClient';

import type { CommandName } from '../../dev/simulator/robot/commandLog';

type CommandCase = [name: CommandName, sendCommand: (client: RobotClient) => Promise<unknown>];

export const SPEECH_TEXT = 'Private greeting';

export const QUERY_CASES: CommandCase[] = [
  ['getJoints', (client) => client.getJoints()],
  ['getState', (client) => client.getState()],
  ['getImage', (client) => client.getImage()],
  ['ping', (client) => client.sendPing()],
];

export const COMMAND_CASES: CommandCase[] = [
  ...QUERY_CASES,
  ['drive', (client) => client.sendDriveCommand({ linear: 0.2, turn: 0 })],
  ['stop', (client) => client.stopMotion()],
  ['say', (client) => client.startSpeech({ text: SPEECH_TEXT, animated: false })],
  ['setVolume', (client) => client.setVolume(10)],
  ['setJoints', (client) => client.setJoints({ HeadYaw: 10 }, 1)],
  ['rest', (client) => client.setAwake(false)],
  ['wake', (client) => client.setAwake(true)],
  ['setAutonomousLife', (client) => client.setAutonomousLife(false)],
];
