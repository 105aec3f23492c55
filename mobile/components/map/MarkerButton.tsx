import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Point } from '@/domain/journey';

const TOUCH_SIZE = 44;

type Props = {
  point: Point;
  scale: number;
  label: string;
  onPress: () => void;
  children: ReactNode;
};

/** A thumb-sized button centred on a point of the scene. */
export default function MarkerButton({
  point,
  scale,
  label,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute items-center justify-center active:opacity-70"
      style={{
        left: point.x * scale - TOUCH_SIZE / 2,
        top: point.y * scale - TOUCH_SIZE / 2,
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
      }}
    >
      {children}
    </Pressable>
  );
}
