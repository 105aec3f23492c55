import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The library takes the footer as a component type, so its content arrives by context. */
export const SheetFooterContext = createContext<ReactNode>(null);

export default function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View className="gap-2 bg-surface px-5 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
        {useContext(SheetFooterContext)}
      </View>
    </BottomSheetFooter>
  );
}
