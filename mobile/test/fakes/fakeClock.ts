import type { Instant } from '@/domain/run';

export type FakeClockState = { now: Instant };

/** A clock that moves only when told to. */
export function createFakeClock(initialNow: Instant | string) {
  let now = new Date(initialNow).getTime();
  return {
    getNow: (): Instant => now,
    setNow(instant: Instant | string): void {
      now = new Date(instant).getTime();
    },
    advance(durationMs: number): void {
      now += Math.round(durationMs);
    },
    exportState: (): FakeClockState => ({ now }),
    restoreState(state: FakeClockState): void {
      now = state.now;
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
