import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import Icon, { type IconName } from './Icon';
import RowContent, { getRowLabel, ROW_CLASSES, type RowContentProps } from './RowContent';

type Props = RowContentProps & { onPress?: () => void; trailingIcon?: IconName };

/** A row of a `Section`: a button when it has `onPress`, otherwise read-only. */
export default function Row({
  onPress,
  trailingIcon = 'chevron-forward',
  ...content
}: Props): ReactElement {
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-70`}
    >
      <RowContent {...content} />
      {!content.isDestructive && <Icon name={trailingIcon} size={17} tone="muted" />}
    </Pressable>
  );
}
