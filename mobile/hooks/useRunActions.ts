import { impactAsync } from 'expo-haptics';

import { showToast } from '@/components/ui/toasts';
import { getJourney } from '@/content/catalog';
import type { Run, RunOptions } from '@/domain/run';

import { useAppActions } from './useAppStore';
import { useDestinations } from './useDestinations';
import { useLocale } from './useLocale';
import { useMenu, type MenuItem } from './useMenu';
import { useSheets } from './useSheets';

type RunActions = {
  /** Opens the Paywall or the slot sheet when needed, and continues once either is resolved. */
  startRun(options: RunOptions, onStarted?: () => void): void;
  /** Returns Pause for an active run and Resume for a paused one. */
  getToggleItem(run: Run): MenuItem;
  getAbandonItem(run: Run, onAbandoned?: () => void): MenuItem;
};

export function useRunActions(): RunActions {
  const actions = useAppActions();
  const { openSheet, closeAllSheets } = useSheets();
  const { openRun } = useDestinations();
  const { t, language } = useLocale();
  const showMenu = useMenu();

  function startRun(options: RunOptions, onStarted?: () => void): void {
    const onRetry = (): void => startRun(options, onStarted);
    const outcome = actions.startRun(options);
    if (outcome.kind === 'needsVoyager') {
      openSheet({ kind: 'paywall', onSubscribed: onRetry });
    } else if (outcome.kind === 'needsSlot') {
      openSheet({ kind: 'slot', reason: 'start', journeyId: options.journeyId, onRetry });
    } else if ('runId' in outcome) {
      void impactAsync();
      onStarted?.();
      closeAllSheets();
      openRun(outcome.runId);
    }
  }

  function resumeRun(run: Run): void {
    const onRetry = (): void => resumeRun(run);
    const outcome = actions.resumeRun(run.id);
    if (outcome === 'needsVoyager') {
      openSheet({ kind: 'paywall', onSubscribed: onRetry });
    } else if (outcome === 'needsSlot') {
      openSheet({ kind: 'slot', reason: 'resume', journeyId: run.journeyId, onRetry });
    } else {
      closeAllSheets();
      showToast(t('run.resumedToast'));
    }
  }

  function pauseRun(run: Run): void {
    actions.pauseRun(run.id);
    showToast(t('run.pausedToast'));
  }

  function confirmAbandon(run: Run, onAbandoned?: () => void): void {
    const abandonRun = (): void => {
      actions.abandonRun(run.id);
      showToast(t('run.abandonedToast'));
      onAbandoned?.();
    };
    showMenu({
      title: t('run.abandonTitle', { title: getJourney(run.journeyId).title[language] }),
      message: t('run.abandonBody'),
      items: [{ label: t('run.abandonConfirm'), isDestructive: true, onSelect: abandonRun }],
    });
  }

  return {
    startRun,
    getToggleItem: (run) =>
      run.state === 'paused'
        ? { label: t('run.resume'), onSelect: () => resumeRun(run) }
        : { label: t('run.pause'), onSelect: () => pauseRun(run) },
    getAbandonItem: (run, onAbandoned) => ({
      label: t('run.abandon'),
      isDestructive: true,
      onSelect: () => confirmAbandon(run, onAbandoned),
    }),
  };
}
