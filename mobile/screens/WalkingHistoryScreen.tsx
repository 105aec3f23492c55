import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import DayRow from '@/components/DayRow';
import HealthAccessRow from '@/components/settings/HealthAccessRow';
import HealthBanner from '@/components/today/HealthBanner';
import TopicList from '@/components/TopicList';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import StackScreen from '@/components/ui/StackScreen';
import Text from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useManualRefresh } from '@/hooks/useManualRefresh';

const INITIAL_DAY_COUNT = 7;

export default function WalkingHistoryScreen(): ReactElement {
  const { t, formatter } = useLocale();
  const { isRefreshing, startRefresh } = useManualRefresh();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const lastReadAt = useAppState((state) => state.lastReadAt);
  const hasReadFailed = useAppState((state) => state.hasReadFailed);
  const recentDays = useAppState((state) => state.recentDays);
  const firstIndex = recentDays.findIndex(({ steps, distanceM }) => steps > 0 || distanceM > 0);
  const days = firstIndex === -1 ? [] : recentDays.slice(firstIndex).reverse();
  const visibleDays = isShowingAll ? days : days.slice(0, INITIAL_DAY_COUNT);

  return (
    <StackScreen title={t('counting.title')}>
      <HealthBanner />
      <Section>
        <Row
          icon={hasReadFailed ? 'alert-circle' : 'time'}
          label={t('counting.lastRead')}
          value={
            lastReadAt === null
              ? t('counting.neverRead')
              : formatter.formatDate(lastReadAt, 'dateTime')
          }
          hint={hasReadFailed ? t('counting.readFailed') : undefined}
        />
        <View className="p-4">
          <Button
            label={t('counting.readNow')}
            variant="secondary"
            size="small"
            isBusy={isRefreshing}
            onPress={startRefresh}
          />
        </View>
      </Section>

      <Section title={t('counting.recentDays')}>
        {days.length === 0 && (
          <EmptyState image={illustrations.resting} body={t('counting.empty')} />
        )}
        {visibleDays.map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
        {visibleDays.length < days.length && (
          <Button
            label={t('counting.showEarlier')}
            variant="plain"
            size="small"
            onPress={() => setIsShowingAll(true)}
          />
        )}
      </Section>

      <Section title={t('counting.rulesTitle')}>
        <View className="p-4">
          <TopicList
            topics={[
              { icon: 'footsteps', body: t('counting.ruleActive') },
              { icon: 'watch', body: t('counting.ruleLate') },
              { icon: 'resize', body: t('counting.ruleEstimate') },
            ]}
          />
        </View>
      </Section>

      <Section title={t('counting.fixTitle')}>
        <Text className="p-4">
          {t(Platform.OS === 'ios' ? 'counting.fixIos' : 'counting.fixAndroid')}
        </Text>
        <HealthAccessRow />
      </Section>
    </StackScreen>
  );
}
