import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BACKGROUND_CLASSES, type Background } from './backgrounds';
import Button from './Button';
import Picture from './Picture';
import Text from './Text';

type Props = {
  image: number;
  title: string;
  body: string;
  action: { label: string; onPress: () => void };
  background?: Background;
};

export default function Banner({
  image,
  title,
  body,
  action,
  background = 'surface',
}: Props): ReactElement {
  return (
    <View className={`gap-3 rounded-card p-4 ${BACKGROUND_CLASSES[background]}`}>
      <View className="flex-row items-center gap-3">
        <Picture source={image} contentFit="contain" style={{ width: 84, height: 56 }} />
        <Text variant="subheading" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {body}
      </Text>
      <Button variant="secondary" size="small" {...action} />
    </View>
  );
}
