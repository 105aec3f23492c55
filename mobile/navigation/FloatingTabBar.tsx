import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';
import SlidingIndicator from '@/components/ui/SlidingIndicator';
import Text from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Content fades into the background over this height, so that it does not compete with the tabs. */
const FADE_HEIGHT = 84;

const TAB_ICONS: Record<string, IconName> = {
  Today: 'footsteps',
  Library: 'map',
  Collection: 'medal',
};

export default function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const bottomOffset = Math.max(insets.bottom, 12);
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  const selectTab = ({ key, name }: { key: string; name: string }): void => {
    void selectionAsync();
    // A list scrolls to its top when its own tab emits this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  };

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, `${colors.background}F2`]}
        locations={[0, 0.55]}
        style={{
          position: 'absolute',
          left: 0,
          right: 0,
          bottom: 0,
          height: bottomOffset + FADE_HEIGHT,
          pointerEvents: 'none',
        }}
      />
      <View
        className="absolute w-[300px] self-center rounded-full border border-raised bg-surface p-1.5"
        style={{ bottom: bottomOffset, boxShadow: '0 8px 24px #00000038' }}
        onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height + bottomOffset)}
      >
        <View role="tablist" className="flex-row">
          <SlidingIndicator index={state.index} count={state.routes.length} />
          {state.routes.map((route, index) => {
            const { title } = descriptors[route.key].options;
            const tone = index === state.index ? 'accent' : 'muted';
            return (
              <Pressable
                key={route.key}
                role={TAB_ROLE}
                aria-label={title}
                aria-selected={index === state.index}
                onPress={() => selectTab(route)}
                className="min-h-[54px] flex-1 items-center justify-center gap-0.5 active:opacity-70"
              >
                <Icon name={TAB_ICONS[route.name]} size={22} tone={tone} />
                <Text variant="smallBold" tone={tone} maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}
