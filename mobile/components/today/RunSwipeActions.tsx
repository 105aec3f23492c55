import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import type { Run } from '@/domain/run';
import { useRunActions } from '@/hooks/useRunActions';

export const SWIPE_ACTIONS_WIDTH = 116;

type Props = { run: Run; onClose: () => void };

/** The buttons behind a card. Screen readers get the same actions from the card itself. */
export default function RunSwipeActions({ run, onClose }: Props): ReactElement {
  const { getToggleItem, getAbandonItem } = useRunActions();
  const items = [
    { ...getToggleItem(run), icon: run.state === 'paused' ? 'play' : 'pause', tone: 'text' },
    { ...getAbandonItem(run), icon: 'flag', tone: 'danger' },
  ] as const;

  return (
    <View
      aria-hidden
      className="flex-1 gap-2 self-end py-1 pl-2 pr-1"
      style={{ width: SWIPE_ACTIONS_WIDTH }}
    >
      {items.map(({ label, icon, tone, onSelect }) => (
        <Pressable
          key={icon}
          tabIndex={-1}
          onPress={() => {
            onClose();
            onSelect();
          }}
          className="flex-1 items-center justify-center gap-1.5 rounded-card bg-raised px-1 active:opacity-70"
        >
          <Icon name={icon} size={22} tone={tone} />
          <Text
            variant="captionBold"
            tone={tone}
            className="text-center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
