import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Route } from '@/domain/route';

const DENSE_STAGE_COUNT = 12;

type Props = { route: Route; progressM: number; isMuted?: boolean };

/** One segment per stage. Decorative: the path summary carries the same facts. */
export default function StageProgressBar({ route, progressM, isMuted }: Props): ReactElement {
  const gapClass = route.stages.length > DENSE_STAGE_COUNT ? 'gap-0.5' : 'gap-1';
  return (
    <View aria-hidden className={`flex-row ${gapClass}`}>
      {route.stages.map(({ id, startM, lengthM }) => {
        const filledFraction = Math.min(Math.max((progressM - startM) / lengthM, 0), 1);
        return (
          <View key={id} className="h-1.5 flex-1 overflow-hidden rounded-full bg-raised">
            <View
              className={`h-full ${isMuted ? 'bg-muted' : 'bg-accent'}`}
              style={{ width: `${filledFraction * 100}%` }}
            />
          </View>
        );
      })}
    </View>
  );
}
