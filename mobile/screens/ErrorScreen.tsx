import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

export default function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 py-16">
      <EmptyState image={illustrations.fault} title={t('fault.title')} body={t('fault.body')}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
