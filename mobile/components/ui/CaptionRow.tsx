import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from './Text';

type Props = { label: string; value: string };

export default function CaptionRow({ label, value }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
      <Text variant="caption" tone="muted" className="shrink">
        {' '}
        {value}
      </Text>
    </View>
  );
}
