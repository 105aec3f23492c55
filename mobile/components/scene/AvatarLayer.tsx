import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { WALKER_VIEW_BOX, type WalkerLayer } from '@/constants/walker';

type Props = { layer: WalkerLayer; stride: DerivedValue<number>; width: number };

export default function AvatarLayer({ layer, stride, width }: Props): ReactElement {
  const { pivot = { x: 0, y: 0 }, degrees = 0 } = layer.swing ?? {};
  const scale = width / WALKER_VIEW_BOX.width;
  const transformOrigin = [pivot.x * scale, pivot.y * scale, 0];
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${stride.get() * degrees}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, rotation]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WALKER_VIEW_BOX.width} ${WALKER_VIEW_BOX.height}`}
      >
        {layer.shapes.map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill} />
        ))}
      </Svg>
    </Animated.View>
  );
}
