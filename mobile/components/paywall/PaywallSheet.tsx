import { BlurView } from 'expo-blur';
import { notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Picture from '@/components/ui/Picture';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { JOURNEYS } from '@/content/catalog';
import { useIsVoyager } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';

import PurchasePanel from './PurchasePanel';

const BENEFITS = [
  { key: 'library', icon: 'map' },
  { key: 'slots', icon: 'footsteps' },
  { key: 'hero', icon: 'flame' },
  { key: 'extended', icon: 'trail-sign' },
  { key: 'sync', icon: 'cloud' },
] as const;

type Props = {
  blurTargetRef: RefObject<View | null>;
  onSubscribed?: () => void;
  onClose: () => void;
};

export default function PaywallSheet({
  blurTargetRef,
  onSubscribed,
  onClose,
}: Props): ReactElement {
  const { t } = useLocale();
  const { openSheet } = useSheets();
  const isVoyager = useIsVoyager();

  // A purchase, a restore and the approval of a pending purchase all end here.
  const continueAsVoyager = useEffectEvent(() => {
    void notificationAsync();
    showToast(t('paywall.welcome'));
    onClose();
    onSubscribed?.();
  });
  useEffect(() => {
    if (isVoyager) {
      continueAsVoyager();
    }
  }, [isVoyager]);

  return (
    <Sheet
      backdrop={
        <BlurView
          tint="dark"
          intensity={50}
          blurMethod="dimezisBlurViewSdk31Plus"
          blurTarget={blurTargetRef}
          style={StyleSheet.absoluteFill}
        />
      }
      art={
        <Picture
          source={illustrations.voyager}
          contentPosition={{ top: '70%' }}
          style={{ width: '100%', aspectRatio: 390 / 190 }}
        />
      }
      eyebrow={t('paywall.subtitle')}
      title={t('paywall.title')}
      onClose={onClose}
    >
      <View className="gap-2.5 px-1">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon name={icon} tone="accent" />
            <Text className="flex-1">{t(`paywall.${key}`, { count: JOURNEYS.length })}</Text>
          </View>
        ))}
      </View>
      <PurchasePanel />
      <View className="-my-3 flex-row flex-wrap justify-center">
        {(['privacy', 'terms'] as const).map((kind) => (
          <Button
            key={kind}
            label={t(`${kind}.title`)}
            variant="plain"
            size="small"
            onPress={() => openSheet({ kind })}
          />
        ))}
      </View>
    </Sheet>
  );
}
