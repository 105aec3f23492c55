import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import Text from './Text';

type Props = { title?: string; children: ReactNode };

/** A card of rows with separators, under an optional heading. */
export default function Section({ title, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <Text variant="section" tone="muted" role="heading" className="mt-3 px-4">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View className="mx-4 h-px bg-raised" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
