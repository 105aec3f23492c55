import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Journey, Rect } from '@/domain/journey';

import SceneTiles from './SceneTiles';

type Props = {
  journey: Journey;
  crop: Rect;
  /** Points per scene unit. */
  scale: number;
  /** Positioned from the scene's origin. */
  children?: ReactNode;
};

export default function SceneCrop({ journey, crop, scale, children }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="pointer-events-none overflow-hidden bg-raised"
      style={{ width: crop.width * scale, height: crop.height * scale }}
    >
      <View className="absolute" style={{ left: -crop.x * scale, top: -crop.y * scale }}>
        <SceneTiles journey={journey} crop={crop} scale={scale} />
        {children}
      </View>
    </View>
  );
}
