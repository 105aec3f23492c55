import type { ReactElement } from 'react';

import { illustrations } from '@/assets/illustrations';
import Banner from '@/components/ui/Banner';
import { useAppActions, useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useManualRefresh } from '@/hooks/useManualRefresh';

import HealthBanner from './HealthBanner';

export default function TodayNotices(): ReactElement {
  const actions = useAppActions();
  const { t } = useLocale();
  const { startRefresh } = useManualRefresh();
  const hasLapseNotice = useAppState((state) => state.hasLapseNotice);
  const hasWriteFailed = useAppState((state) => state.hasWriteFailed);
  const recoveryNotice = useAppState((state) => state.recoveryNotice);

  return (
    <>
      <HealthBanner />
      {hasWriteFailed && (
        <Banner
          image={illustrations.fault}
          title={t('today.writeFailedTitle')}
          body={t('today.writeFailedBody')}
          action={{ label: t('common.tryAgain'), onPress: startRefresh }}
        />
      )}
      {recoveryNotice && (
        <Banner
          image={illustrations.fault}
          title={t(`today.${recoveryNotice}Title`)}
          body={t(`today.${recoveryNotice}Body`)}
          action={{ label: t('common.dismiss'), onPress: actions.dismissRecoveryNotice }}
        />
      )}
      {hasLapseNotice && (
        <Banner
          image={illustrations.resting}
          title={t('today.lapseTitle')}
          body={t('today.lapseBody')}
          action={{ label: t('common.dismiss'), onPress: actions.dismissLapseNotice }}
        />
      )}
    </>
  );
}
