import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import DeleteProgressRow from '@/components/settings/DeleteProgressRow';
import PreferencesSection from '@/components/settings/PreferencesSection';
import SubscriptionSection from '@/components/settings/SubscriptionSection';
import SyncSection from '@/components/settings/SyncSection';
import WalkingSection from '@/components/settings/WalkingSection';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import StackScreen from '@/components/ui/StackScreen';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { t } = useLocale();

  return (
    <StackScreen title={t('settings.title')}>
      <WalkingSection />
      <PreferencesSection />
      <SubscriptionSection />
      <SyncSection />
      <Section title={t('settings.about')}>
        <Row
          icon="shield-checkmark"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="document-text"
          label={t('terms.title')}
          onPress={() => openSheet({ kind: 'terms' })}
        />
        <Row
          icon="information-circle"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </Section>
      <Section>
        <DeleteProgressRow />
      </Section>
    </StackScreen>
  );
}
