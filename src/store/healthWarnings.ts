import { createHealthMonitor, type HealthMonitor } from '@/lib/session/healthMonitor';

import type { MessageStore } from './messageStore';

/** Returns a health monitor whose warnings are messages. */
export function createHealthWarnings(messages: MessageStore): HealthMonitor {
  const { dismissTopic, showErrorMessage } = messages.getState();

  return createHealthMonitor({
    showWarning(warning) {
      if (messages.getState().message?.isError) return false;
      showErrorMessage({ key: `health.warnings.${warning.type}`, values: warning }, warning.type);
      return true;
    },
    dismissWarning: dismissTopic,
  });
}
