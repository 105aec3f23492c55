import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { ART_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import RowContent, { ROW_CLASSES, type RowContentProps } from './RowContent';

type Props = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export default function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  const changeValue = (nextIsOn: boolean): void => {
    void selectionAsync();
    onChange(nextIsOn);
  };

  return (
    <View className={ROW_CLASSES}>
      <RowContent {...content} />
      <Switch
        accessibilityLabel={content.label}
        value={isOn}
        onValueChange={changeValue}
        trackColor={{ false: colors.muted, true: colors.accent }}
        thumbColor={ART_COLORS.text}
        style={{ alignSelf: 'center' }}
      />
    </View>
  );
}
