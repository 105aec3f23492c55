import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import Text from '@/components/ui/Text';
import type { Coin } from '@/domain/journey';
import { useCoinStatus } from '@/hooks/useCoinStatus';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';

import CoinFace from './CoinFace';

type Props = { coin: Coin; width: number };

const MAX_COIN_SIZE = 92;

export default function CoinSlot({ coin, width }: Props): ReactElement {
  const { t, formatter } = useLocale();
  const { openSheet } = useSheets();
  const { earnedAt, name } = useCoinStatus(coin);
  const isEarned = earnedAt !== undefined;
  const status = isEarned
    ? t('collection.earnedOn', { date: formatter.formatDate(earnedAt, 'long') })
    : t('collection.notEarned');

  return (
    <Pressable
      role="button"
      aria-label={[name, t(`collection.variant.${coin.variant}`), status].join(', ')}
      onPress={() => openSheet({ kind: 'coin', coin })}
      className="items-center active:opacity-70"
      style={{ width }}
    >
      <CoinFace coin={coin} isEarned={isEarned} size={Math.min(width, MAX_COIN_SIZE)} />
      <Text variant="smallBold" className="mt-1 grow text-center">
        {name}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {isEarned
          ? formatter.formatDate(earnedAt, 'dayMonth')
          : t(`collection.slot.${coin.variant}`)}
      </Text>
    </Pressable>
  );
}
