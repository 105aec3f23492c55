import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/theme';

import BackButton from './BackButton';
import Text from './Text';

type Props = {
  title: string;
  children: ReactNode;
  /** False when `children` is a list that scrolls itself, styled by `useStackListStyle`. */
  isScrollable?: boolean;
};

export function useStackListStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    gap: CARD_GAP,
    paddingTop: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: insets.bottom + SCREEN_MARGIN,
  };
}

export default function StackScreen({ title, children, isScrollable = true }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const listStyle = useStackListStyle();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <BackButton />
        <Text
          variant={title.length > 16 ? 'heading' : 'title'}
          role="heading"
          className="flex-1"
          maxFontSizeMultiplier={1.35}
        >
          {title}
        </Text>
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={listStyle} tabIndex={0}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
