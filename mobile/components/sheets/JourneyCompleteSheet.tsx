import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { coinImages } from '@/assets/coins';
import { stampImages } from '@/assets/stamps';
import HeroModeButton from '@/components/HeroModeButton';
import LandmarkScene from '@/components/scene/LandmarkScene';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import { countDaysBetween, toLocalDate } from '@/domain/localDate';
import { getEndedAt, type Run } from '@/domain/run';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';

import AwardArt from './AwardArt';

type Props = { run: Run; coinIds: string[]; onClose: () => void };

export default function JourneyCompleteSheet({ run, coinIds, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { openLibrary, openCollection } = useDestinations();
  const { t, language, formatter } = useLocale();
  const { journey, stages, totalM } = getRunRoute(run);
  const lastStage = stages[stages.length - 1];
  const isQuest = journey.kind === 'fantasy';
  const coins = journey.coins.filter(({ id }) => coinIds.includes(id));
  const endingTitle = (run.extended && journey.extendedEndingTitle) || journey.endingTitle;
  const dayCount = countDaysBetween(toLocalDate(run.startedAt), toLocalDate(getEndedAt(run))) + 1;
  const facts = [
    t('celebration.walked', {
      distance: formatter.formatLength(totalM),
      days: t('common.dayCount', { count: Math.max(dayCount, 1) }),
    }),
    ...(isQuest
      ? coins.map(({ name }) => t('celebration.coinEarned', { name: name[language] }))
      : [t('celebration.stampEarned')]),
  ];

  const createCloseHandler = (navigate: () => void) => (): void => {
    onClose();
    navigate();
  };
  const openJournal = (): void => {
    openCollection();
    navigation.navigate('Journal');
  };

  return (
    <Sheet
      art={
        <AwardArt
          journeyId={journey.id}
          scene={
            run.extended ? (
              <LandmarkScene journey={journey} center={lastStage.landmark} />
            ) : undefined
          }
          awardImages={isQuest ? coins.map(({ id }) => coinImages[id]) : [stampImages[journey.id]]}
        />
      }
      eyebrow={t('celebration.journeyComplete')}
      title={endingTitle[language]}
      actions={
        <>
          <Button
            label={t(isQuest ? 'celebration.viewCollection' : 'celebration.viewJournal')}
            onPress={createCloseHandler(isQuest ? openCollection : openJournal)}
          />
          <View className="flex-row flex-wrap gap-2">
            {isQuest && (
              <HeroModeButton journey={journey} extended={run.extended} onStarted={onClose} />
            )}
            <Button
              label={t('celebration.startAnother')}
              variant="secondary"
              size="small"
              onPress={createCloseHandler(openLibrary)}
              className="grow"
            />
          </View>
        </>
      }
      onClose={onClose}
    >
      <View className="-mt-2">
        {facts.map((fact) => (
          <Text key={fact} variant="captionBold" tone="accent" className="text-center">
            {fact}
          </Text>
        ))}
      </View>
      <Text variant="story">{lastStage.story[language]}</Text>
    </Sheet>
  );
}
