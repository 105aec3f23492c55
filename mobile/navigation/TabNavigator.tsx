import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import CollectionScreen from '@/screens/CollectionScreen';
import LibraryScreen from '@/screens/LibraryScreen';
import TodayScreen from '@/screens/TodayScreen';

import FloatingTabBar from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

type Props = { initialRouteName: keyof TabParamList };

export default function TabNavigator({ initialRouteName }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: t('today.title') }} />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: t('library.title') }}
      />
      <Tab.Screen
        name="Collection"
        component={CollectionScreen}
        options={{ title: t('collection.title') }}
      />
    </Tab.Navigator>
  );
}
