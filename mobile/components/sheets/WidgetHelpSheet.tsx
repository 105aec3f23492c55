import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import TopicList from '@/components/TopicList';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

export default function WidgetHelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const secondStepKey = Platform.OS === 'ios' ? 'map.widgetStepTwoIos' : 'map.widgetStepTwoAndroid';
  return (
    <Sheet title={t('map.widgetTitle')} onClose={onClose}>
      <Text tone="muted">{t('map.widgetBody')}</Text>
      <TopicList
        topics={[
          { icon: 'finger-print', body: t('map.widgetStepOne') },
          { icon: 'add-circle', body: t(secondStepKey) },
          { icon: 'grid', body: t('map.widgetStepThree') },
        ]}
      />
      <Button label={t('common.dismiss')} onPress={onClose} className="mt-2" />
    </Sheet>
  );
}
