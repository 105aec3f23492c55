import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import RunScene from '@/components/scene/RunScene';
import StageProgressBar from '@/components/StageProgressBar';
import Badge from '@/components/ui/Badge';
import Button from '@/components/ui/Button';
import CaptionRow from '@/components/ui/CaptionRow';
import Text from '@/components/ui/Text';
import { SCREEN_MARGIN } from '@/constants/theme';
import { getRunRoute } from '@/content/catalog';
import { getNextWaypoint, getProgress } from '@/domain/progress';
import type { Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useRunActions } from '@/hooks/useRunActions';
import { useRunText } from '@/hooks/useRunText';
import { useScreenSize } from '@/hooks/useScreenSize';

/** The scene's share of the screen height. A single card has room to show more of it. */
const SCENE_HEIGHT_FRACTIONS = { single: 0.42, multiple: 0.21 };

type Props = { run: Run; isOnlyCard: boolean; onPress: () => void };

export default function RunCard({ run, isOnlyCard, onPress }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const { title, summary, modeLabels } = useRunText(run);
  const { getToggleItem, getAbandonItem } = useRunActions();
  const screen = useScreenSize();
  const route = getRunRoute(run);
  const { stage, stageDoneM, percent, pathFraction } = getProgress(route, run.progressM);
  const waypoint = getNextWaypoint(route, run.progressM);
  const isPaused = run.state === 'paused';
  const toggleItem = getToggleItem(run);
  const swipeItems = [toggleItem, getAbandonItem(run)];
  const next = waypoint &&
    !isPaused && {
      label: t('run.next', { name: waypoint.name[language] }),
      value: formatter.formatRemainingDistance(waypoint.remainingM),
    };
  const statusLabels = [...(isPaused ? [t('run.paused')] : []), ...modeLabels];

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <Pressable
        role="button"
        aria-label={[
          title,
          ...statusLabels,
          summary,
          ...(next ? [next.label, next.value] : []),
        ].join(', ')}
        accessibilityActions={swipeItems.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          swipeItems.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
        }
        onPress={onPress}
        className="active:opacity-70"
      >
        <RunScene
          journey={route.journey}
          pathFraction={pathFraction}
          width={screen.width - 2 * SCREEN_MARGIN}
          height={screen.height * SCENE_HEIGHT_FRACTIONS[isOnlyCard ? 'single' : 'multiple']}
        />
        <View className="gap-1 p-4 pt-3">
          <View className="flex-row items-baseline justify-between gap-3">
            <Text variant="heading" className="flex-1">
              {title}
            </Text>
            <Text variant="heading" tone={isPaused ? 'muted' : 'accent'}>
              {formatter.formatPercent(percent)}
            </Text>
          </View>
          <CaptionRow
            label={`${t('run.stageNumber', { number: stage.order })} · ${stage.name[language]}`}
            value={t('run.doneOfLength', {
              done: formatter.formatDistanceValue(stageDoneM),
              length: formatter.formatDistance(stage.lengthM),
            })}
          />
          <View className="py-1.5">
            <StageProgressBar route={route} progressM={run.progressM} isMuted={isPaused} />
          </View>
          {next && <CaptionRow {...next} />}
        </View>
        <View className="absolute inset-x-3 top-3 flex-row flex-wrap gap-1.5">
          {isPaused && <Badge icon="pause" label={t('run.paused')} />}
          {run.mode === 'hero' && <Badge icon="flame" label={t('common.heroMode')} />}
          {run.extended && <Badge icon="trail-sign" label={t('common.extendedRoute')} />}
        </View>
      </Pressable>
      {isPaused && (
        <Button
          label={toggleItem.label}
          context={title}
          icon="play"
          variant="secondary"
          size="small"
          onPress={toggleItem.onSelect}
          className="mx-4 mb-4"
        />
      )}
    </View>
  );
}
