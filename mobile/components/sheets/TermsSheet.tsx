import type { ReactElement } from 'react';

import TopicList from '@/components/TopicList';
import Sheet from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';

const TOPICS = [
  { key: 'use', icon: 'footsteps' },
  { key: 'billing', icon: 'card' },
  { key: 'cancel', icon: 'exit' },
] as const;

export default function TermsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const topics = TOPICS.map(({ key, icon }) => ({
    icon,
    title: t(`terms.${key}Title`),
    body: t(`terms.${key}Body`),
  }));
  return (
    <Sheet title={t('terms.title')} onClose={onClose}>
      <TopicList topics={topics} />
    </Sheet>
  );
}
