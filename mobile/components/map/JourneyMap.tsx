import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import ArtStatusBar from '@/components/ui/ArtStatusBar';
import { isUnfinished, type Run } from '@/domain/run';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { useIsForeground } from '@/hooks/useIsForeground';

import MapHeader from './MapHeader';
import MapPanel from './MapPanel';
import MapScene from './MapScene';

export default function JourneyMap({ run }: { run: Run }): ReactElement {
  const store = useAppStore();
  // A finished run that was never opened here, such as one from another device, is not replayed.
  const [lastViewedM] = useState(
    () => store.getState().viewedProgressM[run.id] ?? (isUnfinished(run) ? 0 : run.progressM),
  );

  // The avatar waits while the map is in the background or under a celebration.
  const hasCelebration = useAppState((state) => state.celebrations.length > 0);
  const isVisible = useIsForeground() && !hasCelebration;
  const [shownM, setShownM] = useState(lastViewedM);
  if (isVisible && shownM !== run.progressM) {
    setShownM(run.progressM);
  }

  useEffect(() => {
    store.actions.markProgressViewed(run.id, shownM);
  }, [store, run.id, shownM]);

  return (
    <View className="flex-1 bg-background">
      <MapHeader run={run} />
      <MapScene run={run} fromM={lastViewedM} toM={shownM} />
      <MapPanel run={run} lastViewedM={lastViewedM} />
      <ArtStatusBar />
    </View>
  );
}
