import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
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
  const [isTyping, setIsTyping] = useState(false);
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
          showToast(t('sync.resent'));
        }
        setCode('');
        setIsTyping(true);
        setIsCodeSent(true);
      },
    );

  const submitCode = (): Promise<void> =>
    submitRequest(
      () => actions.submitLinkCode(email, code),
      () => {
        showToast(t('sync.linked'));
        onClose();
      },
    );

  const changeEmail = (): void => {
    setError(undefined);
    setIsCodeSent(false);
  };

  return (
    <Sheet
      // The picture would push the field's button under the keyboard.
      art={!isTyping && <SheetVignette image={illustrations.cloud} />}
      title={t('sync.link')}
      onClose={onClose}
    >
      <Text tone="muted" className={isTyping ? '-mt-2' : '-mt-2 text-center'}>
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
            enterKeyHint="done"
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
            onFocus={() => setIsTyping(true)}
            onChangeText={setEmail}
            onSubmitEditing={requestCode}
          />
          <Button label={t('sync.sendCode')} isBusy={isBusy} onPress={requestCode} />
        </>
      )}
    </Sheet>
  );
}
