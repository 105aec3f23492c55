import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '@/components/ui/BackButton';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { isUnfinished, type Run } from '@/domain/run';
import { useAppActions } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useMenu } from '@/hooks/useMenu';
import { useRunActions } from '@/hooks/useRunActions';
import { useRunText } from '@/hooks/useRunText';
import { useSheets } from '@/hooks/useSheets';

export default function MapHeader({ run }: { run: Run }): ReactElement {
  const navigation = useNavigation();
  const actions = useAppActions();
  const { getToggleItem, getAbandonItem } = useRunActions();
  const { openSheet } = useSheets();
  const showMenu = useMenu();
  const { t } = useLocale();
  const { title, summary } = useRunText(run);
  const insets = useSafeAreaInsets();

  const setWidgetRun = (): void => {
    actions.setWidgetRun(run.id);
    openSheet({ kind: 'widgetHelp' });
  };

  const showOptions = (): void =>
    showMenu({
      title,
      items: [
        getToggleItem(run),
        { label: t('map.setWidget'), onSelect: setWidgetRun },
        getAbandonItem(run, navigation.goBack),
      ],
    });

  return (
    <View className="absolute inset-x-5 z-10 flex-row gap-2" style={{ top: insets.top + 12 }}>
      <BackButton background="art" />
      <View className="flex-1 items-center">
        <View className="min-h-11 justify-center rounded-[22px] bg-scrim px-4 py-1.5">
          <Text
            variant="subheading"
            tone="onArt"
            role="heading"
            aria-label={`${title}, ${summary}`}
            className="text-center"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </View>
      </View>
      <View className="w-11">
        {isUnfinished(run) && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('map.options')}
            background="art"
            onPress={showOptions}
          />
        )}
      </View>
    </View>
  );
}
