import type { ModelContext } from '../context';
import type { Rules } from '../events';

/** The operator is told that a command failed only if the link or the robot made it fail. */
export function createMessageRules(context: ModelContext): Rules {
  let mayHaveRefused = false;

  return {
    onDisturbance(_durationMs, options) {
      if (options?.mayRefuse) mayHaveRefused = true;
    },
    onErrorMessage(textKey) {
      if (!textKey.startsWith('errors.')) return;
      const isDisturbed = !context.isUndisturbedSince(Date.now());
      const hasCause = isDisturbed && (mayHaveRefused || !textKey.startsWith('errors.refused'));
      context.checkRule(hasCause, `The message with textKey=${textKey} has no cause`);
    },
  };
}
