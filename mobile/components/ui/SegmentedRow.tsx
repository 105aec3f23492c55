import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import RowContent, { ROW_CLASSES } from './RowContent';
import SegmentedControl from './SegmentedControl';

type Props<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
};

export default function SegmentedRow<Value extends string>({
  icon,
  ...props
}: Props<Value>): ReactElement {
  return (
    <View>
      <View className={ROW_CLASSES}>
        <RowContent icon={icon} label={props.label} />
      </View>
      <View className="px-4 pb-4">
        <SegmentedControl {...props} background="background" />
      </View>
    </View>
  );
}
