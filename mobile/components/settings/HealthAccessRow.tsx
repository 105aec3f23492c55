import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { useLocale } from '@/hooks/useLocale';

export default function HealthAccessRow(): ReactElement {
  const { t } = useLocale();
  const { statusLabel, changeAccess } = useHealthAccess();
  return (
    <Row
      icon="heart"
      label={t('settings.healthAccess')}
      value={statusLabel}
      trailingIcon="open-outline"
      onPress={changeAccess}
    />
  );
}
