import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import { showToast } from '@/components/ui/toasts';
import { useAppActions, useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useMenu } from '@/hooks/useMenu';

export default function DeleteProgressRow(): ReactElement {
  const actions = useAppActions();
  const showMenu = useMenu();
  const { t } = useLocale();
  const syncEnabled = useAppState((state) => state.syncEnabled);

  const deleteProgress = async (): Promise<void> => {
    await actions.deleteAllProgress();
    showToast(t('settings.deleted'));
  };

  const askSecondConfirmation = (): void =>
    showMenu({
      title: t('settings.deleteAgainTitle'),
      message: t('settings.deleteAgainBody'),
      items: [
        { label: t('settings.deleteAgainConfirm'), isDestructive: true, onSelect: deleteProgress },
      ],
    });

  const askFirstConfirmation = (): void =>
    showMenu({
      title: t('settings.deleteTitle'),
      message: t(syncEnabled ? 'settings.deleteBodySynced' : 'settings.deleteBody'),
      items: [
        {
          label: t('settings.deleteConfirm'),
          isDestructive: true,
          onSelect: askSecondConfirmation,
        },
      ],
    });

  return (
    <Row
      icon="trash"
      label={t('settings.deleteProgress')}
      isDestructive
      onPress={askFirstConfirmation}
    />
  );
}
