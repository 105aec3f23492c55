import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useShallow } from 'zustand/react/shallow';

import { illustrations } from '@/assets/illustrations';
import RunCard from '@/components/today/RunCard';
import RunSwipeActions, { SWIPE_ACTIONS_WIDTH } from '@/components/today/RunSwipeActions';
import TodayHeader from '@/components/today/TodayHeader';
import TodayNotices from '@/components/today/TodayNotices';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Entrance from '@/components/ui/Entrance';
import TabScreen, { useTabListStyle } from '@/components/ui/TabScreen';
import { CARD_GAP } from '@/constants/theme';
import type { Run } from '@/domain/run';
import { useAppState } from '@/hooks/useAppStore';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { AppState } from '@/stores/appState';

/** Returns active runs, then paused runs, each newest first. */
function selectUnfinishedRuns({ runs }: AppState): Run[] {
  const newestFirst = [...runs].reverse();
  return ['active', 'paused'].flatMap((state) => newestFirst.filter((run) => run.state === state));
}

export default function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { openLibrary } = useDestinations();
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useManualRefresh();
  const runs = useAppState(useShallow(selectUnfinishedRuns));
  const listStyle = useTabListStyle();

  return (
    <TabScreen>
      <SwipeListView
        testID="today-list"
        data={runs}
        keyExtractor={({ id }) => id}
        contentContainerStyle={listStyle}
        disableRightSwipe
        recalculateHiddenLayout
        rightOpenValue={-SWIPE_ACTIONS_WIDTH}
        stopRightSwipe={-SWIPE_ACTIONS_WIDTH - 24}
        renderItem={({ item }) => (
          <RunCard
            run={item}
            isOnlyCard={runs.length === 1}
            onPress={() => navigation.navigate('JourneyMap', { runId: item.id })}
          />
        )}
        renderHiddenItem={({ item }, rows) => (
          <RunSwipeActions run={item} onClose={() => rows[item.id]?.closeRow()} />
        )}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <View style={{ gap: CARD_GAP }}>
            <TodayHeader />
            <TodayNotices />
          </View>
        }
        ListEmptyComponent={
          <Entrance>
            <EmptyState
              image={illustrations.noJourney}
              title={t('today.emptyTitle')}
              body={t('today.emptyBody')}
            >
              <Button label={t('common.browseLibrary')} onPress={openLibrary} />
            </EmptyState>
          </Entrance>
        }
      />
    </TabScreen>
  );
}
