import { shallow } from 'zustand/vanilla/shallow';

import { getDayAt } from '@/domain/dayHistory';
import type { Celebration } from '@/domain/run';
import { buildStageNotice } from '@/services/notification/stageNotice';
import { buildWidgetSnapshot } from '@/widgets/snapshot';

import { selectLanguage, type AppState, type RefreshTrigger } from './appState';
import { creditHealthData } from './creditHealthData';
import { findRunRoute } from './runEntries';
import { createSerialTask } from './serialTask';
import type { StoreContext } from './storeContext';

export type Refresher = {
  /** Checks the entitlement, credits, saves and publishes. One refresh runs at a time. */
  refreshProgress(trigger: RefreshTrigger): Promise<void>;
  /** Publishes the widget snapshot if the change affects it. */
  handleStateChange(state: AppState, previous: AppState): void;
};

type RefresherOptions = { checkEntitlement(): Promise<void>; isForeground(): boolean };

function selectWidgetInputs(state: AppState): unknown[] {
  const { settings, runs, widgetRunId, celebrations, healthStatus } = state;
  const { units, appearance } = settings;
  return [selectLanguage(state), units, appearance, runs, widgetRunId, celebrations, healthStatus];
}

/** Returns the new or extended celebration that deserves the notice: a finish before a stage. */
function findNoticeSubject(before: Celebration[], after: Celebration[]): Celebration | undefined {
  const added = after.filter((celebration) => !before.includes(celebration));
  return added.find(({ kind }) => kind === 'journey') ?? added.find(({ kind }) => kind === 'stage');
}

export function createRefresher(context: StoreContext, options: RefresherOptions): Refresher {
  const { getNow, getDeviceLocale, health, notifications, widget } = context.services;
  const { getData, updateData, getState } = context;
  let queuedTrigger: RefreshTrigger = 'background';
  let isRefreshing = false;

  const publishSnapshot = createSerialTask(async () => {
    try {
      await widget.publishSnapshot(buildWidgetSnapshot(getState(), getNow()));
    } catch (error) {
      console.warn('Failed to publish the widget snapshot', error);
    }
  });

  async function showNotice(celebration: Celebration): Promise<void> {
    try {
      await notifications.showStageNotice(buildStageNotice(getState(), celebration));
    } catch (error) {
      console.warn('Failed to show the stage notice', error);
    }
  }

  const runRefresh = createSerialTask(async () => {
    const trigger = queuedTrigger;
    queuedTrigger = 'background';
    const previousCelebrations = getData().celebrations;

    isRefreshing = true;
    try {
      await options.checkEntitlement();
      const creditContext = { getData, updateData, getNow, health, findRunRoute };
      const hasSucceeded = await creditHealthData(creditContext, trigger);
      context.setTransientState({
        hasReadFailed: !hasSucceeded,
        today: getDayAt(getData().days, getNow()).date,
        deviceLanguage: getDeviceLocale().language,
      });
    } finally {
      isRefreshing = false;
    }
    await context.saveData();
    await publishSnapshot();

    const subject = findNoticeSubject(previousCelebrations, getData().celebrations);
    const isUserAway = trigger === 'background' && !options.isForeground();
    if (subject && isUserAway && getData().isStageNoticeEnabled) {
      await showNotice(subject);
    }
  });

  return {
    refreshProgress(trigger) {
      if (trigger === 'foreground') {
        queuedTrigger = trigger;
      }
      return runRefresh();
    },

    handleStateChange(state, previous) {
      // A refresh publishes once at its end, because iOS rations widget reloads.
      const canPublish = previous.isHydrated && !isRefreshing;
      if (canPublish && !shallow(selectWidgetInputs(state), selectWidgetInputs(previous))) {
        void publishSnapshot();
      }
    },
  };
}
