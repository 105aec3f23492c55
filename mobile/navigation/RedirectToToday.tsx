import { useFocusEffect, useNavigation } from '@react-navigation/native';

/** Stands in for a screen whose subject does not exist, such as the map of a deleted run. */
export default function RedirectToToday(): null {
  const navigation = useNavigation();
  useFocusEffect(() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }));
  return null;
}
