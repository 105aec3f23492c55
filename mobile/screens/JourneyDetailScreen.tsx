import type { ReactElement } from 'react';

import JourneyDetail from '@/components/library/JourneyDetail';
import { findJourney } from '@/content/catalog';
import RedirectToToday from '@/navigation/RedirectToToday';
import type { RootScreenProps } from '@/navigation/routes';

export default function JourneyDetailScreen({
  route,
}: RootScreenProps<'JourneyDetail'>): ReactElement {
  const journey = findJourney(route.params.journeyId);
  return journey ? <JourneyDetail journey={journey} /> : <RedirectToToday />;
}
