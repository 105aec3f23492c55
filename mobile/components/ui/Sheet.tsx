import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/hooks/useLocale';
import { useIsLargeText, useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';

import IconButton from './IconButton';
import SheetFooter, { SheetFooterContext } from './SheetFooter';
import Text from './Text';

const SHEET_RADIUS = 32;
const TOP_GAP = 12;
const MIN_HEIGHT_FOR_FOOTER = 640;

type Props = {
  title: string;
  eyebrow?: string;
  /** Drawn edge to edge above the title. */
  art?: ReactNode;
  /** Replaces the plain scrim behind the sheet. */
  backdrop?: ReactNode;
  /** Buttons that stay in view below long content, where the screen has room for that. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet that is open while mounted. */
export default function Sheet({
  title,
  eyebrow,
  art,
  backdrop,
  actions,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screen = useScreenSize();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: 450 });
  const headingRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isLargeText = useIsLargeText();
  const hasFooter = !!actions && !isLargeText && screen.height >= MIN_HEIGHT_FOR_FOOTER;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const focusHeading = (snapIndex: number): void => {
    if (snapIndex === 0 && headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }
  };

  const footer = (
    <View
      className="gap-2 border-t border-raised bg-surface px-5 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {actions}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      accessibilityViewIsModal
      // A flattened view would lose the escape handler.
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <StatusBar style="light" />
      {backdrop ?? <View className="absolute inset-0 bg-black/60" />}
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        className="absolute inset-0"
      />
      <SheetFooterContext value={footer}>
        <BottomSheet
          // The library's defaults would merge the content into one element with an English label.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          footerComponent={hasFooter ? SheetFooter : undefined}
          animationConfigs={animationConfigs}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + TOP_GAP}
          maxDynamicContentSize={screen.height - insets.top - TOP_GAP}
          onChange={focusHeading}
          onClose={onClose}
          style={{
            overflow: 'hidden',
            borderTopLeftRadius: SHEET_RADIUS,
            borderTopRightRadius: SHEET_RADIUS,
            backgroundColor: colors.surface,
          }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            {art}
            <View
              className="gap-4 px-5 pt-6"
              style={{ paddingBottom: (hasFooter ? footerHeight : insets.bottom) + 20 }}
            >
              <View
                ref={headingRef}
                accessible
                tabIndex={-1}
                role="heading"
                className={art ? 'gap-1' : 'pr-12'}
              >
                {eyebrow && (
                  <Text variant="caption" tone="muted" className={art ? 'text-center' : ''}>
                    {eyebrow}
                  </Text>
                )}
                <Text variant="title" className={art ? 'text-center' : ''}>
                  {title}
                </Text>
              </View>
              {children}
              {!hasFooter && actions && <View className="gap-2">{actions}</View>}
            </View>
          </BottomSheetScrollView>
          <View className="absolute right-4 top-4">
            <IconButton icon="close" label={t('common.close')} background="art" onPress={onClose} />
          </View>
        </BottomSheet>
      </SheetFooterContext>
    </View>
  );
}
