import type { ReactElement } from 'react';
import { View } from 'react-native';

import { coinImages, coinSilhouettes } from '@/assets/coins';
import Icon from '@/components/ui/Icon';
import Picture from '@/components/ui/Picture';
import type { Coin } from '@/domain/journey';
import { useTheme } from '@/hooks/useTheme';

type Props = { coin: Coin; isEarned: boolean; size: number };

/** The coin itself, or its empty slot: a silhouette, or a question mark for a secret. */
export default function CoinFace({ coin, isEarned, size }: Props): ReactElement {
  const { colors } = useTheme();
  const frame = { width: size, height: size };
  if (isEarned) {
    return <Picture source={coinImages[coin.id]} style={frame} />;
  }
  return (
    <View aria-hidden className="items-center justify-center" style={frame}>
      <View className="absolute h-[88%] w-[88%] rounded-full bg-raised" />
      <View className="absolute h-[72%] w-[72%] rounded-full border-[1.5px] border-muted opacity-30" />
      <View className="opacity-50">
        {coin.variant === 'secret' ? (
          <Icon name="help" size={size * 0.36} tone="muted" />
        ) : (
          <Picture source={coinSilhouettes[coin.id]} tintColor={colors.muted} style={frame} />
        )}
      </View>
    </View>
  );
}
