import type { ReactElement } from 'react';
import { View } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import StatusMessage from '@/components/ui/StatusMessage';
import Text from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { usePaywall } from '@/hooks/usePaywall';

/** The store's price with Subscribe and Restore, and the outcome of the latest attempt. */
export default function PurchasePanel(): ReactElement {
  const { t } = useLocale();
  const { offer, notice, busyAction, reloadOffer, purchaseSubscription, restorePurchases } =
    usePaywall();

  if (offer === 'unavailable') {
    return (
      <Banner
        image={illustrations.storeClosed}
        title={t('paywall.unavailableTitle')}
        body={t('paywall.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: reloadOffer }}
        background="background"
      />
    );
  }

  const isLoading = offer === 'loading';
  return (
    <View className="gap-2.5">
      {isLoading ? (
        <Text tone="muted" className="py-0.5 text-center">
          {t('paywall.loading')}
        </Text>
      ) : (
        <Text variant="heading" className="text-center">
          {t('paywall.price', {
            price: offer.price,
            period: t(`paywall.period.${offer.period.unit}`, { count: offer.period.count }),
          })}
        </Text>
      )}
      {notice && (
        <StatusMessage
          message={t(`paywall.${notice}`)}
          isError={notice === 'failed' || notice === 'unavailable'}
        />
      )}
      <Button
        label={t('paywall.subscribe')}
        isBusy={isLoading || busyAction === 'purchase'}
        isDisabled={notice === 'pending' || busyAction === 'restore'}
        onPress={purchaseSubscription}
      />
      <Button
        label={t('paywall.restore')}
        variant="secondary"
        size="small"
        isBusy={busyAction === 'restore'}
        isDisabled={busyAction === 'purchase'}
        onPress={restorePurchases}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t('paywall.renewal')}
      </Text>
    </View>
  );
}
