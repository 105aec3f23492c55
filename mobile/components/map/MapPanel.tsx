import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StageProgressBar from '@/components/StageProgressBar';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import { getProgress } from '@/domain/progress';
import { isUnfinished, type Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useRunActions } from '@/hooks/useRunActions';
import { useRunText } from '@/hooks/useRunText';
import { useSheets } from '@/hooks/useSheets';

import AdvanceSummary from './AdvanceSummary';

type Props = { run: Run; lastViewedM: number };

export default function MapPanel({ run, lastViewedM }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const { openSheet } = useSheets();
  const { getToggleItem } = useRunActions();
  const { summary, modeLabels } = useRunText(run);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const route = getRunRoute(run);
  const { stage, stageRemainingM, percent, isComplete } = getProgress(route, run.progressM);
  const origin =
    isComplete || stage.index === 0 ? route.journey.startName : route.stages[stage.index - 1].name;
  const isMuted = run.state === 'paused' || run.state === 'abandoned';
  const span = t('run.stageSpan', { from: origin[language], to: stage.name[language] });
  const stateLabels = [...(run.state === 'active' ? [] : [t(`run.${run.state}`)]), ...modeLabels];
  const stageLabel = t('run.stageOfTotal', { number: stage.order, total: route.stages.length });

  return (
    <View className="-mt-7 max-h-[50%] overflow-hidden rounded-t-[28px] bg-surface">
      <ScrollView
        bounces={false}
        contentContainerClassName="gap-1 px-5 pt-5"
        contentContainerStyle={{ paddingBottom: insets.bottom + 6 }}
      >
        {isMotionReduced && run.progressM > lastViewedM && (
          <AdvanceSummary route={route} fromM={lastViewedM} toM={run.progressM} />
        )}
        <View
          accessible
          role="img"
          aria-label={[summary, ...stateLabels, span].join(', ')}
          className="gap-3"
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="caption" tone="muted">
                {[...(isComplete ? [] : [stageLabel]), ...stateLabels].join(' · ')}
              </Text>
              <Text variant="heading">{span}</Text>
            </View>
            <Text variant="title" tone={isMuted ? 'muted' : 'accent'}>
              {formatter.formatPercent(percent)}
            </Text>
          </View>
          <StageProgressBar route={route} progressM={run.progressM} isMuted={isMuted} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" tone="muted">
            {isUnfinished(run)
              ? t('run.toGo', { distance: formatter.formatRemainingDistance(stageRemainingM) })
              : formatter.formatDistance(run.progressM)}
          </Text>
          <Pressable
            role="button"
            aria-label={t('map.allStages')}
            onPress={() => openSheet({ kind: 'stages', runId: run.id })}
            className="min-h-11 flex-row items-center gap-1 active:opacity-70"
          >
            <Text variant="captionBold">{t('map.allStages')}</Text>
            <Icon name="chevron-up" size={16} />
          </Pressable>
        </View>
        {run.state === 'paused' && (
          <Button
            label={t('run.resume')}
            icon="play"
            onPress={getToggleItem(run).onSelect}
            className="mb-2"
          />
        )}
      </ScrollView>
    </View>
  );
}
