import type { ReactElement } from 'react';
import { Pressable, Text, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFrameStyle } from '@/components/scene/SceneTiles';
import { ART_COLORS, FONTS } from '@/constants/theme';
import type { LabelSide, Point } from '@/domain/journey';
import { getLabelFrame, LABEL } from '@/domain/sceneLayout';

const MAX_SIZE = { width: LABEL.maxWidth, height: 2 * (LABEL.lineHeight + LABEL.paddingY) };

/** From the top safe area to just below the map's floating header. */
const HEADER_HEIGHT = 72;

const ALIGNMENTS: Record<LabelSide, ViewStyle> = {
  left: { alignItems: 'flex-end', justifyContent: 'center' },
  right: { alignItems: 'flex-start', justifyContent: 'center' },
  below: { alignItems: 'center' },
};

type Props = {
  text: string;
  point: Point;
  side: LabelSide;
  scale: number;
  scrollOffset: SharedValue<number>;
  onPress: () => void;
};

/** Part of the map, so it scales with the scene. The stage list has the same names at any size. */
export default function MilestoneLabel({
  text,
  point,
  side,
  scale,
  scrollOffset,
  onPress,
}: Props): ReactElement {
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const isUnderHeader = useDerivedValue(() => point.y * scale - scrollOffset.get() < headerBottom);
  const visibility = useAnimatedStyle(() => ({ opacity: withTiming(isUnderHeader.get() ? 0 : 1) }));

  return (
    <Animated.View
      aria-hidden
      pointerEvents="box-none"
      style={[
        getFrameStyle(getLabelFrame(point, side, MAX_SIZE), scale),
        ALIGNMENTS[side],
        visibility,
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        className="max-w-full rounded-xl bg-scrim active:opacity-70"
        style={{
          paddingHorizontal: LABEL.paddingX * scale,
          paddingVertical: LABEL.paddingY * scale,
        }}
      >
        <Text
          testID="milestone-label"
          allowFontScaling={false}
          style={{
            color: ART_COLORS.text,
            fontFamily: FONTS.bold,
            fontSize: LABEL.fontSize * scale,
            lineHeight: LABEL.lineHeight * scale,
            textAlign: 'center',
          }}
        >
          {text}
        </Text>
      </Pressable>
    </Animated.View>
  );
}
