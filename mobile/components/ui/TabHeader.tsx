import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Text from './Text';

type Props = { eyebrow: string; title: string; action?: ReactNode };

export default function TabHeader({ eyebrow, title, action }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {eyebrow}
        </Text>
        <Text variant="display" role="heading">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
