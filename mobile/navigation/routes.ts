import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { JourneyKind } from '@/domain/journey';

export type LibraryFilter = JourneyKind | 'all';

export type TabParamList = {
  Today: undefined;
  Library: { filter: LibraryFilter } | undefined;
  Collection: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JourneyDetail: { journeyId: string };
  JourneyMap: { runId: string };
  Journal: undefined;
  WalkingHistory: undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
