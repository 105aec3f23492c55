import type { Rect, Size } from '@/domain/journey';
import { SCENE_WIDTH } from '@/domain/sceneLayout';

import { type Canvas, getScale, getSurface, placeSprite, type Surface } from './canvas';
import { getRatio, hasOverlap, isInsidePolygon, type Pair } from './geometry';
import { createNoise, type Random } from './random';
import type { Markup } from './svg';

/** A sprite that differs on each draw. Its size is approximate, at scale 1. */
export type Species = Size & {
  hasShadow: boolean;
  draw: (random: Random, color: string) => Markup;
};

export type ScatterOptions = {
  colors: string[];
  /** Range of y. Defaults to everything below the horizon. */
  range?: [top: number, bottom: number];
  /** Restricts sprites to a polygon. */
  within?: Pair[];
  /** Distance between neighbours inside a cluster, at scale 1. */
  spacing: number;
  /** Share of the area that clusters cover, from 0 to 1. */
  coverage?: number;
  clusterSize?: number;
  /** From 0 to 1: how strongly clusters gather at the left and right edges, framing the road. */
  edgeBias?: number;
  scale?: number;
  surfaces?: Surface[];
};

const ROAD_CLEARANCE = 9;
const EDGE_OVERFLOW = 12;

function isViewBlocked(canvas: Canvas, frame: Rect): boolean {
  const baseY = frame.y + frame.height;
  const roadFrame = { width: ROAD_CLEARANCE * 2, height: ROAD_CLEARANCE * 2 };
  return (
    canvas.protectedFrames.some(
      (other) => baseY > other.y + other.height - 16 && hasOverlap(frame, other),
    ) ||
    canvas.road.some(
      ([x, y]) =>
        Math.abs(y - baseY) < frame.height + ROAD_CLEARANCE &&
        hasOverlap(frame, { x: x - ROAD_CLEARANCE, y: y - ROAD_CLEARANCE, ...roadFrame }),
    )
  );
}

/** Places `species` in natural clusters that avoid the road, labels and what is already marked. */
export function scatterSpecies(canvas: Canvas, species: Species, options: ScatterOptions): void {
  const { colors, within, spacing, coverage = 0.4, clusterSize = 170, edgeBias = 0 } = options;
  const { range = [canvas.horizonY, canvas.height + species.height], surfaces = ['land'] } =
    options;
  const { random } = canvas;
  const getNoise = createNoise(random, clusterSize);

  for (let rowY = range[0]; rowY < range[1]; rowY += spacing * getScale(canvas, rowY) * 0.7) {
    const step = spacing * getScale(canvas, rowY);
    for (
      let columnX = random.between(-step, 0) - EDGE_OVERFLOW;
      columnX < SCENE_WIDTH + EDGE_OVERFLOW;
      columnX += step
    ) {
      const x = columnX + random.between(-0.48, 0.48) * step;
      const y = rowY + random.between(0, 0.7) * step;
      const edgeness = Math.abs(x / SCENE_WIDTH - 0.5) * 4 - 1.1;
      const strength = getNoise(x, y * 1.5) + edgeness * edgeBias + (coverage - 0.5) * 2.2;
      if (!random.chance(getRatio(strength, -0.15, 0.1))) continue;
      if (within && !isInsidePolygon([x, y], within)) continue;
      if (!surfaces.includes(getSurface(canvas, [x, y]))) continue;

      const scale = getScale(canvas, y) * (options.scale ?? 1) * random.between(0.78, 1.18);
      const width = species.width * scale * 0.8;
      const height = species.height * scale;
      const isHidingWater = getSurface(canvas, [x, y - height * 0.55]) === 'water';
      if (isHidingWater && !surfaces.includes('water')) continue;
      if (isViewBlocked(canvas, { x: x - width / 2, y: y - height, width, height })) continue;
      const shadowWidth = species.hasShadow ? species.width : 0;
      placeSprite(canvas, x, y, species.draw(random, random.pick(colors)), { scale, shadowWidth });
    }
  }
}

/** Places one of `species` at each point, wherever that is. */
export function placeEach(
  canvas: Canvas,
  species: Species,
  points: Pair[],
  colors: string[],
  scale = 1,
): void {
  for (const [x, y] of points) {
    placeSprite(canvas, x, y, species.draw(canvas.random, canvas.random.pick(colors)), {
      scale: scale * getScale(canvas, y) * canvas.random.between(0.9, 1.1),
      shadowWidth: species.hasShadow ? species.width : 0,
      size: species,
    });
  }
}
