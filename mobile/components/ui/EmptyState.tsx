import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Picture from './Picture';
import Text from './Text';

type Props = { image: number; title?: string; body: string; children?: ReactNode };

/** A picture, a sentence and, as `children`, the action that leads on. */
export default function EmptyState({ image, title, body, children }: Props): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-surface p-5">
      <Picture source={image} contentFit="contain" style={{ height: 170 }} />
      {title && (
        <Text variant="heading" role="heading" className="mt-1 text-center">
          {title}
        </Text>
      )}
      <Text tone="muted" className="text-center">
        {body}
      </Text>
      {children && <View className="mt-3">{children}</View>}
    </View>
  );
}
