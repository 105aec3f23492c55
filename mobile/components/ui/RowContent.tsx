import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from './Icon';
import Text from './Text';

export type RowContentProps = {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  isDestructive?: boolean;
};

export const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-4 py-3';

/** Returns the row's accessible name, which begins with its visible label. */
export function getRowLabel({ label, hint, value }: RowContentProps): string {
  return [label, value, hint].filter(Boolean).join(', ');
}

export default function RowContent({
  icon,
  label,
  hint,
  value,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      <View className="h-9 w-9 items-center justify-center rounded-xl bg-raised">
        <Icon name={icon} size={19} tone={isDestructive ? 'danger' : 'accent'} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" tone={isDestructive ? 'danger' : 'text'} className="shrink">
            {label}
          </Text>
          {value && (
            <Text variant="caption" tone="muted" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}
