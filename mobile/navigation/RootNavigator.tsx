import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { useAppState } from '@/hooks/useAppStore';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import JournalScreen from '@/screens/JournalScreen';
import JourneyDetailScreen from '@/screens/JourneyDetailScreen';
import JourneyMapScreen from '@/screens/JourneyMapScreen';
import OnboardingScreen from '@/screens/OnboardingScreen';
import PrivacyScreen from '@/screens/PrivacyScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import WalkingHistoryScreen from '@/screens/WalkingHistoryScreen';

import type { RootStackParamList } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export default function RootNavigator(): ReactElement {
  const hasOnboarded = useAppState((state) => state.hasOnboarded);
  const [isFirstLaunch] = useState(!hasOnboarded);
  const animation = useReduceMotion() ? 'fade' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, title: 'Senda', animation }}>
      {hasOnboarded ? (
        <>
          <Stack.Screen name="Tabs">
            {() => <TabNavigator initialRouteName={isFirstLaunch ? 'Library' : 'Today'} />}
          </Stack.Screen>
          <Stack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
          <Stack.Screen
            name="JourneyMap"
            component={JourneyMapScreen}
            getId={({ params }) => params.runId}
          />
          <Stack.Screen name="Journal" component={JournalScreen} />
          <Stack.Screen name="WalkingHistory" component={WalkingHistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
