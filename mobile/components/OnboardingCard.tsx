import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import Entrance from '@/components/ui/Entrance';
import Picture from '@/components/ui/Picture';
import Text from '@/components/ui/Text';
import { useIsLargeText, useScreenSize } from '@/hooks/useScreenSize';

/** The height that the text and the buttons below the picture need at the default text size. */
const RESERVED_HEIGHT = 380;
const MIN_PICTURE_HEIGHT = 200;

type Props = { image: number; title: string; body: string; isCurrent: boolean };

export default function OnboardingCard({ image, title, body, isCurrent }: Props): ReactElement {
  const { width, height } = useScreenSize();
  const pictureHeight = useIsLargeText()
    ? MIN_PICTURE_HEIGHT
    : Math.max(height - RESERVED_HEIGHT, MIN_PICTURE_HEIGHT);
  return (
    <View aria-hidden={!isCurrent} collapsable={false} style={{ width }}>
      <ScrollView tabIndex={isCurrent ? 0 : -1}>
        <View className="overflow-hidden rounded-b-[40px]">
          <Picture
            source={image}
            contentPosition={{ top: '62%' }}
            style={{ height: pictureHeight }}
          />
        </View>
        <Entrance index={1}>
          <View className="gap-3 px-6 pt-7">
            <Text variant="title" role="heading" className="text-center">
              {title}
            </Text>
            <Text variant="story" tone="muted" className="text-center">
              {body}
            </Text>
          </View>
        </Entrance>
      </ScrollView>
    </View>
  );
}
