import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { useAppActions, useAppState, useIsVoyager } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useMenu } from '@/hooks/useMenu';
import { useSheets } from '@/hooks/useSheets';

export default function SyncSection(): ReactElement {
  const actions = useAppActions();
  const { openSheet } = useSheets();
  const showMenu = useMenu();
  const { t, formatter } = useLocale();
  const isVoyager = useIsVoyager();
  const syncEnabled = useAppState((state) => state.syncEnabled);
  const syncStatus = useAppState((state) => state.syncStatus);
  const lastSyncedAt = useAppState((state) => state.lastSyncedAt);
  const linkedEmail = useAppState((state) => state.linkedEmail);
  const hasCloudAccount = useAppState((state) => state.hasCloudAccount);

  const changeSync = (isOn: boolean): void => {
    if (isOn && !isVoyager) {
      openSheet({ kind: 'paywall', onSubscribed: () => actions.setSyncEnabled(true) });
    } else {
      actions.setSyncEnabled(isOn);
    }
  };

  const deleteAccount = async (): Promise<void> => {
    if ((await actions.deleteCloudAccount()) === 'deleted') {
      toast.success(t('sync.accountDeleted'));
    } else {
      toast.error(t('sync.error.unreachable'));
    }
  };

  const confirmAccountDeletion = (): void =>
    showMenu({
      title: t('sync.deleteAccountTitle'),
      message: t('sync.deleteAccountBody'),
      items: [
        { label: t('sync.deleteAccountConfirm'), isDestructive: true, onSelect: deleteAccount },
      ],
    });

  const lastSync =
    lastSyncedAt === null ? t('sync.never') : formatter.formatDate(lastSyncedAt, 'dateTime');

  return (
    <Section title={t('sync.title')}>
      <SwitchRow
        icon={isVoyager ? 'cloud' : 'lock-closed'}
        label={t('sync.toggle')}
        hint={t(`sync.status.${syncStatus}`)}
        isOn={syncEnabled}
        onChange={changeSync}
      />
      {syncEnabled && (
        <Row
          icon="time"
          label={t('sync.syncNow')}
          hint={`${t('sync.lastSync')}: ${lastSync}`}
          trailingIcon="refresh"
          onPress={actions.syncNow}
        />
      )}
      {syncEnabled && (
        <Row
          icon="phone-portrait"
          label={t('sync.link')}
          hint={linkedEmail ?? undefined}
          onPress={() => openSheet({ kind: 'linkDevice' })}
        />
      )}
      {hasCloudAccount && (
        <Row
          icon="cloud-offline"
          label={t('sync.deleteAccount')}
          isDestructive
          onPress={confirmAccountDeletion}
        />
      )}
    </Section>
  );
}
