import type { ReactElement } from 'react';
import { View } from 'react-native';

import { journeyImages } from '@/assets/journeys';
import Button from '@/components/ui/Button';
import Picture from '@/components/ui/Picture';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import { getProgress } from '@/domain/progress';
import type { Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useRunText } from '@/hooks/useRunText';

type Props = { run: Run; onPause: () => void; onAbandon?: () => void };

export default function SlotRunCard({ run, onPause, onAbandon }: Props): ReactElement {
  const { t, formatter } = useLocale();
  const { title } = useRunText(run);
  const { percent } = getProgress(getRunRoute(run), run.progressM);
  const isPaused = run.state === 'paused';
  const buttonProps = { context: title, size: 'small', className: 'grow' } as const;

  return (
    <View className="gap-3 rounded-card bg-background p-3">
      <View accessible className="flex-row items-center gap-3">
        <Picture
          source={journeyImages[run.journeyId].cover}
          style={{ width: 52, height: 52, borderRadius: 14 }}
        />
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" tone="muted">
            {formatter.formatPercent(percent)} · {t(isPaused ? 'run.paused' : 'library.walking')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {!isPaused && (
          <Button {...buttonProps} label={t('run.pause')} variant="secondary" onPress={onPause} />
        )}
        {onAbandon && (
          <Button
            {...buttonProps}
            label={t('run.abandon')}
            variant="destructive"
            onPress={onAbandon}
          />
        )}
      </View>
    </View>
  );
}
