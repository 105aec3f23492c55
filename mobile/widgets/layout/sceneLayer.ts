import { ART_COLORS } from '@/constants/theme';
import type { Point, Rect } from '@/domain/journey';
import { AVATAR_SIZE, getCrop, getTiles, SCENE_WIDTH } from '@/domain/sceneLayout';

import { MAX_DEPTH_BELOW_AVATAR, type SceneSnapshot } from '../sceneSnapshot';
import type { SceneLayer } from './widgetLayout';

/** Points per scene unit. A frame wider than the scene scales it up. */
const MIN_SCALE = 0.86;
/** The least distance from the avatar's centre to a side of the crop, in scene units. */
const MIN_AVATAR_INSET = 30;

type SceneOptions = {
  cornerRadius: number;
  /** The distance from the top of the frame to the avatar's feet, where the scene allows it. */
  avatarY: number;
};

/** Crops `scene` around the avatar to fill `frame`. */
export function createSceneLayer(
  scene: SceneSnapshot,
  frame: Rect,
  { cornerRadius, avatarY }: SceneOptions,
): SceneLayer {
  const { journeyId, sceneHeight, avatar, focusX } = scene;
  const scale = Math.max(frame.width / SCENE_WIDTH, frame.height / sceneHeight, MIN_SCALE);
  const cropSize = { width: frame.width / scale, height: frame.height / scale };
  const headroom = Math.max(avatarY / scale, AVATAR_SIZE.height + 4);
  const depth = Math.min(cropSize.height - headroom, MAX_DEPTH_BELOW_AVATAR);
  const maxShift = cropSize.width / 2 - MIN_AVATAR_INSET;
  const shift = Math.min(Math.max(focusX - avatar.x, -maxShift), maxShift);
  const center = { x: avatar.x + shift, y: avatar.y + depth - cropSize.height / 2 };
  const crop = getCrop(center, cropSize, sceneHeight);

  const projectPoint = ({ x, y }: Point): Point => ({
    x: frame.x + (x - crop.x) * scale,
    y: frame.y + (y - crop.y) * scale,
  });
  const projectRect = (rect: Rect): Rect => ({
    ...projectPoint(rect),
    width: rect.width * scale,
    height: rect.height * scale,
  });
  const points = scene.trail.map(projectPoint);

  return {
    frame,
    cornerRadius,
    tiles: getTiles(crop, sceneHeight).map((tile) => ({
      journeyId,
      index: tile.index,
      frame: projectRect(tile.frame),
    })),
    strokes: [
      { points, width: 6.5 * scale, color: ART_COLORS.trailEdge },
      { points, width: 4 * scale, color: ART_COLORS.trail },
    ],
    dots: scene.milestones.flatMap(({ isReached, ...point }) => [
      { center: projectPoint(point), radius: 7 * scale, color: ART_COLORS.marker },
      {
        center: projectPoint(point),
        radius: (isReached ? 4.5 : 3) * scale,
        color: isReached ? ART_COLORS.trail : ART_COLORS.markerEdge,
      },
    ]),
    walkerFrame: projectRect({
      x: avatar.x - AVATAR_SIZE.width / 2,
      y: avatar.y - AVATAR_SIZE.height,
      ...AVATAR_SIZE,
    }),
    isWalkerMirrored: avatar.direction < 0,
  };
}
