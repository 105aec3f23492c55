import type { ReactElement } from 'react';
import { View } from 'react-native';

import LandmarkScene from '@/components/scene/LandmarkScene';
import Button from '@/components/ui/Button';
import Entrance from '@/components/ui/Entrance';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import type { Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';

type Props = { run: Run; firstStageIndex: number; lastStageIndex: number; onClose: () => void };

/** Tells the story of every stage passed, in order, under the latest landmark. */
export default function StageCompleteSheet({
  run,
  firstStageIndex,
  lastStageIndex,
  onClose,
}: Props): ReactElement {
  const { t, language } = useLocale();
  const { journey, stages } = getRunRoute(run);
  const passedStages = stages.slice(firstStageIndex, lastStageIndex + 1);
  const latestStage = stages[lastStageIndex];
  const isSingle = passedStages.length === 1;

  return (
    <Sheet
      art={<LandmarkScene journey={journey} center={latestStage.landmark} />}
      eyebrow={
        isSingle
          ? t('celebration.stageComplete')
          : t('celebration.stagesComplete', { count: passedStages.length })
      }
      title={latestStage.name[language]}
      actions={<Button label={t('celebration.keepWalking')} onPress={onClose} />}
      onClose={onClose}
    >
      {passedStages.map(({ id, name, story }, index) => (
        <Entrance key={id} index={index + 2}>
          <View className="gap-1">
            {!isSingle && (
              <Text variant="subheading" tone="accent" role="heading">
                {name[language]}
              </Text>
            )}
            <Text variant="story">{story[language]}</Text>
          </View>
        </Entrance>
      ))}
    </Sheet>
  );
}
