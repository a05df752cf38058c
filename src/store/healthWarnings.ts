import { isBatteryLow } from '@/lib/robot/health';

import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

/** Shows one warning when the battery becomes low, and one when the link becomes slow. */
export function registerHealthWarnings(session: SessionStore, messages: MessageStore): void {
  const { showFailure } = messages.getState();
  session.subscribe((state, previousState) => {
    if (state.linkQuality === 'slow' && previousState.linkQuality !== 'slow') {
      // A failed command explains more than this warning, which the header repeats.
      if (!messages.getState().message?.isFailure) showFailure({ key: 'health.slowLinkWarning' });
    }
    const wasBatteryLow = isBatteryLow(previousState.robotState?.batteryPercent);
    if (isBatteryLow(state.robotState?.batteryPercent) && !wasBatteryLow) {
      showFailure({ key: 'health.lowBatteryWarning' });
    }
  });
}
