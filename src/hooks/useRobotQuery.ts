import { useEffect, useState } from 'react';

import { useMessageStore } from './stores/coreStores';

interface QueryOutcome<Value> {
  /** Undefined until the query has succeeded. */
  value?: Value;
  hasFailed?: boolean;
}

/**
 * Calls `query`, an optional member of the connected robot's client, on mount and for each new
 * connection. A failure is also shown as a message.
 */
export function useRobotQuery<Value>(
  query: (() => Promise<Value>) | undefined,
): QueryOutcome<Value> & { retryQuery: () => void } {
  const handleError = useMessageStore((state) => state.handleError);
  const dismissTopic = useMessageStore((state) => state.dismissTopic);
  const [lastResult, setLastResult] = useState<{
    query: typeof query;
    outcome: QueryOutcome<Value>;
  }>();
  const outcome = lastResult?.query === query ? lastResult?.outcome : undefined;

  useEffect(() => {
    if (!query || outcome) return;
    let isCurrent = true;
    query().then(
      (value) => {
        if (!isCurrent) return;
        setLastResult({ query, outcome: { value } });
        dismissTopic('robotQuery');
      },
      (error: unknown) => {
        if (!isCurrent) return;
        setLastResult({ query, outcome: { hasFailed: true } });
        handleError(error, { topic: 'robotQuery' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [query, outcome, handleError, dismissTopic]);

  return { ...outcome, retryQuery: () => setLastResult(undefined) };
}
