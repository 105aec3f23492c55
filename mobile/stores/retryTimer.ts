const FIRST_DELAY_MS = 1_000;

export type RetryTimer = {
  /** Schedules the retry, at twice the previous delay and no sooner than `minimumDelayMs`. */
  schedule(minimumDelayMs?: number): void;
  /** Cancels the retry and returns to the first delay. */
  reset(): void;
};

/** Exponential backoff with up to 25% jitter, so that devices do not retry in step. */
export function createRetryTimer(retry: () => void, maximumDelayMs: number): RetryTimer {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule(minimumDelayMs = 0) {
      clearTimeout(timer);
      timer = setTimeout(retry, Math.max(delayMs * (1 - Math.random() / 4), minimumDelayMs));
      delayMs = Math.min(delayMs * 2, maximumDelayMs);
    },
    reset() {
      clearTimeout(timer);
      delayMs = FIRST_DELAY_MS;
    },
  };
}
