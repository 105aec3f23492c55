// The package root also bundles framer-motion, which only exit animations need.
import { useMotify } from 'moti/author';
import type { ReactElement, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/useReduceMotion';

const STAGGER_MS = 90;
const MAX_STAGGER_INDEX = 5;

const EFFECTS = {
  rise: {
    from: { opacity: 0, translateY: 20 },
    to: { opacity: 1, translateY: 0 },
    duration: 500,
  },
  reveal: {
    from: { opacity: 0, scale: 0.6, rotate: '-20deg' },
    to: { opacity: 1, scale: 1, rotate: '0deg' },
    duration: 1400,
  },
};

type Props = { effect?: keyof typeof EFFECTS; index?: number; children: ReactNode };

/** Fades its children in, `index` steps after its siblings. Static under Reduce Motion. */
export default function Entrance({ effect = 'rise', index = 0, children }: Props): ReactElement {
  const { from, to, duration } = EFFECTS[effect];
  const delay = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
  const { style } = useMotify({
    from,
    animate: to,
    transition: { type: 'timing', duration, delay },
  });
  if (useReduceMotion()) {
    return <>{children}</>;
  }
  return <Animated.View style={style}>{children}</Animated.View>;
}
