import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import SceneTiles from '@/components/scene/SceneTiles';
import Trail from '@/components/scene/Trail';
import type { Journey } from '@/domain/journey';
import { getCrop, SCENE_WIDTH, TILE_HEIGHT } from '@/domain/sceneLayout';
import type { Walk } from '@/hooks/useWalk';

/** At most this much of a scene is decoded at once; only the longest scenes exceed it. */
const MAX_DRAWN_HEIGHT = 14 * TILE_HEIGHT;
const DRAWN_AREA_STEP = 3 * TILE_HEIGHT;

type Props = {
  journey: Journey;
  scale: number;
  walk: Walk;
  scrollOffset: SharedValue<number>;
};

/** The scene's tiles and the walked path around the scroll position. */
export default function MapBackground({ journey, scale, walk, scrollOffset }: Props): ReactElement {
  const { sceneHeight } = journey;
  const [stepIndex, setStepIndex] = useState(Math.floor(walk.poses[0].y / DRAWN_AREA_STEP));

  useAnimatedReaction(
    () => Math.ceil(scrollOffset.get() / scale / DRAWN_AREA_STEP),
    (index, previousIndex) => {
      if (sceneHeight > MAX_DRAWN_HEIGHT && previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(setStepIndex, index);
      }
    },
  );

  const crop = getCrop(
    { x: 0, y: stepIndex * DRAWN_AREA_STEP },
    { width: SCENE_WIDTH, height: Math.min(MAX_DRAWN_HEIGHT, sceneHeight) },
    sceneHeight,
  );
  return (
    <View aria-hidden className="absolute inset-0">
      <SceneTiles journey={journey} crop={crop} scale={scale} />
      <Trail journey={journey} crop={crop} scale={scale} walk={walk} />
    </View>
  );
}
