import { addCelebrations } from '@/domain/celebrations';
import { awardCoins } from '@/domain/coins';
import { creditRun } from '@/domain/crediting';
import { recordMeasurement } from '@/domain/dayMeasurement';
import type { Route } from '@/domain/route';
import type { Instant } from '@/domain/run';

import { markChanged, type AppData, type CoinEntry, type RunEntry } from './appData';
import type { HealthRead } from './readDays';
import { putRunEntries } from './runEntries';

export type CreditTarget = { entry: RunEntry; route: Route };

function creditTarget(
  data: AppData,
  { entry, route }: CreditTarget,
  { measurements, failedDay }: HealthRead,
  now: Instant,
): AppData {
  const totalM = route.totalM;
  const { tracked, days } = creditRun({
    tracked: entry,
    days: data.days,
    measurements,
    totalM,
    now,
  });
  const { run } = tracked;
  const earnedCoins = data.coins.map(({ coin }) => coin);
  const awardedCoins = awardCoins({ run, coins: route.journey.coins, earnedCoins, days, now });
  if (tracked === entry && awardedCoins.length === 0 && entry.unreadSince === null) {
    return data;
  }

  const creditedEntry: RunEntry = {
    ...tracked,
    unreadSince:
      entry.unreadSince === null || failedDay === null
        ? null
        : Math.max(entry.unreadSince, failedDay.startsAt),
    syncMark: run === entry.run ? entry.syncMark : markChanged(entry.syncMark),
  };
  const newCoins = awardedCoins.map((coin): CoinEntry => ({ coin, syncMark: 'unsent' }));
  return {
    ...putRunEntries(data, [creditedEntry]),
    days,
    coins: newCoins.length > 0 ? [...data.coins, ...newCoins] : data.coins,
    celebrations: addCelebrations(data.celebrations, {
      run,
      route,
      previousProgressM: entry.run.progressM,
      awardedCoinIds: awardedCoins.map(({ coinId }) => coinId),
    }),
  };
}

/** Records the days read, then credits each target and adds its coins and celebrations. */
export function applyMeasurements(
  data: AppData,
  targets: CreditTarget[],
  read: HealthRead,
  now: Instant,
): AppData {
  const days = read.measurements.reduce(recordMeasurement, data.days);
  return targets.reduce((result, target) => creditTarget(result, target, read, now), {
    ...data,
    days,
  });
}
