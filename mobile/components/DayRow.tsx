import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import { getJourney } from '@/content/catalog';
import type { DailyCredit } from '@/domain/run';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';

/** One day's steps and distance, and what they added to each run. */
export default function DayRow({ day }: { day: DailyCredit }): ReactElement {
  const { t, language, formatter } = useLocale();
  const creditedRuns = useAppState((state) => state.runs).filter(
    ({ id }) => day.creditedTo[id] > 0,
  );
  const stepCount = Math.round(day.steps);
  const facts = [
    t('counting.steps', { count: stepCount, steps: formatter.formatInteger(stepCount) }),
    ...(day.isEstimated && day.distanceM > 0 ? [t('counting.estimated')] : []),
  ];

  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{formatter.formatLocalDate(day.date, 'weekdayShort')}</Text>
        <Text variant="label">{formatter.formatDistance(day.distanceM)}</Text>
      </View>
      <Text variant="caption" tone="muted">
        {facts.join(' · ')}
      </Text>
      {creditedRuns.map(({ id, journeyId }) => (
        <Text key={id} variant="caption" tone="accent">
          {t('counting.added', {
            distance: formatter.formatDistance(day.creditedTo[id]),
            title: getJourney(journeyId).title[language],
          })}
        </Text>
      ))}
      {creditedRuns.length === 0 && day.distanceM > 0 && (
        <Text variant="caption" tone="muted">
          {t('counting.addedNothing')}
        </Text>
      )}
    </View>
  );
}
