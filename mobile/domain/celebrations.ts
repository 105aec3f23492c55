import { getStagesBetween } from './progress';
import type { Route } from './route';
import type { Celebration, Run } from './run';

type Advance = { run: Run; route: Route; previousProgressM: number; awardedCoinIds: string[] };

function isStageCelebration(
  celebration: Celebration,
  runId: string,
): celebration is Extract<Celebration, { kind: 'stage' }> {
  return celebration.kind === 'stage' && celebration.runId === runId;
}

export function removeStageCelebration(pending: Celebration[], runId: string): Celebration[] {
  return pending.some((celebration) => isStageCelebration(celebration, runId))
    ? pending.filter((celebration) => !isStageCelebration(celebration, runId))
    : pending;
}

/** A run has at most one pending stage celebration, which grows to cover every stage passed. */
function addStageCelebration(pending: Celebration[], advance: Advance): Celebration[] {
  const { run, route, previousProgressM } = advance;
  const stages = getStagesBetween(route, previousProgressM, run.progressM);
  if (stages.length === 0) {
    return pending;
  }
  const lastStageIndex = stages[stages.length - 1].index;
  const existing = pending.find((celebration) => isStageCelebration(celebration, run.id));
  if (existing) {
    return pending.map((item) => (item === existing ? { ...existing, lastStageIndex } : item));
  }
  const firstStageIndex = stages[0].index;
  const id = `${run.id}:stage:${firstStageIndex}`;
  return [...pending, { id, runId: run.id, kind: 'stage', firstStageIndex, lastStageIndex }];
}

/** Adds the sheets that `advance` is owed. Returns `pending` itself if there are none. */
export function addCelebrations(pending: Celebration[], advance: Advance): Celebration[] {
  const { run, awardedCoinIds } = advance;
  if (run.state === 'completed') {
    return [
      ...removeStageCelebration(pending, run.id),
      { id: `${run.id}:journey`, runId: run.id, kind: 'journey', coinIds: awardedCoinIds },
    ];
  }
  return awardedCoinIds.reduce<Celebration[]>(
    (celebrations, coinId) => [
      ...celebrations,
      { id: `${run.id}:secret:${coinId}`, runId: run.id, kind: 'secret', coinId },
    ],
    addStageCelebration(pending, advance),
  );
}
