import type { ReactElement } from 'react';
import { View } from 'react-native';

import CoinCondition from '@/components/coins/CoinCondition';
import CoinFace from '@/components/coins/CoinFace';
import Entrance from '@/components/ui/Entrance';
import Row from '@/components/ui/Row';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { getJourney } from '@/content/catalog';
import type { Coin } from '@/domain/journey';
import { useCoinStatus } from '@/hooks/useCoinStatus';
import { useLocale } from '@/hooks/useLocale';

type Props = { coin: Coin; onClose: () => void };

export default function CoinSheet({ coin, onClose }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const { earnedAt, name } = useCoinStatus(coin);
  const isEarned = earnedAt !== undefined;

  return (
    <Sheet
      art={
        <View className="-mb-3 items-center pt-9">
          <Entrance effect="reveal">
            <CoinFace coin={coin} isEarned={isEarned} size={168} />
          </Entrance>
        </View>
      }
      eyebrow={t(`collection.variant.${coin.variant}`)}
      title={name}
      onClose={onClose}
    >
      {isEarned ? (
        <CoinCondition coin={coin} />
      ) : (
        <Text variant="story" tone="muted" className="-mt-2 text-center">
          {t(`collection.hint.${coin.variant}`)}
        </Text>
      )}
      <View className="rounded-card bg-background py-1">
        <Row
          icon="map"
          label={t('collection.journeyLabel')}
          value={getJourney(coin.journeyId).title[language]}
        />
        <Row
          icon="calendar"
          label={t(isEarned ? 'collection.dateLabel' : 'collection.notEarned')}
          value={isEarned ? formatter.formatDate(earnedAt, 'long') : undefined}
        />
      </View>
    </Sheet>
  );
}
