import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';

export default function SubscriptionSection(): ReactElement {
  const { services } = useAppStore();
  const { openSheet } = useSheets();
  const { t, formatter } = useLocale();
  const { voyager, expiresAt } = useAppState((state) => state.entitlement);

  const manageSubscription = (): void => {
    services.billing
      .openSubscriptionManagement()
      .catch(() => showToast(t('paywall.unavailableTitle'), 'error'));
  };

  if (!voyager) {
    return (
      <Section title={t('settings.subscription')}>
        <Row icon="walk" label={t('settings.freePlan')} hint={t('settings.freePlanHint')} />
        <Row
          icon="compass"
          label={t('slot.upgrade')}
          onPress={() => openSheet({ kind: 'paywall' })}
        />
      </Section>
    );
  }
  return (
    <Section title={t('settings.subscription')}>
      <Row
        icon="compass"
        label={t('common.voyager')}
        value={t('settings.voyagerActive')}
        hint={
          expiresAt === null
            ? undefined
            : t('settings.voyagerUntil', { date: formatter.formatDate(expiresAt, 'long') })
        }
      />
      <Row
        icon="card"
        label={t('settings.manage')}
        trailingIcon="open-outline"
        onPress={manageSubscription}
      />
    </Section>
  );
}
