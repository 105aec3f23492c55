import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import JournalEntry from '@/components/journal/JournalEntry';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import StackScreen, { useStackListStyle } from '@/components/ui/StackScreen';
import { getEndedAt, isUnfinished } from '@/domain/run';
import { useAppState } from '@/hooks/useAppStore';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';

export default function JournalScreen(): ReactElement {
  const { openLibrary } = useDestinations();
  const { t } = useLocale();
  const listStyle = useStackListStyle();
  const finishedRuns = useAppState((state) => state.runs)
    .filter((run) => !isUnfinished(run))
    .sort((left, right) => getEndedAt(right) - getEndedAt(left));

  return (
    <StackScreen title={t('journal.title')} isScrollable={false}>
      <FlatList
        data={finishedRuns}
        contentContainerStyle={listStyle}
        initialNumToRender={4}
        windowSize={5}
        renderItem={({ item }) => <JournalEntry run={item} />}
        ListEmptyComponent={
          <EmptyState
            image={illustrations.noJournal}
            title={t('journal.emptyTitle')}
            body={t('journal.emptyBody')}
          >
            <Button label={t('common.browseLibrary')} onPress={openLibrary} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
