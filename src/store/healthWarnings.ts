import type { LocalizedText } from '@/i18n/localizedText';
import { isBatteryLow } from '@/lib/robot/health';

import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

/** Shows one warning when the battery becomes low, and one when the link becomes slow. */
export function registerHealthWarnings(session: SessionStore, messages: MessageStore): void {
  function showWarning(text: LocalizedText): void {
    // The header keeps showing both conditions, so a warning never replaces a failure.
    if (!messages.getState().message?.isError) messages.getState().showErrorMessage(text);
  }

  session.subscribe((state, previousState) => {
    if (state.linkQuality === 'slow' && previousState.linkQuality !== 'slow') {
      showWarning({ key: 'health.slowLinkWarning' });
    }
    const wasBatteryLow = isBatteryLow(previousState.robotState?.batteryPercent);
    if (isBatteryLow(state.robotState?.batteryPercent) && !wasBatteryLow) {
      showWarning({ key: 'health.lowBatteryWarning' });
    }
  });
}
