import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import Icon from '@/components/ui/Icon';
import { ART_COLORS } from '@/constants/theme';
import { getJourney } from '@/content/catalog';
import { getPathPoint } from '@/domain/pathGeometry';
import type { RouteStage } from '@/domain/route';
import type { Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';
import { useStageLabel } from '@/hooks/useStageLabel';
import type { Walk } from '@/hooks/useWalk';

import MarkerButton from './MarkerButton';
import MilestoneLabel from './MilestoneLabel';
import PassedReveal from './PassedReveal';

type Props = {
  run: Run;
  stage: RouteStage;
  scale: number;
  walk: Walk;
  scrollOffset: SharedValue<number>;
};

export default function MilestoneMarker({
  run,
  stage,
  scale,
  walk,
  scrollOffset,
}: Props): ReactElement {
  const { language } = useLocale();
  const { openSheet } = useSheets();
  const label = useStageLabel(run, stage);
  const point = getPathPoint(getJourney(run.journeyId), stage.pathEnd);
  const openMilestone = (): void => openSheet({ kind: 'milestone', runId: run.id, stage });

  return (
    <>
      <MilestoneLabel
        text={stage.name[language]}
        point={point}
        side={stage.labelSide}
        scrollOffset={scrollOffset}
        scale={scale}
        onPress={openMilestone}
      />
      <MarkerButton point={point} scale={scale} label={label} onPress={openMilestone}>
        <View
          className="h-[18px] w-[18px] rounded-full border-2"
          style={{ backgroundColor: ART_COLORS.marker, borderColor: ART_COLORS.markerEdge }}
        />
        <PassedReveal walk={walk} pathFraction={stage.pathEnd}>
          <View
            className="h-[21px] w-[21px] items-center justify-center rounded-full border-2"
            style={{ backgroundColor: ART_COLORS.trail, borderColor: ART_COLORS.trailEdge }}
          >
            <Icon name="checkmark-sharp" size={13} tone="onArt" />
          </View>
        </PassedReveal>
      </MarkerButton>
    </>
  );
}
