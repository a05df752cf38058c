import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RobotClient, RobotState } from '@/lib/robot/robotClient';
import { waitForState } from '@/lib/robot/waitForState';

import type { DialogStore } from './dialogStore';
import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

/** A real wake-up takes 15-30 s. */
const CONFIRMATION_TIMEOUT_MS = 45_000;

type PowerChange = 'sleep' | 'wake' | 'lifeOn' | 'lifeOff';

interface PowerCommand {
  sendCommand: (client: RobotClient) => Promise<void>;
  isConfirmed: (state: RobotState) => boolean;
}

const POWER_COMMANDS: Record<PowerChange, PowerCommand> = {
  sleep: { sendCommand: (client) => client.setAwake(false), isConfirmed: (state) => !state.awake },
  wake: { sendCommand: (client) => client.setAwake(true), isConfirmed: (state) => state.awake },
  lifeOn: {
    sendCommand: async (client) => client.setAutonomousLife?.(true),
    isConfirmed: (state) => state.autonomousLife === true,
  },
  lifeOff: {
    sendCommand: async (client) => client.setAutonomousLife?.(false),
    isConfirmed: (state) => !state.autonomousLife,
  },
};

interface PowerState {
  /** The change that the robot has not confirmed yet. */
  pendingChange: PowerChange | undefined;
  setAutonomousLife: (isEnabled: boolean) => Promise<boolean>;
  /** Asks the operator first. */
  requestMotorChange: (change: 'sleep' | 'wake') => Promise<boolean>;
  /** Offers to wake a sleeping robot. Resolves with true when its joints can move. */
  ensureAwake: () => Promise<boolean>;
  canMoveJoints: () => boolean;
}

export type PowerStore = StoreApi<PowerState>;

interface Dependencies {
  session: SessionStore;
  dialogs: DialogStore;
  messages: MessageStore;
}

/** Changes sleep and autonomous life, one change at a time. */
export function createPowerStore({ session, dialogs, messages }: Dependencies): PowerStore {
  const { requestConfirmation } = dialogs.getState();
  const { handleError, showErrorMessage, showInfoMessage } = messages.getState();
  let changeController: AbortController | undefined;

  function cancelChange(): void {
    changeController?.abort();
  }

  session.subscribe(({ client }) => {
    if (!client) cancelChange();
  });

  return createStore<PowerState>((set, get) => {
    /** Resolves with true when the robot's state confirms `change`. */
    async function applyChange(change: PowerChange): Promise<boolean> {
      const client = session.getState().getClient();
      if (!client || get().pendingChange) return false;
      const { sendCommand, isConfirmed } = POWER_COMMANDS[change];
      changeController = new AbortController();
      const { signal } = changeController;
      const unsubscribeFromErrors = client.subscribeToErrors((_error, activity) => {
        if (activity === 'power') cancelChange();
      });
      set({ pendingChange: change });
      try {
        await sendCommand(client);
        const isApplied = await waitForState(client, isConfirmed, CONFIRMATION_TIMEOUT_MS, signal);
        if (!isApplied && !signal.aborted) showErrorMessage({ key: 'power.unconfirmed' });
        return isApplied;
      } catch (error) {
        handleError(error);
        return false;
      } finally {
        unsubscribeFromErrors();
        set({ pendingChange: undefined });
      }
    }

    async function confirmChange(
      change: 'sleep' | 'wake',
      prompt: 'sleepPrompt' | 'wakePrompt' | 'asleepPrompt',
    ): Promise<boolean> {
      const client = session.getState().getClient();
      const isConfirmed = await requestConfirmation({
        title: { key: `power.${prompt}.title` },
        message: { key: `power.${prompt}.message` },
        confirmLabel: { key: `power.${change}` },
      });
      // The answer applies only to the connection that it was asked about.
      return isConfirmed && session.getState().client === client && applyChange(change);
    }

    return {
      pendingChange: undefined,
      setAutonomousLife: (isEnabled) => applyChange(isEnabled ? 'lifeOn' : 'lifeOff'),
      requestMotorChange: (change) => confirmChange(change, `${change}Prompt`),
      async ensureAwake() {
        const { pendingChange, canMoveJoints } = get();
        if (!pendingChange) return canMoveJoints() || confirmChange('wake', 'asleepPrompt');
        showInfoMessage({ key: `power.pending.${pendingChange}` });
        return false;
      },
      canMoveJoints: () => session.getState().robotState?.awake === true && !get().pendingChange,
    };
  });
}
