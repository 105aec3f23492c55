import { useActionSheet } from '@expo/react-native-action-sheet';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_RADIUS, FONTS } from '@/constants/theme';

import { useLocale } from './useLocale';
import { useTheme } from './useTheme';

export type MenuItem = { label: string; isDestructive?: boolean; onSelect: () => void };
export type Menu = { title: string; message?: string; items: MenuItem[] };

/** Returns a function that shows the platform's action sheet, with Cancel after `items`. */
export function useMenu(): (menu: Menu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useLocale();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();

  // On Android the library reports a choice before its own closing has rendered, and would drop a
  // menu opened at that moment. An effect runs after that render.
  const [selection, setSelection] = useState<{ item: MenuItem | undefined }>();
  useEffect(() => {
    selection?.item?.onSelect();
  }, [selection]);

  return ({ title, message, items }) => {
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [...items.map(({ label }) => label), t('common.cancel')],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
        userInterfaceStyle: scheme,
        destructiveColor: colors.danger,
        containerStyle: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: CARD_RADIUS,
          borderTopRightRadius: CARD_RADIUS,
          paddingHorizontal: 6,
          paddingBottom: insets.bottom + 8,
        },
        titleTextStyle: { color: colors.text, fontFamily: FONTS.title, fontSize: 21 },
        messageTextStyle: { color: colors.muted, fontFamily: FONTS.regular, fontSize: 16 },
        textStyle: { color: colors.text, fontFamily: FONTS.semibold, fontSize: 17 },
      },
      (index = items.length) => setSelection({ item: items[index] }),
    );
  };
}
