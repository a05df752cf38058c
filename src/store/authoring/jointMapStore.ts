import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointGroupName } from '@/lib/joints/jointGroups';
import { clampJointAngles, createJointAngles, type JointAngles } from '@/lib/joints/jointLimits';
import { mirrorArm } from '@/lib/joints/mirrorArm';
import { ZERO_POSTURE } from '@/lib/joints/postures';
import { roundToStep } from '@/lib/math';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import type { PlaybackStore } from '../playbackStore';
import type { SessionStore } from '../sessionStore';

const SEND_DURATION_SEC = 2;
const READING_STEP_DEG = 0.1;

interface JointMapState {
  /** Always within `JOINT_LIMITS`. */
  angles: JointAngles;
  /** Kept between visits, because consecutive poses usually move the same joints. */
  selectedGroup: JointGroupName;
  isReading: boolean;
  /** What Send last passed to the player. */
  sentAngles: JointAngles | undefined;
  selectGroup: (group: JointGroupName) => void;
  setAngles: (changes: Partial<JointAngles>) => void;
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
}

export function createJointMapStore(dependencies: Dependencies): JointMapStore {
  const { session, playback, dialogs, messages } = dependencies;

  return createStore<JointMapState>((set, get) => ({
    angles: ZERO_POSTURE,
    selectedGroup: 'head',
    isReading: false,
    sentAngles: undefined,
    selectGroup: (selectedGroup) => set({ selectedGroup }),
    setAngles: (changes) => set({ angles: clampJointAngles({ ...get().angles, ...changes }) }),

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
      if (!client || get().isReading) return;
      set({ isReading: true });
      try {
        const readings = await client.getJoints();
        get().setAngles(
          createJointAngles((jointName) => roundToStep(readings[jointName], READING_STEP_DEG)),
        );
      } catch (error) {
        messages.getState().handleError(error);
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
