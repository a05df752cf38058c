import isEqual from 'fast-deep-equal';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointGroupName } from '@/lib/joints/jointGroups';
import { clampJointAngles, createJointAngles, type JointAngles } from '@/lib/joints/jointLimits';
import { mirrorArm } from '@/lib/joints/mirrorArm';
import { findMovedJoints } from '@/lib/joints/poseSummary';
import { ZERO_POSTURE } from '@/lib/joints/postures';
import { roundToStep } from '@/lib/math';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import type { PlaybackStore } from '../playbackStore';
import type { SessionStore } from '../sessionStore';

const SEND_DURATION_SEC = 2;
const READING_STEP = 0.1;

interface JointMapState {
  /** Always within `JOINT_LIMITS`. */
  angles: JointAngles;
  /** The pose that was last loaded or captured. */
  baselineAngles: JointAngles;
  /** Kept between visits, because consecutive poses usually move the same joints. */
  selectedGroup: JointGroupName;
  isReading: boolean;
  /** What Send last passed to the player. */
  sentAngles: JointAngles | undefined;
  selectGroup: (group: JointGroupName) => void;
  setAngles: (changes: Partial<JointAngles>) => void;
  /** Shows a pose that an action holds, so that it does not count as an unsaved edit. */
  loadPose: (angles: JointAngles) => void;
  /** Asks what to do with an uncaptured pose, and discards it if the author says so. */
  confirmLeave: () => Promise<'leave' | 'capture' | 'stay'>;
  /** Asks which arm to copy. */
  requestMirror: () => Promise<void>;
  readFromRobot: () => Promise<void>;
  /** The player offers to wake a sleeping robot first. */
  sendToRobot: () => Promise<void>;
}

export type JointMapStore = StoreApi<JointMapState>;

interface Dependencies {
  session: SessionStore;
  playback: PlaybackStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

export function hasUncapturedPose({ angles, baselineAngles }: JointMapState): boolean {
  return !isEqual(angles, baselineAngles);
}

export function createJointMapStore(dependencies: Dependencies): JointMapStore {
  const { session, playback, dialogs, messages, i18n } = dependencies;

  function showClampedJoints(readings: JointAngles): void {
    const jointNames = findMovedJoints(readings, clampJointAngles(readings));
    if (jointNames.length === 0) return;
    const joints = jointNames.map((name) => i18n.t(`authoring.joints.${name}`)).join(' / ');
    messages
      .getState()
      .showInfoMessage({ key: 'authoring.jointMap.clamped', values: { joints } }, 'jointReading');
  }

  return createStore<JointMapState>((set, get) => ({
    angles: ZERO_POSTURE,
    baselineAngles: ZERO_POSTURE,
    selectedGroup: 'head',
    isReading: false,
    sentAngles: undefined,
    selectGroup: (selectedGroup) => set({ selectedGroup }),
    setAngles: (changes) => set({ angles: clampJointAngles({ ...get().angles, ...changes }) }),
    loadPose: (angles) => set({ angles, baselineAngles: angles }),

    async confirmLeave() {
      if (!hasUncapturedPose(get())) return 'leave';
      const choiceId = await dialogs.getState().showDialog({
        title: { key: 'authoring.setup.unsavedTitle' },
        message: { key: 'authoring.jointMap.unsavedMessage' },
        choices: [
          { id: 'discard', label: { key: 'authoring.setup.discard' } },
          { id: 'capture', label: { key: 'authoring.capture.confirm' } },
        ],
      });
      if (choiceId !== 'discard') return choiceId ?? 'stay';
      set({ angles: get().baselineAngles });
      return 'leave';
    },

    async requestMirror() {
      const sourceSide = await dialogs.getState().showDialog({
        title: { key: 'authoring.jointMap.mirror' },
        message: { key: 'authoring.jointMap.mirrorMessage' },
        choices: [
          { id: 'L', label: { key: 'authoring.jointMap.mirrorLeftToRight' } },
          { id: 'R', label: { key: 'authoring.jointMap.mirrorRightToLeft' } },
        ],
      });
      if (sourceSide) set({ angles: mirrorArm(get().angles, sourceSide) });
    },

    async readFromRobot() {
      const client = session.getState().getClient();
      const { angles, isReading } = get();
      if (!client || isReading) return;
      set({ isReading: true });
      try {
        const readings = await client.getJoints();
        messages.getState().dismissTopic('jointReading');
        // A late reply must not replace what the author has set or loaded since the request.
        if (get().angles !== angles) return;
        get().setAngles(
          createJointAngles((jointName) => roundToStep(readings[jointName], READING_STEP)),
        );
        showClampedJoints(readings);
      } catch (error) {
        messages.getState().handleError(error, { topic: 'jointReading' });
      } finally {
        set({ isReading: false });
      }
    },

    sendToRobot() {
      const { angles } = get();
      set({ sentAngles: angles });
      return playback.getState().playPose(angles, SEND_DURATION_SEC);
    },
  }));
}
