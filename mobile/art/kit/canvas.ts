import type { JourneyMap, Rect, Size } from '@/domain/journey';
import { getLabelFrame, SCENE_WIDTH } from '@/domain/sceneLayout';

import { mixColors, multiplyColors, replaceColors } from './color';
import {
  getCorners,
  getRatio,
  interpolateValue,
  isInsidePolygon,
  type Pair,
  createSequence,
  samplePath,
} from './geometry';
import { createRandom, type Random } from './random';
import { drawAt, drawSoftEllipse, joinMarkup, type Markup, type Transform } from './svg';

export type Atmosphere = {
  horizonY: number;
  hazeColor: string;
  /** How far a sprite at the horizon is mixed towards `hazeColor`, from 0 to 1. */
  hazeStrength: number;
  /** Multiplies every sprite's colours. White leaves them unchanged. */
  ambientColor: string;
  shadowColor: string;
  /** Sprites are drawn lit from the right, and are mirrored when this is `left`. */
  lightSide: 'left' | 'right';
  /** Scale of scattered sprites at the horizon and at the bottom edge. */
  scaleRange: [far: number, near: number];
};

/** Painted in this order. Sprites, sorted by y, come between `shadows` and `air`. */
export type Layer = 'sky' | 'ground' | 'road' | 'shadows' | 'air';
export type Surface = 'land' | 'water' | 'field' | 'blocked';

export type Canvas = Atmosphere & {
  height: number;
  random: Random;
  /** Points along the road, from its start to its end. */
  road: Pair[];
  /** Position of each milestone on the road. */
  milestones: Pair[];
  /** Centre of each milestone's landmark. */
  landmarks: Pair[];
  layers: Record<Layer, Markup[]>;
  sprites: { y: number; markup: string }[];
  surfaces: { surface: Surface; outline: Pair[] }[];
  /** Frames that scattered sprites may stand behind, but not in front of. */
  protectedFrames: Rect[];
};

/** The default export of `art/scenes/ID/scene.ts`. */
export type Scene = {
  atmosphere: Atmosphere;
  paintMap: (canvas: Canvas) => void;
  /** Paints the base route's destination on a 390 by 320 canvas, whose road ends at (195, 232). */
  paintCover: (canvas: Canvas) => void;
  /** Overrides for the cover, whose `horizonY` is 190 by default. */
  coverAtmosphere?: Partial<Atmosphere>;
};

const ROAD_SAMPLE_SPACING = 3;
const TYPICAL_LABEL_SIZE: Size = { width: 80, height: 24 };

export function createCanvas(seed: string, map: JourneyMap, atmosphere: Atmosphere): Canvas {
  const road = samplePath(map.pathSvg, ROAD_SAMPLE_SPACING);
  const milestones = map.milestones.map(
    ({ pathEnd }) => road[Math.round(pathEnd * (road.length - 1))],
  );
  return {
    ...atmosphere,
    height: map.sceneHeight,
    random: createRandom(seed),
    road,
    milestones,
    landmarks: map.milestones.map(({ landmark }) => [landmark.x, landmark.y]),
    layers: { sky: [], ground: [], road: [], shadows: [], air: [] },
    sprites: [],
    surfaces: [],
    protectedFrames: milestones.map(([x, y], index) =>
      getLabelFrame({ x, y }, map.milestones[index].labelSide, TYPICAL_LABEL_SIZE),
    ),
  };
}

export function flattenCanvas({ layers, sprites }: Canvas): Markup {
  const sorted = [...sprites].sort((first, second) => first.y - second.y);
  return [
    layers.sky,
    layers.ground,
    layers.road,
    layers.shadows,
    sorted.map(({ markup }) => markup),
    layers.air,
  ];
}

/** Adds `markup`, in scene coordinates and with its colours unchanged, to the top of `layer`. */
export function paintLayer(canvas: Canvas, layer: Layer, markup: Markup): void {
  canvas.layers[layer].push(markup);
}

/** Returns 0 at the horizon and 1 at the bottom edge, changing fastest near the horizon. */
export function getNearness(canvas: Canvas, y: number): number {
  return getRatio(y, canvas.horizonY, canvas.height) ** 0.55;
}

export function getScale(canvas: Canvas, y: number): number {
  return interpolateValue(...canvas.scaleRange, getNearness(canvas, y));
}

/** Returns 1 when light comes from the right and -1 when it comes from the left. */
export function getLightSign(canvas: Canvas): number {
  return canvas.lightSide === 'right' ? 1 : -1;
}

/** Records what covers `outline`, for `scatterSpecies`. A later mark overrides an earlier one. */
export function markSurface(canvas: Canvas, surface: Surface, outline: Pair[]): void {
  canvas.surfaces.unshift({ surface, outline });
}

/** Marks an ellipse as `field`, so that scattering on `land` leaves it open. */
export function markClearing(
  canvas: Canvas,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): void {
  const outline = createSequence(17, (_, ratio): Pair => [
    x + Math.cos(ratio * 2 * Math.PI) * radiusX,
    y + Math.sin(ratio * 2 * Math.PI) * radiusY,
  ]);
  markSurface(canvas, 'field', outline);
}

/** A point beyond the left or right edge has the surface of that edge. */
export function getSurface(canvas: Canvas, [x, y]: Pair): Surface {
  const point: Pair = [Math.min(Math.max(x, 1), SCENE_WIDTH - 1), y];
  return canvas.surfaces.find(({ outline }) => isInsidePolygon(point, outline))?.surface ?? 'land';
}

export type Placement = Transform & {
  /** Multiplies the haze at this depth. */
  hazeFactor?: number;
  /** Width of the shadow cast on the ground, before scaling. */
  shadowWidth?: number;
  /** Size before scaling. When given, later scattering leaves the sprite visible. */
  size?: Size;
};

/** Stands a sprite, drawn with its base at the origin, at (`x`, `y`) in haze and ambient light. */
export function placeSprite(
  canvas: Canvas,
  x: number,
  y: number,
  sprite: Markup,
  placement: Placement = {},
): void {
  const { scale = 1, hazeFactor = 1, shadowWidth = 0, isFlipped = false, size } = placement;
  const haze = canvas.hazeStrength * hazeFactor * (1 - getNearness(canvas, y));
  const tinted = replaceColors(joinMarkup(sprite), (color) =>
    mixColors(multiplyColors(color, canvas.ambientColor), canvas.hazeColor, haze),
  );
  const isMirrored = isFlipped !== (canvas.lightSide === 'left');
  canvas.sprites.push({ y, markup: drawAt(x, y, tinted, { ...placement, isFlipped: isMirrored }) });

  if (shadowWidth > 0) {
    const radius = shadowWidth * scale * 0.85;
    const shadowX = x - getLightSign(canvas) * radius * 0.3;
    paintLayer(
      canvas,
      'shadows',
      drawSoftEllipse(shadowX, y + 1, radius, radius * 0.28, canvas.shadowColor, 0.6),
    );
  }
  if (size) {
    const width = size.width * scale;
    const height = size.height * scale;
    const footprintDepth = Math.min(height, 16);
    canvas.protectedFrames.push({ x: x - width / 2, y: y - height, width, height });
    markSurface(
      canvas,
      'blocked',
      getCorners({ x: x - width / 2, y: y - footprintDepth, width, height: footprintDepth + 7 }),
    );
  }
}

/** A sprite with its size. Its base is centred on the origin. */
export type Landmark = Size & { markup: Markup };

/** Stands `landmark` at (`x`, `y`), with a shadow and less haze than its surroundings. */
export function placeLandmarkAt(
  canvas: Canvas,
  x: number,
  y: number,
  landmark: Landmark,
  placement: Placement = {},
): void {
  const defaults = { hazeFactor: 0.3, shadowWidth: landmark.width * 0.9, size: landmark };
  placeSprite(canvas, x, y, landmark.markup, { ...defaults, ...placement });
}

/** Centres `landmark` on the landmark point of the milestone at `index` (from 0). */
export function placeLandmark(
  canvas: Canvas,
  index: number,
  landmark: Landmark,
  placement: Placement = {},
): void {
  const [x, y] = canvas.landmarks[index];
  placeLandmarkAt(
    canvas,
    x,
    y + (landmark.height * (placement.scale ?? 1)) / 2,
    landmark,
    placement,
  );
}
