import { useNavigation } from '@react-navigation/native';

import type { LibraryFilter } from '@/navigation/routes';

type Destinations = {
  openLibrary(filter?: LibraryFilter): void;
  openCollection(): void;
  /** Opens the run's map with Today beneath it, whatever was open before. */
  openRun(runId: string): void;
};

/** Navigation that unwinds the stack, for use from any screen or sheet. */
export function useDestinations(): Destinations {
  const navigation = useNavigation();
  return {
    openLibrary: (filter = 'all') =>
      navigation.navigate('Tabs', { screen: 'Library', params: { filter } }, { pop: true }),
    openCollection: () => navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true }),
    openRun: (runId) =>
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs', state: { routes: [{ name: 'Today' }] } },
          { name: 'JourneyMap', params: { runId } },
        ],
      }),
  };
}
