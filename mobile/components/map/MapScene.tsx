import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { scrollTo, useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';

import Avatar from '@/components/scene/Avatar';
import { getRunRoute } from '@/content/catalog';
import { getProgress, getSightsBetween } from '@/domain/progress';
import type { Run } from '@/domain/run';
import { SCENE_WIDTH } from '@/domain/sceneLayout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useWalk } from '@/hooks/useWalk';

import MapGround from './MapGround';
import MilestoneMarker from './MilestoneMarker';
import SightMarker from './SightMarker';

/** Where the avatar stands in the viewport, from the top. */
const AVATAR_VIEWPORT_FRACTION = 0.62;

type Props = { run: Run; lastViewedM: number };

/** The scrolling scene. It opens at `lastViewedM` and follows the avatar to the run's progress. */
export default function MapScene({ run, lastViewedM }: Props): ReactElement {
  const route = getRunRoute(run);
  const { journey } = route;
  const scale = useScreenSize().width / SCENE_WIDTH;
  const walk = useWalk(
    journey,
    getProgress(route, run.progressM).pathFraction,
    getProgress(route, lastViewedM).pathFraction,
  );

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportHeight, setViewportHeight] = useState(0);
  const { pose } = walk;
  const maxOffset = journey.sceneHeight * scale - viewportHeight;
  useAnimatedReaction(
    () => pose.get().y * scale - viewportHeight * AVATAR_VIEWPORT_FRACTION,
    (offset, previousOffset) => {
      if (viewportHeight > 0 && offset !== previousOffset) {
        scrollTo(scrollRef, 0, Math.max(Math.min(offset, maxOffset), 0), false);
      }
    },
  );

  const passedSights = getSightsBetween(route, 0, run.progressM);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      bounces={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View style={{ height: journey.sceneHeight * scale }}>
        <MapGround journey={journey} scale={scale} walk={walk} scrollRef={scrollRef} />
        {passedSights.map((sight) => (
          <SightMarker key={sight.id} run={run} sight={sight} scale={scale} walk={walk} />
        ))}
        {route.stages.map((stage) => (
          <MilestoneMarker key={stage.id} run={run} stage={stage} scale={scale} walk={walk} />
        ))}
        <Avatar walk={walk} scale={scale} />
      </View>
    </Animated.ScrollView>
  );
}
