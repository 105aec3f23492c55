import type { ReactElement } from 'react';
import { View } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import PrivacyPolicy from '@/components/PrivacyPolicy';
import Picture from '@/components/ui/Picture';
import StackScreen from '@/components/ui/StackScreen';
import { useLocale } from '@/hooks/useLocale';

export default function PrivacyScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <StackScreen title={t('privacy.title')}>
      <Picture source={illustrations.privacy} contentFit="contain" style={{ height: 170 }} />
      <View className="rounded-card bg-surface p-5">
        <PrivacyPolicy />
      </View>
    </StackScreen>
  );
}
