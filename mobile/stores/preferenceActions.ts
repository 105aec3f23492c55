import { getEditTimestamp } from '@/domain/run';

import type { AppData } from './appData';
import type { AppActions } from './appState';
import type { StoreContext } from './storeContext';

type PreferenceActions = Pick<
  AppActions,
  | 'completeOnboarding'
  | 'dismissCelebration'
  | 'dismissLapseNotice'
  | 'dismissRecoveryNotice'
  | 'updateSettings'
  | 'setStageNoticeEnabled'
>;

/** `onEdit` is called after each change to a record that syncs. */
export function createPreferenceActions(
  context: StoreContext,
  onEdit: () => void,
): PreferenceActions {
  const { getNow, notifications } = context.services;

  function setData(changes: Partial<AppData>): void {
    context.updateData((data) => ({ ...data, ...changes }));
  }

  return {
    completeOnboarding: () => setData({ hasOnboarded: true }),
    dismissLapseNotice: () => setData({ hasLapseNotice: false }),
    dismissRecoveryNotice: () => setData({ recoveryNotice: null }),

    dismissCelebration(celebrationId) {
      const { celebrations } = context.getData();
      setData({ celebrations: celebrations.filter(({ id }) => id !== celebrationId) });
    },

    updateSettings(changes) {
      const { settings } = context.getData();
      const {
        units = settings.units,
        language = settings.language,
        appearance = settings.appearance,
      } = changes;
      const updatedAt = getEditTimestamp(settings.updatedAt, getNow());
      setData({ settings: { units, language, appearance, updatedAt }, areSettingsSynced: false });
      onEdit();
    },

    async setStageNoticeEnabled(isEnabled) {
      const isStageNoticeEnabled =
        isEnabled && (await notifications.requestPermission().catch(() => false));
      setData({ isStageNoticeEnabled });
      return isStageNoticeEnabled;
    },
  };
}
