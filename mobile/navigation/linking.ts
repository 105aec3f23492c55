import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/constants/links';

import type { RootStackParamList } from './routes';

/** Returns the link routes. Before onboarding, only the privacy page can open, above Onboarding. */
export function getLinking(hasOnboarded: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [LINK_PREFIX],
    config: hasOnboarded
      ? {
          initialRouteName: 'Tabs',
          screens: {
            Tabs: { screens: { Today: 'today', Library: 'library', Collection: 'collection' } },
            JourneyDetail: 'journeys/:journeyId',
            JourneyMap: 'runs/:runId',
            Journal: 'journal',
            WalkingHistory: 'history',
            Settings: 'settings',
            Privacy: 'privacy',
          },
        }
      : { initialRouteName: 'Onboarding', screens: { Onboarding: '', Privacy: 'privacy' } },
  };
}
