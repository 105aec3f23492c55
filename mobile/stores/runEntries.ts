import { findJourney } from '@/content/catalog';
import { removeStageCelebration } from '@/domain/celebrations';
import { trackRun } from '@/domain/crediting';
import { getRoute, type Route } from '@/domain/route';
import { isUnfinished, type Run } from '@/domain/run';

import { markChanged, type AppData, type RunEntry } from './appData';

/** Returns undefined for a journey, or an extension of one, that only a later release knows. */
export function findRunRoute(run: Run): Route | undefined {
  const journey = findJourney(run.journeyId);
  const isKnown = journey && (!run.extended || journey.extendedStages.length > 0);
  return isKnown ? getRoute(journey, run) : undefined;
}

export function getKnownRuns(entries: RunEntry[]): Run[] {
  return entries.map(({ run }) => run).filter(findRunRoute);
}

export function getRunEntries(data: AppData): RunEntry[] {
  return [...data.finishedRuns, ...data.unfinishedRuns];
}

/** Replaces, appends or removes `changed` in `list`, which holds finished or unfinished runs. */
function updateList(list: RunEntry[], changed: RunEntry[], holdsUnfinished: boolean): RunEntry[] {
  const entriesById = new Map(list.map((entry) => [entry.run.id, entry]));
  for (const entry of changed) {
    if (isUnfinished(entry.run) === holdsUnfinished) {
      entriesById.set(entry.run.id, entry);
    } else {
      entriesById.delete(entry.run.id);
    }
  }
  return [...entriesById.values()];
}

/** Inserts or replaces `entries`. A finished run never becomes unfinished again. */
export function putRunEntries(data: AppData, entries: RunEntry[]): AppData {
  if (entries.length === 0) {
    return data;
  }
  const finished = entries.filter(({ run }) => !isUnfinished(run));
  return {
    ...data,
    unfinishedRuns: updateList(data.unfinishedRuns, entries, true),
    finishedRuns:
      finished.length > 0 ? updateList(data.finishedRuns, finished, false) : data.finishedRuns,
    celebrations: finished.reduce(
      (celebrations, { run }) => removeStageCelebration(celebrations, run.id),
      data.celebrations,
    ),
  };
}

/** Stores local edits of unfinished runs, or new runs, and queues them for sync. */
export function putEditedRuns(data: AppData, runs: Run[]): AppData {
  return putRunEntries(
    data,
    runs.map((run): RunEntry => {
      const entry = data.unfinishedRuns.find((candidate) => candidate.run.id === run.id);
      return entry
        ? { ...entry, run, syncMark: markChanged(entry.syncMark) }
        : { ...trackRun(run), syncMark: 'unsent' };
    }),
  );
}
