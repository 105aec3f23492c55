import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { panelStyles as styles } from './panelStyles';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

type Props = { panel: ReactNode; children: ReactNode };

/** Puts the panel beside the app in a wide window and below it in a narrow one, never over it. */
export default function DevLayout({ panel, children }: Props): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SafeAreaProvider>
      <View style={[styles.fill, isWide && styles.wideLayout]}>
        <View style={isWide ? styles.phone : styles.fill}>{children}</View>
        {isWide ? (
          <View style={styles.sidePanel}>{panel}</View>
        ) : (
          <SafeAreaView edges={['bottom']}>
            <Pressable role="button" style={styles.toggle} onPress={() => setIsOpen(!isOpen)}>
              <Text style={styles.heading}>{isOpen ? 'Hide' : 'Show'} dev panel</Text>
            </Pressable>
            {isOpen && <View style={styles.drawer}>{panel}</View>}
          </SafeAreaView>
        )}
      </View>
    </SafeAreaProvider>
  );
}
