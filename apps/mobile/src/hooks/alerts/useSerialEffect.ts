import { useEffect, useRef } from "react";

import { MINUTE_MS, SECOND_MS } from "@/utilities/time/duration";

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/**
 * Runs `task` whenever it or `rerunKey` changes, and retries it with backoff while it rejects.
 * Tasks never overlap, and one that is replaced before its turn is skipped, so the newest always runs last.
 */
export function useSerialEffect(task: () => Promise<void>, rerunKey?: string | number): void {
  const queue = useRef(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function enqueueTask(retryDelayMs: number): void {
      queue.current = queue.current
        .then(() => (isCurrent ? task() : undefined))
        .catch(() => {
          if (!isCurrent) return;
          retryTimer = setTimeout(
            () => enqueueTask(Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)),
            retryDelayMs
          );
        });
    }

    enqueueTask(FIRST_RETRY_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [task, rerunKey]);
}
