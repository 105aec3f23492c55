import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { ART_COLORS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: ColorName | 'onArt' };

/** A decorative icon: the control around it carries the label. */
export default function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  const color = tone === 'onArt' ? ART_COLORS.text : colors[tone];
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
