import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import StageListItem from '@/components/map/StageListItem';
import StageStory from '@/components/map/StageStory';
import LandmarkScene from '@/components/scene/LandmarkScene';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { getRunRoute } from '@/content/catalog';
import { getPathPoint } from '@/domain/pathGeometry';
import { getProgress } from '@/domain/progress';
import { useRun } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { RunSheetRequest } from '@/hooks/useSheets';

type Props = { request: RunSheetRequest; onClose: () => void };

/** The sheets that a run's map opens. They close when the run is deleted. */
export default function RunSheet({ request, onClose }: Props): ReactElement | null {
  const { t, language } = useLocale();
  const run = useRun(request.runId);
  useEffect(() => {
    if (!run) {
      onClose();
    }
  }, [run, onClose]);
  if (!run) {
    return null;
  }

  const route = getRunRoute(run);
  const { journey, stages } = route;
  switch (request.kind) {
    case 'stages':
      return (
        <Sheet eyebrow={journey.title[language]} title={t('map.allStages')} onClose={onClose}>
          <View>
            {stages.map((stage) => (
              <StageListItem key={stage.id} run={run} stage={stage} />
            ))}
          </View>
        </Sheet>
      );
    case 'milestone':
      return (
        <Sheet
          art={<LandmarkScene journey={journey} center={request.stage.landmark} />}
          eyebrow={t('run.stageOfTotal', { number: request.stage.order, total: stages.length })}
          title={request.stage.name[language]}
          onClose={onClose}
        >
          <StageStory run={run} stage={request.stage} />
        </Sheet>
      );
    case 'sight': {
      const { name, text, distanceM } = request.sight;
      const center = getPathPoint(journey, getProgress(route, distanceM).pathFraction);
      return (
        <Sheet
          art={<LandmarkScene journey={journey} center={center} />}
          eyebrow={t('map.sight')}
          title={name[language]}
          onClose={onClose}
        >
          <Text variant="story" className="pb-2 text-center">
            {text[language]}
          </Text>
        </Sheet>
      );
    }
  }
}
