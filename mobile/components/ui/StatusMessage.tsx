import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

type Props = { message: string; isError?: boolean };

/** The result of an action, shown beside its control and announced to screen readers. */
export default function StatusMessage({ message, isError = false }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-raised px-3.5 py-3">
      <Icon
        name={isError ? 'alert-circle' : 'information-circle'}
        tone={isError ? 'danger' : 'accent'}
      />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
