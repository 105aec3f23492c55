import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { journeyImages } from '@/assets/journeys';
import Badge from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import Picture from '@/components/ui/Picture';
import Text from '@/components/ui/Text';
import { findUnfinishedRun, hasCompletedRun } from '@/domain/availability';
import type { Journey } from '@/domain/journey';
import { getBaseRoute } from '@/domain/route';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';
import type { AppState } from '@/stores/appState';

const BADGES = {
  active: { icon: 'footsteps', labelKey: 'library.walking' },
  paused: { icon: 'pause', labelKey: 'run.paused' },
  locked: { icon: 'lock-closed', labelKey: 'common.voyager' },
  completed: { icon: 'checkmark', labelKey: 'library.completed' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;

function selectStatus(state: AppState, journey: Journey): keyof typeof BADGES | null {
  const run = findUnfinishedRun(state.runs, journey.id);
  if (run) {
    return run.state === 'paused' ? 'paused' : 'active';
  }
  if (journey.tier === 'voyager' && !state.entitlement.voyager) {
    return 'locked';
  }
  return hasCompletedRun(state.runs, journey.id) ? 'completed' : null;
}

type Props = { journey: Journey; width: number };

export default function JourneyTile({ journey, width }: Props): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { t, language, formatter } = useLocale();
  const status = useAppState((state) => selectStatus(state, journey));
  const badge = status && { icon: BADGES[status].icon, label: t(BADGES[status].labelKey) };
  const facts = [
    formatter.formatLength(getBaseRoute(journey).totalM),
    t('common.stageCount', { count: journey.stages.length }),
  ];
  const statusLabel = status === 'locked' ? t('library.locked') : badge?.label;

  const openDetail = (): void => navigation.navigate('JourneyDetail', { journeyId: journey.id });
  const openPaywall = (): void => openSheet({ kind: 'paywall', onSubscribed: openDetail });

  return (
    <Pressable
      role="button"
      aria-label={[journey.title[language], ...facts, statusLabel].filter(Boolean).join(', ')}
      onPress={status === 'locked' ? openPaywall : openDetail}
      className="overflow-hidden rounded-card bg-surface active:opacity-70"
      style={{ width }}
    >
      <Picture source={journeyImages[journey.id].cover} style={{ width, height: width }} />
      <View className="gap-0.5 p-3 pb-4">
        <Text variant="subheading">{journey.title[language]}</Text>
        <Text variant="caption" tone="muted">
          {facts.map((fact) => fact.replace(' ', '\u00a0')).join(' · ')}
        </Text>
      </View>
      {badge && (
        <View className="absolute inset-x-2.5 top-2.5 flex-row justify-end">
          <Badge {...badge} />
        </View>
      )}
    </Pressable>
  );
}
