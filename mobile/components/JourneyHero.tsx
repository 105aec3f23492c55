import type { ReactElement } from 'react';

import { journeyImages } from '@/assets/journeys';
import Picture from '@/components/ui/Picture';

type Props = { journeyId: string; aspectRatio: number };

/** The full-width picture of a journey's destination. */
export default function JourneyHero({ journeyId, aspectRatio }: Props): ReactElement {
  return <Picture source={journeyImages[journeyId].hero} style={{ width: '100%', aspectRatio }} />;
}
