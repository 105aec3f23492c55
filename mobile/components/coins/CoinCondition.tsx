import type { ReactElement } from 'react';

import Text from '@/components/ui/Text';
import type { Coin } from '@/domain/journey';
import { useLocale, type Locale } from '@/hooks/useLocale';

function describeCondition(coin: Coin, { t, formatter }: Locale): string {
  switch (coin.conditionType) {
    case 'complete':
    case 'completeHero':
      return t(`collection.condition.${coin.conditionType}`);
    case 'withinDays':
    case 'dawnWalks':
      return t(`collection.condition.${coin.conditionType}`, { count: coin.conditionValue });
    case 'singleDayDistance':
      return t('collection.condition.singleDayDistance', {
        distance: formatter.formatDistance(coin.conditionValue * 1000),
      });
  }
}

/** How an earned coin was earned. */
export default function CoinCondition({ coin }: { coin: Coin }): ReactElement {
  return (
    <Text variant="story" tone="muted" className="-mt-2 text-center">
      {describeCondition(coin, useLocale())}
    </Text>
  );
}
