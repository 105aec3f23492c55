import type { ReactElement } from 'react';
import { View } from 'react-native';

import { coinImages } from '@/assets/coins';
import CoinCondition from '@/components/coins/CoinCondition';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import { getCoin } from '@/content/catalog';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';

import AwardArt from './AwardArt';

type Props = { coinId: string; onClose: () => void };

export default function SecretCoinSheet({ coinId, onClose }: Props): ReactElement {
  const { openCollection } = useDestinations();
  const { t, language } = useLocale();
  const coin = getCoin(coinId);

  const viewCollection = (): void => {
    onClose();
    openCollection();
  };

  return (
    <Sheet
      art={<AwardArt journeyId={coin.journeyId} awardImages={[coinImages[coin.id]]} />}
      eyebrow={t('celebration.secretFound')}
      title={coin.name[language]}
      onClose={onClose}
    >
      <CoinCondition coin={coin} />
      <View className="mt-1 gap-2.5">
        <Button label={t('celebration.viewCollection')} onPress={viewCollection} />
        <Button label={t('celebration.keepWalking')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
