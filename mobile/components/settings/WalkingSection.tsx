import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/toasts';
import { useAppActions, useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';

import HealthAccessRow from './HealthAccessRow';

export default function WalkingSection(): ReactElement {
  const navigation = useNavigation();
  const actions = useAppActions();
  const { t } = useLocale();
  const isStageNoticeEnabled = useAppState((state) => state.isStageNoticeEnabled);

  const changeStageNotice = async (isOn: boolean): Promise<void> => {
    if ((await actions.setStageNoticeEnabled(isOn)) !== isOn) {
      showToast(t('settings.stageNoticeDenied'), 'error');
    }
  };

  return (
    <Section title={t('settings.walking')}>
      <HealthAccessRow />
      <Row
        icon="footsteps"
        label={t('counting.title')}
        onPress={() => navigation.navigate('WalkingHistory')}
      />
      <SwitchRow
        icon="notifications"
        label={t('settings.stageNotice')}
        hint={t('settings.stageNoticeHint')}
        isOn={isStageNoticeEnabled}
        onChange={changeStageNotice}
      />
    </Section>
  );
}
