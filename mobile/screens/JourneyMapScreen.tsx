import type { ReactElement } from 'react';

import JourneyMap from '@/components/map/JourneyMap';
import { useRun } from '@/hooks/useAppStore';
import RedirectToToday from '@/navigation/RedirectToToday';
import type { RootScreenProps } from '@/navigation/routes';

export default function JourneyMapScreen({ route }: RootScreenProps<'JourneyMap'>): ReactElement {
  const run = useRun(route.params.runId);
  return run ? <JourneyMap run={run} /> : <RedirectToToday />;
}
