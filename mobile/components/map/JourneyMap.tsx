import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import ArtStatusBar from '@/components/ui/ArtStatusBar';
import { isUnfinished, type Run } from '@/domain/run';
import { useAppStore } from '@/hooks/useAppStore';

import MapHeader from './MapHeader';
import MapPanel from './MapPanel';
import MapScene from './MapScene';

export default function JourneyMap({ run }: { run: Run }): ReactElement {
  const store = useAppStore();
  // A finished run that was never opened here, such as one from another device, is not replayed.
  const [lastViewedM] = useState(
    () => store.getState().viewedProgressM[run.id] ?? (isUnfinished(run) ? 0 : run.progressM),
  );

  useEffect(() => {
    store.actions.markProgressViewed(run.id, run.progressM);
  }, [store, run.id, run.progressM]);

  return (
    <View className="flex-1 bg-background">
      <MapHeader run={run} />
      <MapScene run={run} lastViewedM={lastViewedM} />
      <MapPanel run={run} lastViewedM={lastViewedM} />
      <ArtStatusBar />
    </View>
  );
}
