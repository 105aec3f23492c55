import type { Coin } from '@/domain/journey';
import type { Instant } from '@/domain/run';

import { useAppState } from './useAppStore';
import { useLocale } from './useLocale';

type CoinStatus = {
  earnedAt: Instant | undefined;
  /** "???" for a secret that is not earned. */
  name: string;
};

export function useCoinStatus(coin: Coin): CoinStatus {
  const { t, language } = useLocale();
  const earnedAt = useAppState(
    (state) => state.earnedCoins.find(({ coinId }) => coinId === coin.id)?.earnedAt,
  );
  const isHidden = coin.variant === 'secret' && earnedAt === undefined;
  return { earnedAt, name: isHidden ? t('collection.hidden') : coin.name[language] };
}
