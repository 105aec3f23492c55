import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { Coin } from '@/domain/journey';
import { useIsLargeText, useScreenSize } from '@/hooks/useScreenSize';

import CoinSlot from './CoinSlot';

const CARD_PADDING = 16;
const SLOT_GAP = 4;
const MIN_SLOT_WIDTH = 68;

/** A quest's coin slots, for a full-width card. They wrap to two columns when too narrow. */
export default function CoinRow({ coins }: { coins: Coin[] }): ReactElement {
  const rowWidth = useScreenSize().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const isLargeText = useIsLargeText();
  const columnCount = isLargeText || rowWidth / coins.length < MIN_SLOT_WIDTH ? 2 : coins.length;
  const slotWidth = Math.floor((rowWidth - SLOT_GAP * (columnCount - 1)) / columnCount);
  return (
    <View className="flex-row flex-wrap justify-center gap-y-3" style={{ columnGap: SLOT_GAP }}>
      {coins.map((coin) => (
        <CoinSlot key={coin.id} coin={coin} width={slotWidth} />
      ))}
    </View>
  );
}
