import { getCreditedDays, getWalkedAt } from './crediting';
import { getDayAt } from './dayHistory';
import type { Coin, CoinCondition } from './journey';
import { countDaysBetween } from './localDate';
import type { DailyCredit, EarnedCoin, Instant, Run } from './run';

const DAWN_WALK_STEPS = 1_000;

/** Counts both the first and the last day, as the Journey complete sheet does. */
function countCalendarDays(days: DailyCredit[], startsAt: Instant, endsAt: Instant): number {
  return countDaysBetween(getDayAt(days, startsAt).date, getDayAt(days, endsAt).date) + 1;
}

function isConditionMet(condition: CoinCondition, run: Run, days: DailyCredit[]): boolean {
  switch (condition.conditionType) {
    case 'complete':
      return run.state === 'completed';
    case 'completeHero':
      return run.state === 'completed' && run.mode === 'hero';
    case 'withinDays':
      return (
        run.completedAt !== null &&
        countCalendarDays(days, run.startedAt, run.completedAt) <= condition.conditionValue
      );
    case 'dawnWalks':
      return (
        getCreditedDays(days, run).filter((day) => day.dawnSteps >= DAWN_WALK_STEPS).length >=
        condition.conditionValue
      );
    case 'singleDayDistance':
      return getCreditedDays(days, run).some(
        (day) => day.distanceM >= condition.conditionValue * 1_000,
      );
  }
}

type AwardInput = {
  run: Run;
  /** The coins of the run's journey. */
  coins: Coin[];
  earnedCoins: EarnedCoin[];
  days: DailyCredit[];
  now: Instant;
};

/** Returns the coins whose condition `run` meets and that have not been earned before. */
export function awardCoins({ run, coins, earnedCoins, days, now }: AwardInput): EarnedCoin[] {
  return coins
    .filter((coin) => !earnedCoins.some(({ coinId }) => coinId === coin.id))
    .filter((coin) => isConditionMet(coin, run, days))
    .map((coin) => ({
      coinId: coin.id,
      earnedAt: run.completedAt ?? getWalkedAt(getCreditedDays(days, run), now),
      activeJourneyId: run.id,
    }));
}
