import type { LabelSide } from '@/domain/journey';

import type { Pair } from './geometry';

/** A point that the road passes through. With a label side and a landmark, it is a milestone. */
export type Waypoint =
  Pair | [x: number, y: number, labelSide: LabelSide, landmarkX: number, landmarkY: number];

/** The default export of `art/scenes/ID/route.ts`, from which the journey's `map.ts` is generated. */
export type Route = { sceneHeight: number; waypoints: Waypoint[] };
