import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Walk } from '@/hooks/useWalk';

type Props = { walk: Walk; pathFraction: number; children: ReactNode };

/** Absorbs the rounding error between a milestone's fraction and the avatar's at that milestone. */
const FRACTION_TOLERANCE = 1e-9;

/** Shows its children once the avatar has reached `pathFraction`. */
export default function PassedReveal({ walk, pathFraction, children }: Props): ReactElement {
  const avatarFraction = walk.pathFraction;
  const visibility = useAnimatedStyle(() => ({
    opacity: avatarFraction.get() >= pathFraction - FRACTION_TOLERANCE ? 1 : 0,
  }));
  return <Animated.View style={[{ position: 'absolute' }, visibility]}>{children}</Animated.View>;
}
