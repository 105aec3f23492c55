import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BACKGROUND_CLASSES, type Background } from './backgrounds';
import SlidingIndicator from './SlidingIndicator';
import Text from './Text';

type Props<Value extends string> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  background?: Background;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'surface',
}: Props<Value>): ReactElement {
  const selectValue = (nextValue: Value): void => {
    void selectionAsync();
    onChange(nextValue);
  };

  return (
    <View className={`rounded-[26px] p-1 ${BACKGROUND_CLASSES[background]}`}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        <SlidingIndicator
          index={options.findIndex((option) => option.value === value)}
          count={options.length}
        />
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            className="min-h-11 flex-1 items-center justify-center px-1 active:opacity-70"
          >
            <Text
              variant="captionBold"
              tone={option.value === value ? 'text' : 'muted'}
              className="text-center"
              maxFontSizeMultiplier={1.25}
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
