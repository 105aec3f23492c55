import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/toasts';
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

  const openLinkSheet = (): void => openSheet({ kind: 'linkDevice' });

  const deleteAccount = async (): Promise<void> => {
    const outcome = await actions.deleteCloudAccount();
    if (outcome === 'deleted') {
      showToast(t('sync.accountDeleted'));
    } else if (outcome === 'needsLink') {
      showMenu({
        title: t('sync.needsLinkTitle'),
        message: t('sync.needsLinkBody'),
        items: [{ label: t('sync.confirm'), onSelect: openLinkSheet }],
      });
    } else {
      showToast(t('sync.error.unreachable'), 'error');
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
          onPress={openLinkSheet}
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
