import type { EarnedCoin, Run } from '@/domain/run';
import { createRun } from '@/domain/runLifecycle';

/** Returns a valid run whose id ends with `serialNumber`. */
export function createTestRun(serialNumber: number, overrides: Partial<Run> = {}): Run {
  const id = `11111111-1111-4111-8111-${String(serialNumber).padStart(12, '0')}`;
  const options = { journeyId: 'camino-sarria', mode: 'normal', extended: false } as const;
  return { ...createRun(id, options, overrides.startedAt ?? 1_780_000_000_000), ...overrides };
}

export function createTestCoin(coinId: string, earnedAt = 1_780_000_000_000): EarnedCoin {
  return { coinId, earnedAt, activeJourneyId: createTestRun(1).id };
}
