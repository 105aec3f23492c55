import type { ReactElement } from 'react';

import type { Journey, Rect } from '@/domain/journey';
import { getTiles } from '@/domain/sceneLayout';
import type { Walk } from '@/hooks/useWalk';

import TrailTile from './TrailTile';

type Props = { journey: Journey; crop: Rect; scale: number; walk: Walk };

/** Draws the walked path tile by tile, because Android rasterises each SVG into one bitmap. */
export default function Trail({ crop, ...props }: Props): ReactElement[] {
  return getTiles(crop, props.journey.sceneHeight).map(({ index, frame }) => (
    <TrailTile key={index} frame={frame} {...props} />
  ));
}
