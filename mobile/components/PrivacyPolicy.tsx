import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';

import TopicList from './TopicList';

const TOPICS = [
  { key: 'health', icon: 'heart' },
  { key: 'ads', icon: 'eye-off' },
  { key: 'sync', icon: 'cloud' },
  { key: 'control', icon: 'key' },
] as const;

export default function PrivacyPolicy(): ReactElement {
  const { t } = useLocale();
  const topics = TOPICS.map(({ key, icon }) => ({
    icon,
    title: t(`privacy.${key}Title`),
    body: t(`privacy.${key}Body`),
  }));
  return <TopicList topics={topics} />;
}
