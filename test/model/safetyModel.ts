import { createEmitter } from '@/lib/emitter';

import { type Environment, ModelContext } from './context';
import type { ModelEvents, Rules } from './events';
import { DriveIntent } from './rules/driveIntent';
import { createDriveRules } from './rules/driveRules';
import { createIdleRules } from './rules/idleRules';
import { createJointRules } from './rules/jointRules';
import { createLateDeliveryRules } from './rules/lateDeliveryRules';
import { createMessageRules } from './rules/messageRules';
import { createPauseRules } from './rules/pauseRules';
import { createPlaybackProgressRules } from './rules/playbackProgressRules';
import { PlaybackRules } from './rules/playbackRules';
import { createPostureProgressRules } from './rules/postureProgressRules';
import { PowerRules } from './rules/powerRules';
import { createSessionRules } from './rules/sessionRules';
import { Steering } from './rules/steering';
import { createStopRules } from './rules/stopRules';
import type { Command } from '../inMemory/wire';

const TRACE_LENGTH = Number(process.env.MODEL_TRACE_LENGTH ?? 40);
const UNTRACED_EVENT_NAMES = [
  'onCheck',
  'onSample',
  'onCancellation',
  'onReply',
  'onJointMoveStart',
];

export type SafetyModel = ReturnType<typeof createSafetyModel>;

/**
 * What the phone may send and what the robot must be doing, derived from the operator's input and
 * the wire. It takes nothing from a store, so it cannot share a store's mistake.
 */
export function createSafetyModel(environment: Environment, testbed: ModelContext['testbed']) {
  const context = new ModelContext(environment, testbed);
  const power = new PowerRules(context);
  const steering = new Steering();
  const intent = new DriveIntent(context, power, steering);
  const playback = new PlaybackRules(context, power, intent);
  const commandEmitter = createEmitter<Command>();
  // `intent` precedes `steering`, so that it sees the gap before a sample.
  const allRules: Rules[] = [
    context,
    power,
    intent,
    steering,
    playback,
    createPauseRules(context, intent),
    createDriveRules(context, intent, steering),
    createStopRules(context, power, playback),
    createIdleRules(context, intent),
    createJointRules(context),
    createLateDeliveryRules(context),
    createSessionRules(context),
    createMessageRules(context),
    createPostureProgressRules(context, power, playback),
    createPlaybackProgressRules(context, power, intent, playback),
    { onCommand: commandEmitter.emit },
  ];
  const trace: [timeMs: number, name: string, argument: unknown][] = [];

  function emitEvent<Name extends keyof ModelEvents>(
    name: Name,
    ...args: Parameters<ModelEvents[Name]>
  ) {
    if (!UNTRACED_EVENT_NAMES.includes(name)) trace.push([Date.now(), name, args[0]]);
    for (const rules of allRules) rules[name]?.(...args);
    const isBackgrounding = name === 'onAppActiveChange' && !args[0];
    if (name === 'onStopPress' || name === 'onDisconnect' || isBackgrounding) {
      emitEvent('onCancellation');
    }
  }

  /** Throws the first violation so far, with the events that led to it. */
  function checkRules() {
    emitEvent('onCheck');
    if (context.violations.length === 0) return;
    const lines = trace
      .slice(-TRACE_LENGTH)
      .map(([timeMs, name, argument]) => `${timeMs} ${name} ${JSON.stringify(argument) ?? ''}`);
    throw new Error([`${context.violations[0]}, by timeMs=${Date.now()}`, ...lines].join('\n'));
  }

  return {
    context,
    heldPads: intent.heldPads,
    subscribeToCommands: commandEmitter.subscribe,
    emitEvent,
    checkRules,
  };
}
