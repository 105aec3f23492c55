import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import JourneyTile from '@/components/library/JourneyTile';
import Entrance from '@/components/ui/Entrance';
import SegmentedControl from '@/components/ui/SegmentedControl';
import TabHeader from '@/components/ui/TabHeader';
import TabScreen, { useTabListStyle } from '@/components/ui/TabScreen';
import { CARD_GAP, SCREEN_MARGIN } from '@/constants/theme';
import { getLibraryJourneys } from '@/content/catalog';
import { useLocale } from '@/hooks/useLocale';
import { useIsLargeText, useScreenSize } from '@/hooks/useScreenSize';
import type { LibraryFilter, TabParamList } from '@/navigation/routes';

const FILTERS: LibraryFilter[] = ['all', 'real', 'fantasy'];

export default function LibraryScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Library'>): ReactElement {
  const { t } = useLocale();
  const listStyle = useTabListStyle();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const filter = FILTERS.find((value) => value === route.params?.filter) ?? 'all';
  const journeys = getLibraryJourneys().filter(({ kind }) => filter === 'all' || kind === filter);
  const contentWidth = useScreenSize().width - 2 * SCREEN_MARGIN;
  const tileWidth = useIsLargeText() ? contentWidth : Math.floor((contentWidth - CARD_GAP) / 2);

  return (
    <TabScreen>
      <ScrollView ref={scrollRef} contentContainerStyle={listStyle}>
        <TabHeader eyebrow={t('library.eyebrow')} title={t('library.title')} />
        <SegmentedControl
          label={t('library.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`library.${value}`) }))}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
        <Entrance key={filter}>
          <View className="flex-row flex-wrap" style={{ gap: CARD_GAP }}>
            {journeys.map((journey) => (
              <JourneyTile key={journey.id} journey={journey} width={tileWidth} />
            ))}
          </View>
        </Entrance>
      </ScrollView>
    </TabScreen>
  );
}
