import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { WALKER_LAYERS } from '@/constants/walker';
import { AVATAR_SIZE } from '@/domain/sceneLayout';
import type { Walk } from '@/hooks/useWalk';

import AvatarHalo from './AvatarHalo';
import AvatarLayer from './AvatarLayer';

type Props = { walk: Walk; scale: number };

export default function Avatar({ walk, scale }: Props): ReactElement {
  const { pose, stride } = walk;
  const width = AVATAR_SIZE.width * scale;
  const height = AVATAR_SIZE.height * scale;
  const position = useAnimatedStyle(() => {
    const { x, y, direction } = pose.get();
    return {
      transform: [
        { translateX: x * scale - width / 2 },
        { translateY: (y + 3) * scale - height },
        { scaleX: direction },
      ],
    };
  });

  return (
    <Animated.View
      testID="avatar"
      style={[{ position: 'absolute', width, height, pointerEvents: 'none' }, position]}
    >
      <AvatarHalo avatarWidth={width} avatarHeight={height} />
      {WALKER_LAYERS.map((layer, index) => (
        <AvatarLayer key={index} layer={layer} stride={stride} width={width} />
      ))}
    </Animated.View>
  );
}
