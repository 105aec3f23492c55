import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import Icon, { type IconName } from './Icon';

const BACKGROUND_CLASSES = { surface: 'bg-surface', art: 'bg-scrim' };

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  background?: keyof typeof BACKGROUND_CLASSES;
};

export default function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${BACKGROUND_CLASSES[background]}`}
    >
      <Icon name={icon} size={22} tone={background === 'art' ? 'onArt' : 'text'} />
    </Pressable>
  );
}
