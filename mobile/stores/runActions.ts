import { getJourney } from '@/content/catalog';
import { findUnfinishedRun, isHeroModeAvailable, requiresVoyager } from '@/domain/availability';
import { isUnfinished, type Run } from '@/domain/run';
import { abandonRun, createRun, pauseRun, resumeRun } from '@/domain/runLifecycle';
import { hasSlotToResume, hasSlotToStart } from '@/domain/slots';

import type { AppActions } from './appState';
import { putEditedRuns } from './runEntries';
import type { StoreContext } from './storeContext';

type RunActions = Pick<
  AppActions,
  'startRun' | 'pauseRun' | 'resumeRun' | 'abandonRun' | 'setWidgetRun' | 'markProgressViewed'
>;

/** `onEdit` is called after each change to a record that syncs. */
export function createRunActions(context: StoreContext, onEdit: () => void): RunActions {
  const { getNow, createUuid } = context.services;

  function findRun(runId: string): Run | undefined {
    return context.getState().runs.findLast(({ id }) => id === runId);
  }

  function putRun(run: Run): void {
    context.updateData((data) => putEditedRuns(data, [run]));
    onEdit();
  }

  return {
    startRun({ journeyId, mode, extended }) {
      const { runs, entitlement } = context.getState();
      const journey = getJourney(journeyId);
      const options = { journeyId, mode, extended: extended && journey.extendedStages.length > 0 };
      const unfinishedRun = findUnfinishedRun(runs, journeyId);
      if (unfinishedRun) {
        return { kind: 'alreadyUnfinished', runId: unfinishedRun.id };
      }
      if (mode === 'hero' && !isHeroModeAvailable(journey, runs)) {
        return { kind: 'needsNormalCompletion' };
      }
      if (requiresVoyager(journey, options) && !entitlement.voyager) {
        return { kind: 'needsVoyager' };
      }
      if (!hasSlotToStart(runs, entitlement)) {
        return { kind: 'needsSlot' };
      }
      const run = createRun(createUuid().toLowerCase(), options, getNow());
      putRun(run);
      return { kind: 'started', runId: run.id };
    },

    pauseRun(runId) {
      const run = findRun(runId);
      if (run?.state === 'active') {
        putRun(pauseRun(run, 'user', getNow()));
      }
    },

    resumeRun(runId) {
      const { runs, entitlement } = context.getState();
      const run = findRun(runId);
      if (run?.state !== 'paused') {
        // A repeated tap, or a sync that already resumed or ended the run, leaves nothing to do.
        return 'resumed';
      }
      if (requiresVoyager(getJourney(run.journeyId), run) && !entitlement.voyager) {
        return 'needsVoyager';
      }
      if (!hasSlotToResume(runs, entitlement)) {
        return 'needsSlot';
      }
      putRun(resumeRun(run, getNow()));
      return 'resumed';
    },

    abandonRun(runId) {
      const run = findRun(runId);
      if (run && isUnfinished(run)) {
        putRun(abandonRun(run, getNow()));
      }
    },

    setWidgetRun(runId) {
      context.updateData((data) => ({ ...data, widgetRunId: runId }));
    },

    markProgressViewed(runId, progressM) {
      const isUnchanged = context.getState().viewedProgressM[runId] === progressM;
      if (isUnchanged || !findRun(runId) || !Number.isFinite(progressM)) {
        return;
      }
      context.updateData((data) => ({
        ...data,
        viewedProgress: [
          ...data.viewedProgress.filter((entry) => entry.runId !== runId),
          { runId, progressM },
        ],
      }));
    },
  };
}
