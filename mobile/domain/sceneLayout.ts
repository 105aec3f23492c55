import type { LabelSide, Point, Rect, Size } from './journey';

/** Every length in this module is in scene units. */
export const SCENE_WIDTH = 390;

/** Scenes are rendered as horizontal tiles; each repeats the top rows of the next to hide seams. */
export const TILE_HEIGHT = 200;
const TILE_OVERLAP = 2;

/** The avatar's feet are on the path, at the bottom centre of this box. */
export const AVATAR_SIZE: Size = { width: 30, height: 46 };

/** The area around `Milestone.landmark` that the Stage complete sheet shows. */
export const LANDMARK_CROP_SIZE: Size = { width: 260, height: 180 };

/** A milestone label is a pill of one or two lines of Figtree Bold. */
export const LABEL = {
  fontSize: 12,
  lineHeight: 15,
  paddingX: 9,
  paddingY: 4,
  maxWidth: 136,
  sideGap: 18,
  belowGap: 13,
} as const;

/** Returns the frame of a label of `size` for the milestone at `point`. */
export function getLabelFrame(point: Point, side: LabelSide, size: Size): Rect {
  switch (side) {
    case 'left':
      return { x: point.x - LABEL.sideGap - size.width, y: point.y - size.height / 2, ...size };
    case 'right':
      return { x: point.x + LABEL.sideGap, y: point.y - size.height / 2, ...size };
    case 'below':
      return { x: point.x - size.width / 2, y: point.y + LABEL.belowGap, ...size };
  }
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the crop of `size` whose centre is nearest to `center` within the scene. */
export function getCrop(center: Point, size: Size, sceneHeight: number): Rect {
  return {
    x: clampValue(center.x - size.width / 2, 0, SCENE_WIDTH - size.width),
    y: clampValue(center.y - size.height / 2, 0, sceneHeight - size.height),
    ...size,
  };
}

export type Tile = { index: number; frame: Rect };

/** Returns the tiles that intersect `crop`, from the top down. */
export function getTiles(crop: Rect, sceneHeight: number): Tile[] {
  const firstIndex = Math.floor(crop.y / TILE_HEIGHT);
  const endIndex = Math.ceil(Math.min(crop.y + crop.height, sceneHeight) / TILE_HEIGHT);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => {
    const index = firstIndex + offset;
    const y = index * TILE_HEIGHT;
    const height = Math.min(TILE_HEIGHT + TILE_OVERLAP, sceneHeight - y);
    return { index, frame: { x: 0, y, width: SCENE_WIDTH, height } };
  });
}
