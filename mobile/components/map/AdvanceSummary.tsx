import type { ReactElement } from 'react';
import { View } from 'react-native';

import StatusMessage from '@/components/ui/StatusMessage';
import { getSightsBetween, getStagesBetween } from '@/domain/progress';
import type { Route } from '@/domain/route';
import { useLocale } from '@/hooks/useLocale';

const MAX_NAME_COUNT = 3;

type Props = { route: Route; fromM: number; toM: number };

/** Says in words what the progress animation shows. Milestones are named before sights. */
export default function AdvanceSummary({ route, fromM, toM }: Props): ReactElement {
  const { t, language, formatter } = useLocale();
  const waypoints = [
    ...getStagesBetween(route, fromM, toM),
    ...getSightsBetween(route, fromM, toM),
  ];
  const names = waypoints
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => name[language])
    .join(', ');
  const count = waypoints.length - MAX_NAME_COUNT;

  const sentences = [
    t('map.advanced', { distance: formatter.formatRemainingDistance(toM - fromM) }),
  ];
  if (waypoints.length > 0) {
    sentences.push(count > 0 ? t('map.passedMore', { names, count }) : t('map.passed', { names }));
  }
  return (
    <View className="mb-2">
      <StatusMessage message={sentences.join(' ')} />
    </View>
  );
}
