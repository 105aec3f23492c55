import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import Avatar from '@/components/scene/Avatar';
import { getRunRoute } from '@/content/catalog';
import { getProgress, getSightsBetween } from '@/domain/progress';
import type { Run } from '@/domain/run';
import { SCENE_WIDTH } from '@/domain/sceneLayout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useWalk } from '@/hooks/useWalk';

import MapBackground from './MapBackground';
import MilestoneMarker from './MilestoneMarker';
import SightMarker from './SightMarker';

/** Where the avatar stands in the viewport, from the top. */
const AVATAR_VIEWPORT_FRACTION = 0.62;

type Props = { run: Run; fromM: number; toM: number };

/** The scrolling scene. It opens at `fromM` and follows the avatar to `toM`. */
export default function MapScene({ run, fromM, toM }: Props): ReactElement {
  const route = getRunRoute(run);
  const { journey } = route;
  const scale = useScreenSize().width / SCENE_WIDTH;
  const walk = useWalk(
    journey,
    getProgress(route, toM).pathFraction,
    getProgress(route, fromM).pathFraction,
  );

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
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

  const markerProps = { run, scale, walk };
  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={trackScroll}
      bounces={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View style={{ height: journey.sceneHeight * scale }}>
        <MapBackground journey={journey} scale={scale} walk={walk} scrollOffset={scrollOffset} />
        {route.stages.map((stage) => (
          <Fragment key={stage.id}>
            {getSightsBetween(route, stage.startM, Math.min(stage.endM, toM)).map((sight) => (
              <SightMarker key={sight.id} sight={sight} {...markerProps} />
            ))}
            <MilestoneMarker stage={stage} scrollOffset={scrollOffset} {...markerProps} />
          </Fragment>
        ))}
        <Avatar walk={walk} scale={scale} />
      </View>
    </Animated.ScrollView>
  );
}
