import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { ART_COLORS } from '@/constants/theme';

type Props = { avatarWidth: number; avatarHeight: number };

/** A soft light behind the avatar, which sets it apart from a detailed scene. */
export default function AvatarHalo({ avatarWidth, avatarHeight }: Props): ReactElement {
  const gradientId = useId();
  const size = avatarHeight * 1.7;
  return (
    <View
      className="absolute"
      style={{ left: (avatarWidth - size) / 2, top: (avatarHeight - size) / 2 }}
    >
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.25} stopColor={ART_COLORS.halo} stopOpacity={0.62} />
            <Stop offset={0.6} stopColor={ART_COLORS.halo} stopOpacity={0.26} />
            <Stop offset={1} stopColor={ART_COLORS.halo} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
