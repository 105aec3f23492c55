import type { ReactElement } from 'react';

import Picture from '@/components/ui/Picture';

/** A spot illustration for the top of a sheet. */
export default function SheetVignette({ image }: { image: number }): ReactElement {
  return (
    <Picture
      source={image}
      contentFit="contain"
      style={{ height: 136, marginTop: 24, marginBottom: -12 }}
    />
  );
}
