import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

export type Topic = { icon: IconName; title?: string; body: string };

export default function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <View className="gap-5">
      {topics.map(({ icon, title, body }) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} size={22} tone="accent" />
          <View className="flex-1 gap-1">
            {title && (
              <Text variant="subheading" role="heading">
                {title}
              </Text>
            )}
            <Text tone={title ? 'muted' : 'text'}>{body}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
