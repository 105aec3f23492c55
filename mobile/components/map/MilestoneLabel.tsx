import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getFrameStyle } from '@/components/scene/SceneTiles';
import { ART_COLORS, FONTS } from '@/constants/theme';
import type { LabelSide, Point } from '@/domain/journey';
import { getLabelFrame, LABEL } from '@/domain/sceneLayout';

const MAX_SIZE = { width: LABEL.maxWidth, height: 2 * (LABEL.lineHeight + LABEL.paddingY) };

const ALIGNMENT_CLASSES: Record<LabelSide, string> = {
  left: 'items-end justify-center',
  right: 'items-start justify-center',
  below: 'items-center',
};

type Props = { text: string; point: Point; side: LabelSide; scale: number; onPress: () => void };

/** Part of the map, so it scales with the scene. The stage list has the same names at any size. */
export default function MilestoneLabel({ text, point, side, scale, onPress }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className={ALIGNMENT_CLASSES[side]}
      style={[
        getFrameStyle(getLabelFrame(point, side, MAX_SIZE), scale),
        { pointerEvents: 'box-none' },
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
    </View>
  );
}
