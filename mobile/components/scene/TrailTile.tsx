import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { ART_COLORS } from '@/constants/theme';
import type { Journey, Rect } from '@/domain/journey';
import { getPathLength } from '@/domain/pathGeometry';
import type { Walk } from '@/hooks/useWalk';

import { getFrameStyle } from './SceneTiles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRAIL_WIDTH = 4;
const EDGE_WIDTH = 6.5;

type Props = { journey: Journey; frame: Rect; scale: number; walk: Walk };

export default function TrailTile({ journey, frame, scale, walk }: Props): ReactElement {
  const { pathFraction, endFraction, poses } = walk;
  const pathLength = getPathLength(journey);
  const isCrossed = poses.some(
    ({ y }) => y > frame.y - EDGE_WIDTH && y < frame.y + frame.height + EDGE_WIDTH,
  );
  // A tile that the avatar does not cross keeps constant props, so it is not redrawn per frame.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: pathLength * (1 - (isCrossed ? pathFraction.get() : endFraction)),
  }));
  const pathProps = {
    d: journey.pathSvg,
    strokeDasharray: [pathLength, pathLength * 2],
    animatedProps,
  };

  return (
    <View style={getFrameStyle(frame, scale)}>
      <Svg width="100%" height="100%" viewBox={`0 ${frame.y} ${frame.width} ${frame.height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <AnimatedPath {...pathProps} stroke={ART_COLORS.trailEdge} strokeWidth={EDGE_WIDTH} />
          <AnimatedPath {...pathProps} stroke={ART_COLORS.trail} strokeWidth={TRAIL_WIDTH} />
        </G>
      </Svg>
    </View>
  );
}
