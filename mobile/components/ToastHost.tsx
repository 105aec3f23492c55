import { useEffect, type ReactElement } from 'react';
import { Toaster } from 'sonner-native';

import Icon from '@/components/ui/Icon';
import { showToast } from '@/components/ui/toasts';
import { FONTS } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

/** Shows toasts, and reports a failed write on whichever screen is open. */
export default function ToastHost(): ReactElement {
  const { scheme, colors } = useTheme();
  const { t } = useLocale();
  const hasWriteFailed = useAppState((state) => state.hasWriteFailed);

  useEffect(() => {
    if (hasWriteFailed) {
      showToast(t('today.writeFailedTitle'), 'error');
    }
  }, [hasWriteFailed, t]);

  return (
    <Toaster
      // The overlay would be modal to VoiceOver. The toaster already renders above the sheets.
      fullWindowOverlay={false}
      theme={scheme}
      visibleToasts={1}
      icons={{
        success: <Icon name="checkmark-circle" tone="accent" />,
        error: <Icon name="alert-circle" tone="danger" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.raised, borderRadius: 18 },
        titleStyle: {
          color: colors.text,
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 15,
        },
      }}
    />
  );
}
