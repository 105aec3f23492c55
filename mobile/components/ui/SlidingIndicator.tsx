import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const SLIDE_DURATION_MS = 250;

type Props = { index: number; count: number };

/** The capsule behind the selected one of `count` equally wide siblings. */
export default function SlidingIndicator({ index, count }: Props): ReactElement {
  const { colors } = useTheme();
  const position = useAnimatedStyle(() => ({
    left: withTiming(`${(100 * index) / count}%` as const, { duration: SLIDE_DURATION_MS }),
  }));
  return (
    <View className="pointer-events-none absolute inset-0">
      <Animated.View
        style={[
          {
            width: `${100 / count}%`,
            height: '100%',
            borderRadius: 999,
            backgroundColor: colors.raised,
          },
          position,
        ]}
      />
    </View>
  );
}
