import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from './Icon';
import Text from './Text';

type Props = { icon: IconName; label: string };

/** A short status drawn over an illustration. */
export default function Badge({ icon, label }: Props): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5 rounded-full bg-scrim px-2.5 py-1.5">
      <Icon name={icon} size={12} tone="onArt" />
      <Text variant="smallBold" tone="onArt" className="shrink" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
