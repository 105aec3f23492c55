import type { ReactElement } from 'react';

import PrivacyPolicy from '@/components/PrivacyPolicy';
import Sheet from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';

export default function PrivacySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t('privacy.title')} onClose={onClose}>
      <PrivacyPolicy />
    </Sheet>
  );
}
