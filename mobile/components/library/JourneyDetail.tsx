import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CoinRow from '@/components/coins/CoinRow';
import HeroModeButton from '@/components/HeroModeButton';
import JourneyHero from '@/components/JourneyHero';
import StageHeading from '@/components/StageHeading';
import Row from '@/components/ui/Row';
import { ROW_CLASSES } from '@/components/ui/RowContent';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { findUnfinishedRun, isHeroModeAvailable } from '@/domain/availability';
import type { Journey } from '@/domain/journey';
import { getDailyPaceM } from '@/domain/pace';
import { getStageStatus } from '@/domain/progress';
import { getRoute } from '@/domain/route';
import { useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useScreenSize } from '@/hooks/useScreenSize';

import DetailHeader, { DETAIL_HEADER_HEIGHT } from './DetailHeader';
import ExtendedRouteRow from './ExtendedRouteRow';
import JourneyMainButton from './JourneyMainButton';
import PaceRow from './PaceRow';

const HERO_ASPECT_RATIO = 390 / 320;

export default function JourneyDetail({ journey }: { journey: Journey }): ReactElement {
  const { t, language, formatter } = useLocale();
  const insets = useSafeAreaInsets();
  const [extended, setExtended] = useState(false);
  const [isOverArt, setIsOverArt] = useState(true);
  const artScrollRange =
    useScreenSize().width / HERO_ASPECT_RATIO - insets.top - DETAIL_HEADER_HEIGHT;
  const runs = useAppState((state) => state.runs);
  const dailyPaceM = useAppState((state) => getDailyPaceM(state.recentDays, state.today));
  const run = findUnfinishedRun(runs, journey.id);
  const route = getRoute(journey, run ?? { mode: 'normal', extended });

  return (
    <View className="flex-1 bg-background">
      <DetailHeader title={journey.title[language]} isOverArt={isOverArt} />
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsOverArt(nativeEvent.contentOffset.y < artScrollRange)}
      >
        <JourneyHero journeyId={journey.id} aspectRatio={HERO_ASPECT_RATIO} />
        <View className="-mt-7 gap-3.5 rounded-t-[28px] bg-background p-5">
          <View className="gap-1">
            <Text variant="captionBold" tone="accent">
              {t(`detail.${journey.kind}`)} · {journey.region[language]}
            </Text>
            <Text variant="display" role="heading">
              {journey.title[language]}
            </Text>
          </View>
          <Text variant="story" tone="muted">
            {journey.description[language]}
          </Text>

          <Section>
            <Row
              icon="footsteps"
              label={`${formatter.formatDistance(route.totalM)} · ${t('common.stageCount', { count: route.stages.length })}`}
              hint={t('detail.startsAt', { name: journey.startName[language] })}
            />
            {dailyPaceM !== null && !run && (
              <PaceRow distanceM={route.totalM} dailyPaceM={dailyPaceM} />
            )}
            {journey.extendedStages.length > 0 && !run && (
              <ExtendedRouteRow journey={journey} isOn={extended} onChange={setExtended} />
            )}
          </Section>

          {journey.coins.length > 0 && (
            <Section title={t('detail.coins')}>
              <View className="gap-3 p-4">
                <CoinRow coins={journey.coins} />
                {isHeroModeAvailable(journey, runs) && !run && (
                  <>
                    <HeroModeButton journey={journey} extended={extended} />
                    <Text variant="caption" tone="muted" className="text-center">
                      {t('detail.heroHint')}
                    </Text>
                  </>
                )}
              </View>
            </Section>
          )}

          <Section title={t('detail.stages')}>
            {route.stages.map((stage) => (
              <View key={stage.id} accessible className={ROW_CLASSES}>
                <StageHeading
                  stage={stage}
                  status={run ? getStageStatus(stage, run.progressM) : 'ahead'}
                />
              </View>
            ))}
          </Section>
          {journey.kind === 'real' && (
            <Text variant="caption" tone="muted" className="px-4">
              {t('detail.approximate')}
            </Text>
          )}
        </View>
      </ScrollView>

      <View
        className="border-t border-raised px-5 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <JourneyMainButton journey={journey} extended={extended} />
      </View>
    </View>
  );
}
