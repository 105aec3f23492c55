import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';

import IconButton from './IconButton';

type Props = { background?: 'surface' | 'art' };

export default function BackButton({ background }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      background={background}
      onPress={navigation.goBack}
    />
  );
}
