import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import type { Journey } from '@/domain/journey';
import { useLocale } from '@/hooks/useLocale';

import CoinRow from './CoinRow';

type Props = { quest: Journey; earnedCount: number };

export default function QuestCoinsCard({ quest, earnedCount }: Props): ReactElement {
  const { t, language } = useLocale();
  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View className="flex-row items-baseline gap-3">
        <Text variant="heading" role="heading" className="flex-1">
          {quest.title[language]}
        </Text>
        <Text variant="caption" tone="muted">
          {t('collection.earnedOfTotal', { earned: earnedCount, total: quest.coins.length })}
        </Text>
      </View>
      <CoinRow coins={quest.coins} />
    </View>
  );
}
