import { useEffect, useState } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Journey } from '@/domain/journey';
import { getPathLength, samplePathPoses, type PathPose } from '@/domain/pathGeometry';

import { useReduceMotion } from './useReduceMotion';

const MAX_WALK_DURATION_MS = 2800;
const MIN_WALK_DURATION_MS = 900;
const DURATION_MS_PER_UNIT = 14;
const STRIDE_DURATION_MS = 520;

/** The avatar's movement along the path. The derived values change without a React render. */
export type Walk = {
  pathFraction: DerivedValue<number>;
  pose: DerivedValue<PathPose>;
  /** Limb swing from -1 to 1; 0 at rest. */
  stride: DerivedValue<number>;
  /** Evenly spaced poses from the start of the movement to its end. */
  poses: PathPose[];
  endFraction: number;
};

/** Walks from `initialFraction` to `endFraction`, and onward whenever `endFraction` changes. */
export function useWalk(
  journey: Journey,
  endFraction: number,
  initialFraction = endFraction,
): Walk {
  const isMotionReduced = useReduceMotion();
  const [span, setSpan] = useState({ start: initialFraction, end: endFraction });
  if (span.end !== endFraction) {
    setSpan({ start: span.end, end: endFraction });
  }

  const { end } = span;
  const start = isMotionReduced ? end : span.start;
  const poses = samplePathPoses(journey, start, end);
  const durationMs = Math.min(
    MIN_WALK_DURATION_MS + (end - start) * getPathLength(journey) * DURATION_MS_PER_UNIT,
    MAX_WALK_DURATION_MS,
  );
  const strideCount = Math.round(durationMs / STRIDE_DURATION_MS);

  const pathFraction = useSharedValue(start);
  useEffect(() => {
    const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) };
    pathFraction.set(start);
    if (start !== end) {
      pathFraction.set(withTiming(end, timing));
    }
  }, [pathFraction, start, end, durationMs]);

  const completion = useDerivedValue(() =>
    start === end ? 0 : Math.min(Math.max((pathFraction.get() - start) / (end - start), 0), 1),
  );
  const stride = useDerivedValue(() => Math.sin(completion.get() * strideCount * 2 * Math.PI));
  const pose = useDerivedValue(() => {
    const position = completion.get() * (poses.length - 1);
    const previous = poses[Math.floor(position)];
    const next = poses[Math.ceil(position)];
    const weight = position % 1;
    return {
      x: previous.x + (next.x - previous.x) * weight,
      y: previous.y + (next.y - previous.y) * weight,
      direction: next.direction,
    };
  });

  return { pathFraction, pose, stride, poses, endFraction: end };
}
