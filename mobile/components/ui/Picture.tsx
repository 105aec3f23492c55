import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** A decorative bundled image: the text beside it carries the meaning. */
export default function Picture(props: ImageProps): ReactElement {
  return <Image accessibilityLabel="" accessibilityIgnoresInvertColors {...props} />;
}
