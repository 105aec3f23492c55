import { Platform } from 'react-native';

import { useAppState, useAppStore } from './useAppStore';
import { useLocale } from './useLocale';

type HealthAccess = {
  statusLabel: string | undefined;
  /** Null while access works or is not yet known. */
  problem: { title: string; body: string; actionLabel: string } | null;
  /** Requests access the first time, and afterwards opens the system screen that controls it. */
  changeAccess(): void;
};

export function useHealthAccess(): HealthAccess {
  const { actions, services } = useAppStore();
  const status = useAppState((state) => state.healthStatus);
  const { t } = useLocale();

  const changeAccess = (): void => {
    void (status === null || status === 'notRequested'
      ? actions.connectHealth()
      : services.health.openSettings(status));
  };

  const statusLabel = status === null ? undefined : t(`health.${status}.status`);
  if (status === null || status === 'granted') {
    return { statusLabel, problem: null, changeAccess };
  }

  const deniedBodyKey = Platform.OS === 'ios' ? 'bodyIos' : 'bodyAndroid';
  const problem = {
    title: t(`health.${status}.title`),
    body: status === 'denied' ? t(`health.denied.${deniedBodyKey}`) : t(`health.${status}.body`),
    actionLabel: t(`health.${status}.action`),
  };
  return { statusLabel, problem, changeAccess };
}
