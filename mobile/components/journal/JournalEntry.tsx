import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { coinImages } from '@/assets/coins';
import { stampImages } from '@/assets/stamps';
import JourneyHero from '@/components/JourneyHero';
import Badge from '@/components/ui/Badge';
import Picture from '@/components/ui/Picture';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import type { Journey } from '@/domain/journey';
import { getEndedAt, type Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useRunText } from '@/hooks/useRunText';

/** Returns the stamp of a real route, or the coin that a quest awards in the run's mode. */
function getAwardImage(journey: Journey, run: Run): number {
  const coin = journey.coins.find(
    ({ variant }) => variant === (run.mode === 'hero' ? 'hero' : 'base'),
  );
  return coin ? coinImages[coin.id] : stampImages[journey.id];
}

export default function JournalEntry({ run }: { run: Run }): ReactElement {
  const navigation = useNavigation();
  const { t, formatter } = useLocale();
  const { title, modeLabels } = useRunText(run);
  const { journey, totalM } = getRunRoute(run);
  const isCompleted = run.state === 'completed';
  const status = t(isCompleted ? 'run.completed' : 'run.abandoned');
  const dates = [
    ...new Set([run.startedAt, getEndedAt(run)].map((at) => formatter.formatDate(at, 'medium'))),
  ].join(' – ');
  const distance = isCompleted
    ? formatter.formatDistance(totalM)
    : t('run.doneOfLength', {
        done: formatter.formatDistanceValue(run.progressM),
        length: formatter.formatDistance(totalM),
      });
  const stampLabels = isCompleted && journey.kind === 'real' ? [t('journal.stamp')] : [];

  return (
    <Pressable
      role="button"
      aria-label={[title, dates, distance, ...modeLabels, status, ...stampLabels].join(', ')}
      onPress={() => navigation.navigate('JourneyMap', { runId: run.id })}
      className="overflow-hidden rounded-card bg-surface active:opacity-70"
    >
      <JourneyHero journeyId={journey.id} aspectRatio={350 / 160} />
      <View className="flex-row gap-2 p-4 pt-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="muted">
            {dates}
          </Text>
          <Text variant="caption" tone="muted">
            {[distance, ...modeLabels].join(' · ')}
          </Text>
        </View>
        {isCompleted && (
          <Picture
            source={getAwardImage(journey, run)}
            style={{ width: 100, height: 100, marginTop: -48, transform: [{ rotate: '5deg' }] }}
          />
        )}
      </View>
      <View className="absolute inset-x-3 top-3 flex-row">
        <Badge icon={isCompleted ? 'checkmark' : 'flag'} label={status} />
      </View>
    </Pressable>
  );
}
