import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { illustrations } from '@/assets/illustrations';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { useAppActions, useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { LinkOutcome } from '@/stores/appState';

import SheetVignette from './SheetVignette';

export default function LinkDeviceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const actions = useAppActions();
  const { t } = useLocale();
  const [email, setEmail] = useState(useAppState((state) => state.linkedEmail) ?? '');
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  const submitRequest = async (
    sendRequest: () => Promise<LinkOutcome>,
    onSuccess: () => void,
  ): Promise<void> => {
    if (isBusy) {
      return;
    }
    setError(undefined);
    setIsBusy(true);
    const outcome = await sendRequest();
    setIsBusy(false);
    if (outcome === 'ok') {
      onSuccess();
    } else {
      setError(t(`sync.error.${outcome}`));
    }
  };

  const requestCode = (): Promise<void> =>
    submitRequest(
      () => actions.requestLinkCode(email),
      () => {
        if (isCodeSent) {
          toast.success(t('sync.resent'));
        }
        setCode('');
        setIsCodeSent(true);
      },
    );

  const submitCode = (): Promise<void> =>
    submitRequest(
      () => actions.submitLinkCode(email, code),
      () => {
        toast.success(t('sync.linked'));
        onClose();
      },
    );

  const changeEmail = (): void => {
    setError(undefined);
    setIsCodeSent(false);
  };

  return (
    <Sheet
      art={<SheetVignette image={illustrations.cloud} />}
      title={t('sync.link')}
      onClose={onClose}
    >
      <Text tone="muted" className="-mt-2 text-center">
        {isCodeSent ? t('sync.codeBody', { email: email.trim() }) : t('sync.linkBody')}
      </Text>
      {isCodeSent ? (
        <>
          <TextField
            key="code"
            label={t('sync.code')}
            value={code}
            error={error}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onChangeText={setCode}
            onSubmitEditing={submitCode}
          />
          <Button label={t('sync.confirm')} isBusy={isBusy} onPress={submitCode} />
          <View className="-mt-2 flex-row flex-wrap justify-center">
            <Button label={t('sync.resend')} variant="plain" size="small" onPress={requestCode} />
            <Button
              label={t('sync.changeEmail')}
              variant="plain"
              size="small"
              onPress={changeEmail}
            />
          </View>
        </>
      ) : (
        <>
          <TextField
            key="email"
            label={t('sync.email')}
            value={email}
            error={error}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            onChangeText={setEmail}
            onSubmitEditing={requestCode}
          />
          <Button label={t('sync.sendCode')} isBusy={isBusy} onPress={requestCode} />
        </>
      )}
    </Sheet>
  );
}
