import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ART_COLORS } from '@/constants/theme';
import { getRunRoute } from '@/content/catalog';
import { getPathPoint } from '@/domain/pathGeometry';
import { getProgress } from '@/domain/progress';
import type { RouteSight } from '@/domain/route';
import type { Run } from '@/domain/run';
import { useLocale } from '@/hooks/useLocale';
import { useSheets } from '@/hooks/useSheets';
import type { Walk } from '@/hooks/useWalk';

import MarkerButton from './MarkerButton';
import PassedReveal from './PassedReveal';

type Props = { run: Run; sight: RouteSight; scale: number; walk: Walk };

export default function SightMarker({ run, sight, scale, walk }: Props): ReactElement {
  const { t, language } = useLocale();
  const { openSheet } = useSheets();
  const route = getRunRoute(run);
  const { pathFraction } = getProgress(route, sight.distanceM);
  return (
    <MarkerButton
      point={getPathPoint(route.journey, pathFraction)}
      scale={scale}
      label={`${sight.name[language]}, ${t('map.sight')}`}
      onPress={() => openSheet({ kind: 'sight', runId: run.id, sight })}
    >
      <PassedReveal walk={walk} pathFraction={pathFraction}>
        <View
          className="h-[11px] w-[11px] rotate-45 rounded-[3px] border-[1.5px]"
          style={{ backgroundColor: ART_COLORS.sight, borderColor: ART_COLORS.markerEdge }}
        />
      </PassedReveal>
    </MarkerButton>
  );
}
