import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { illustrations } from '@/assets/illustrations';
import QuestCoinsCard from '@/components/coins/QuestCoinsCard';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Entrance from '@/components/ui/Entrance';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import TabHeader from '@/components/ui/TabHeader';
import TabScreen, { useTabListStyle } from '@/components/ui/TabScreen';
import { getLibraryJourneys } from '@/content/catalog';
import { useAppState } from '@/hooks/useAppStore';
import { useDestinations } from '@/hooks/useDestinations';
import { useLocale } from '@/hooks/useLocale';

export default function CollectionScreen(): ReactElement {
  const navigation = useNavigation();
  const { openLibrary } = useDestinations();
  const { t } = useLocale();
  const listStyle = useTabListStyle();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const earnedIds = new Set(useAppState((state) => state.earnedCoins).map(({ coinId }) => coinId));
  const cards = getLibraryJourneys()
    .filter(({ kind }) => kind === 'fantasy')
    .map((quest) => ({
      quest,
      earnedCount: quest.coins.filter(({ id }) => earnedIds.has(id)).length,
    }))
    .sort((left, right) => Math.sign(right.earnedCount) - Math.sign(left.earnedCount));
  const isEmpty = earnedIds.size === 0;

  return (
    <TabScreen>
      <ScrollView ref={scrollRef} contentContainerStyle={listStyle}>
        <TabHeader
          eyebrow={
            isEmpty
              ? t('collection.eyebrowEmpty')
              : t('collection.found', { count: earnedIds.size })
          }
          title={t('collection.title')}
        />
        <Section>
          <Row
            icon="book"
            label={t('journal.title')}
            hint={t('journal.subtitle')}
            onPress={() => navigation.navigate('Journal')}
          />
        </Section>
        {isEmpty && (
          <EmptyState image={illustrations.noCoins} body={t('collection.empty')}>
            <Button label={t('collection.browseQuests')} onPress={() => openLibrary('fantasy')} />
          </EmptyState>
        )}
        {cards.map((card, index) => (
          <Entrance key={card.quest.id} index={index}>
            <QuestCoinsCard {...card} />
          </Entrance>
        ))}
      </ScrollView>
    </TabScreen>
  );
}
