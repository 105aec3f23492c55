import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import { getSightsBetween } from '@/domain/progress';
import type { RouteStage } from '@/domain/route';
import { isUnfinished, type Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';

type Props = { run: Run; stage: RouteStage };

/** A stage's story once its milestone is reached, and the sights passed on it so far. */
export default function StageStory({ run, stage }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const sights = getSightsBetween(
    getRunRoute(run),
    stage.startM,
    Math.min(run.progressM, stage.endM),
  );
  const distance = formatter.formatRemainingDistance(stage.endM - run.progressM);

  return (
    <View className="gap-4">
      {run.progressM >= stage.endM ? (
        <Text variant="story">{stage.story[language]}</Text>
      ) : (
        <Text tone="muted">
          {isUnfinished(run)
            ? `${t('run.toGo', { distance })}. ${t('map.storyAhead')}`
            : t('map.storyNotReached')}
        </Text>
      )}
      {sights.length > 0 && (
        <View className="gap-3 rounded-2xl bg-background p-4">
          <Text variant="section" tone="muted" role="heading">
            {t('map.sight')}
          </Text>
          {sights.map(({ id, name, text }) => (
            <View key={id} accessible className="gap-0.5">
              <Text variant="label">{name[language]}</Text>
              <Text variant="caption" tone="muted">
                {text[language]}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
