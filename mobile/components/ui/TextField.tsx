import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import StatusMessage from './StatusMessage';
import Text from './Text';

type Props = TextInputProps & { label: string; error?: string };

/** A labelled input for use inside a `Sheet`, which moves to keep it above the keyboard. */
export default function TextField({ label, error, ...props }: Props): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <View className="gap-2">
      <Text variant="captionBold" aria-hidden>
        {label}
      </Text>
      <BottomSheetTextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={scheme}
        selectionColor={colors.accent}
        style={{
          minHeight: 54,
          paddingHorizontal: 16,
          borderRadius: 16,
          borderWidth: 1.5,
          borderColor: error ? colors.danger : colors.muted,
          backgroundColor: colors.background,
          color: colors.text,
          fontFamily: FONTS.semibold,
          fontSize: 18,
        }}
        {...props}
      />
      {error && <StatusMessage message={error} isError />}
    </View>
  );
}
