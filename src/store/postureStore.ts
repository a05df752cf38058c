import { createStore, type StoreApi } from 'zustand/vanilla';

import { createJointStepper, type JointStep, type JointStepper } from '@/lib/posture/jointStepper';
import type { AppServices } from '@/lib/services';
import { createWatchdog } from '@/lib/timers';

import type { MessageStore } from './messageStore';
import type { PowerStore } from './powerStore';
import type { SessionStore } from './sessionStore';

const FLASH_DURATION_MS = 600;
/** A quicker reply would only make the button flicker. */
const PENDING_DELAY_MS = 300;

/** Left and right are the robot's. A positive HeadPitch looks down; a positive HipPitch leans back. */
const POSTURE_STEPS = {
  faceUp: { jointName: 'HeadPitch', deltaDeg: -10 },
  faceDown: { jointName: 'HeadPitch', deltaDeg: 10 },
  faceLeft: { jointName: 'HeadYaw', deltaDeg: 10 },
  faceRight: { jointName: 'HeadYaw', deltaDeg: -10 },
  leanForward: { jointName: 'HipPitch', deltaDeg: -5 },
  leanBack: { jointName: 'HipPitch', deltaDeg: 5 },
} satisfies Record<string, JointStep>;

const CENTERED_JOINTS = {
  face: ['HeadYaw', 'HeadPitch'],
  waist: ['HipPitch', 'HipRoll'],
} as const;

export type PostureStepName = keyof typeof POSTURE_STEPS;
type BodyPart = keyof typeof CENTERED_JOINTS;
type PostureButtonName = PostureStepName | BodyPart;

interface PostureState {
  /** The step whose button flashes because it reached a joint limit. */
  clampedStepName: PostureStepName | undefined;
  /** The button whose move the robot is slow to accept. */
  pendingButtonName: PostureButtonName | undefined;
  stepPosture: (stepName: PostureStepName) => Promise<void>;
  centerPosture: (bodyPart: BodyPart) => Promise<void>;
  /** Discards unsent steps and the last targets. */
  cancelSteps: () => void;
}

export type PostureStore = StoreApi<PostureState>;

interface Dependencies {
  services: AppServices;
  session: SessionStore;
  power: PowerStore;
  messages: MessageStore;
}

/** Runs the face and waist buttons. */
export function createPostureStore(dependencies: Dependencies): PostureStore {
  const { services, session, power, messages } = dependencies;
  let stepper: JointStepper | undefined;

  const store = createStore<PostureState>(() => ({
    clampedStepName: undefined,
    pendingButtonName: undefined,
    stepPosture: (stepName) =>
      moveJoints(stepName, ({ stepJoint }) =>
        stepJoint(POSTURE_STEPS[stepName], () => showLimit(stepName)),
      ),
    centerPosture(bodyPart) {
      cancelSteps();
      return moveJoints(bodyPart, ({ centerJoints }) => centerJoints(CENTERED_JOINTS[bodyPart]));
    },
    cancelSteps,
  }));
  const flashTimer = createWatchdog(FLASH_DURATION_MS, endFlash);

  async function moveJoints(
    buttonName: PostureButtonName,
    runMove: (stepper: JointStepper) => Promise<void>,
  ): Promise<void> {
    const client = session.getState().getClient();
    if (!client) return;
    if (!power.getState().canMoveJoints()) {
      // Waking resets the posture, so the press is not repeated afterwards.
      await power.getState().ensureAwake();
      return;
    }
    stepper ??= createJointStepper(client);
    const pendingTimer = setTimeout(
      () => store.setState({ pendingButtonName: buttonName }),
      PENDING_DELAY_MS,
    );
    try {
      await runMove(stepper);
    } catch (error) {
      cancelSteps();
      messages.getState().handleError(error);
    }
    clearTimeout(pendingTimer);
    store.setState({ pendingButtonName: undefined });
  }

  function showLimit(stepName: PostureStepName): void {
    store.setState({ clampedStepName: stepName });
    flashTimer.restartTimer();
    services.haptics.playFeedback('jointLimit').catch(services.reporter.reportError);
  }

  function endFlash(): void {
    flashTimer.stopTimer();
    store.setState({ clampedStepName: undefined });
  }

  function cancelSteps(): void {
    stepper?.cancelSteps();
    stepper = undefined;
    endFlash();
  }

  session.subscribe((state, previousState) => {
    if (state.client !== previousState.client) cancelSteps();
  });
  power.subscribe(cancelSteps);

  return store;
}
