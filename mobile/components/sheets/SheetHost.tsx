import { BlurTargetView } from 'expo-blur';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAppState } from '@/hooks/useAppStore';
import { SheetControlsContext, type SheetControls, type SheetRequest } from '@/hooks/useSheets';

import CelebrationSheet from './CelebrationSheet';
import RequestedSheet from './RequestedSheet';

/** Shows the latest requested sheet above `children`, or else the oldest pending celebration. */
export default function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<SheetRequest[]>([]);
  const celebration = useAppState((state) =>
    state.hasOnboarded ? state.celebrations.at(0) : undefined,
  );
  const blurTargetRef = useRef<View>(null);
  const request = requests.at(-1);
  const sheetKey = request?.kind ?? celebration?.id;

  // A link from a widget or a notice opens its screen uncovered.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => setRequests([]));
    return () => subscription.remove();
  }, []);

  const controls: SheetControls = {
    openSheet: (next) =>
      setRequests((current) => [...current.filter(({ kind }) => kind !== next.kind), next]),
    closeSheet: (kind) => setRequests((current) => current.filter((item) => item.kind !== kind)),
    closeAllSheets: () => setRequests([]),
  };

  return (
    <SheetControlsContext value={controls}>
      <BlurTargetView ref={blurTargetRef} style={styles.screens}>
        {/* Never flattened, so that hiding it does not move the native screens to another parent. */}
        <View collapsable={false} aria-hidden={sheetKey !== undefined} style={styles.screens}>
          {children}
        </View>
      </BlurTargetView>
      {sheetKey !== undefined && (
        <Animated.View
          key={sheetKey}
          entering={FadeIn}
          exiting={FadeOut}
          style={StyleSheet.absoluteFill}
        >
          {request ? (
            <RequestedSheet request={request} blurTargetRef={blurTargetRef} />
          ) : (
            celebration && <CelebrationSheet celebration={celebration} />
          )}
        </Animated.View>
      )}
    </SheetControlsContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
