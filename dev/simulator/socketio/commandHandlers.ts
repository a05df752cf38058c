import { z } from 'zod';

import { JOINT_NAMES } from '@/lib/joints/jointLimits';
import { SPEECH_LANGUAGES } from '@/lib/speech/speechLanguages';

import type { CommandName } from '../robot/commandLog';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { getBlockReason, type BlockReason } from '../robot/status';

/** The wheels stop this long after the last `drive`. */
const DRIVE_WATCHDOG_MS = 500;

const BLOCK_REASON_TEXTS: Record<BlockReason, string> = {
  asleep: 'The robot is asleep.',
  chargingFlapOpen: 'The charging flap is open.',
  obstacle: 'An obstacle is in the way.',
};

const driveSchema = z.object({ linear: z.number(), turn: z.number() });
const saySchema = z.object({
  text: z.string(),
  animated: z.boolean(),
  language: z.enum(SPEECH_LANGUAGES).optional(),
});
const setVolumeSchema = z.object({ value: z.int().min(0).max(100) });
const setAutonomousLifeSchema = z.object({ on: z.boolean() });
const setJointsSchema = z.object({
  angles: z.partialRecord(z.enum(JOINT_NAMES), z.number()),
  durationSec: z.number().positive(),
});

export interface CommandResult {
  refusalText?: string;
  replyEvent?: { name: 'state' | 'joints' | 'image'; payload: unknown };
}

/** Throws a `ZodError` for an invalid payload. Returns nothing for a plain acceptance. */
type CommandHandler = (payload: unknown) => CommandResult | void;

export type CommandHandlers = Record<CommandName, CommandHandler> & { disconnect: () => void };

/** Returns the handlers of one socket. */
export function createCommandHandlers(robot: SimulatedRobot, isMinimal: boolean): CommandHandlers {
  let isDriving = false;

  return {
    disconnect() {
      if (isDriving) robot.base.stopMove();
    },
    drive(payload) {
      const velocity = driveSchema.parse(payload);
      const blockReason = getBlockReason(robot.getStatus());
      if (blockReason) return { refusalText: BLOCK_REASON_TEXTS[blockReason] };
      robot.base.startMove(velocity, DRIVE_WATCHDOG_MS, () => (isDriving = false));
      isDriving = true;
    },
    stop() {
      robot.base.stopMove();
      robot.joints.stopMove();
    },
    say(payload) {
      const utterance = saySchema.parse(payload);
      if (utterance.text === '') robot.speech.stopSpeech();
      else robot.speech.startSpeech(utterance);
    },
    setVolume: (payload) => robot.updateStatus({ volume: setVolumeSchema.parse(payload).value }),
    setJoints(payload) {
      const { angles, durationSec } = setJointsSchema.parse(payload);
      if (!robot.getStatus().awake) return { refusalText: BLOCK_REASON_TEXTS.asleep };
      robot.joints.startMove(angles, durationSec * 1000);
    },
    getJoints: () => ({
      replyEvent: { name: 'joints', payload: { angles: robot.joints.getAngles() } },
    }),
    rest: () => robot.power.setAwake(false),
    wake: () => robot.power.setAwake(true),
    setAutonomousLife: (payload) =>
      robot.power.setAutonomousLife(setAutonomousLifeSchema.parse(payload).on),
    getState() {
      const state = robot.getState();
      const { autonomousLife, volume, awake } = state;
      const payload = isMinimal ? { autonomousLife, volume, awake } : state;
      return { replyEvent: { name: 'state', payload } };
    },
    getImage() {
      const { data, width, height } = robot.camera.captureJpeg();
      const takenAt = new Date().toISOString();
      const payload = { jpeg: data.toString('base64'), width, height, takenAt };
      return { replyEvent: { name: 'image', payload } };
    },
    ping: () => undefined,
  };
}

/** Runs `handler`, and turns an invalid payload into a refusal. */
export function executeCommand(handler: CommandHandler, payload: unknown): CommandResult {
  try {
    return handler(payload) ?? {};
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    return { refusalText: `Invalid payload: ${z.prettifyError(error)}` };
  }
}
