import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import TabHeader from '@/components/ui/TabHeader';
import Text from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';

export default function TodayHeader(): ReactElement {
  const navigation = useNavigation();
  const { t, formatter } = useLocale();
  const today = useAppState((state) => state.today);
  const credit = useAppState((state) => state.recentDays.find(({ date }) => date === today));
  const stepCount = Math.round(credit?.steps ?? 0);
  const figures = [
    { value: formatter.formatInteger(stepCount), unit: t('today.steps', { count: stepCount }) },
    { value: formatter.formatDistanceValue(credit?.distanceM ?? 0), unit: formatter.units },
  ];

  return (
    <View className="gap-1">
      <TabHeader
        eyebrow={formatter.formatLocalDate(today, 'weekdayLong')}
        title={t('today.title')}
        action={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <Pressable
        role="button"
        aria-label={[
          ...figures.map(({ value, unit }) => `${value} ${unit}`),
          t('counting.title'),
        ].join(', ')}
        onPress={() => navigation.navigate('WalkingHistory')}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-6">
          {figures.map(({ value, unit }) => (
            <View key={unit} className="flex-row items-baseline gap-1.5">
              <Text variant="title">{value}</Text>
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            </View>
          ))}
        </View>
        <View className="w-11 items-center">
          <Icon name="information-circle-outline" size={22} tone="muted" />
        </View>
      </Pressable>
    </View>
  );
}
