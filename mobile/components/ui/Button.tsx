import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import Icon, { type IconName } from './Icon';
import Text from './Text';

const VARIANTS = {
  primary: { container: 'bg-accent', tone: 'onAccent' },
  secondary: { container: 'bg-raised', tone: 'text' },
  destructive: { container: 'bg-raised', tone: 'danger' },
  plain: { container: '', tone: 'text' },
} as const;

const SIZES = {
  regular: { container: 'min-h-[54px] rounded-[18px] px-5 py-3', text: 'button' },
  small: { container: 'min-h-[44px] rounded-[14px] px-4 py-2', text: 'captionBold' },
} as const;

type Props = {
  label: string;
  /** Read by screen readers after `label`, where the label alone is ambiguous. */
  context?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export default function Button({
  label,
  context,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { container, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={context ? `${label}, ${context}` : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-70 ${container} ${SIZES[size].container} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={17} tone={tone} />}
      <Text variant={SIZES[size].text} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
