import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { coinImages } from '@/assets/coins';
import { stampImages } from '@/assets/stamps';
import JourneyHero from '@/components/JourneyHero';
import Badge from '@/components/ui/Badge';
import CaptionRow from '@/components/ui/CaptionRow';
import Picture from '@/components/ui/Picture';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import type { Journey } from '@/domain/journey';
import { getEndedAt, type Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useRunText } from '@/hooks/useRunText';

const AWARD_SIZE = 104;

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
      <JourneyHero journeyId={journey.id} aspectRatio={350 / 170} />
      {isCompleted && (
        <View className="-mb-4 mr-3 self-end" style={{ marginTop: 16 - AWARD_SIZE }}>
          <Picture
            source={getAwardImage(journey, run)}
            style={{ width: AWARD_SIZE, height: AWARD_SIZE, transform: [{ rotate: '5deg' }] }}
          />
        </View>
      )}
      <View className="gap-0.5 p-4">
        <Text variant="heading">{title}</Text>
        <CaptionRow label={dates} value={[distance, ...modeLabels].join(' · ')} />
      </View>
      <View className="absolute inset-x-3 top-3 flex-row">
        <Badge icon={isCompleted ? 'checkmark' : 'flag'} label={status} />
      </View>
    </Pressable>
  );
}
