import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ArtStatusBar from '@/components/ui/ArtStatusBar';
import BackButton from '@/components/ui/BackButton';
import Text from '@/components/ui/Text';

/** The header's height below the top safe area. */
export const DETAIL_HEADER_HEIGHT = 64;

type Props = { title: string; isOverArt: boolean };

/** A floating Back button over the picture, and an opaque bar once the picture has scrolled away. */
export default function DetailHeader({ title, isOverArt }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-5 ${isOverArt ? 'bg-transparent' : 'bg-background'}`}
      style={{ paddingTop: insets.top, height: insets.top + DETAIL_HEADER_HEIGHT }}
    >
      {isOverArt && <ArtStatusBar />}
      <BackButton background={isOverArt ? 'art' : 'surface'} />
      {!isOverArt && (
        <Text variant="heading" aria-hidden className="flex-1" maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
      )}
    </View>
  );
}
