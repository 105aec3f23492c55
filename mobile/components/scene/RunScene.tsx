import type { ReactElement } from 'react';

import type { Journey } from '@/domain/journey';
import { getPathPoint } from '@/domain/pathGeometry';
import { AVATAR_SIZE, getCrop, SCENE_WIDTH } from '@/domain/sceneLayout';
import { useWalk } from '@/hooks/useWalk';

import Avatar from './Avatar';
import SceneCrop from './SceneCrop';
import Trail from './Trail';

const CROP_WIDTH = SCENE_WIDTH * 0.9;

type Props = { journey: Journey; pathFraction: number; width: number; height: number };

/** The scene around the avatar, with the walked path. */
export default function RunScene({ journey, pathFraction, width, height }: Props): ReactElement {
  const walk = useWalk(journey, pathFraction);
  const { x, y } = getPathPoint(journey, pathFraction);
  const scale = width / CROP_WIDTH;
  const cropSize = { width: CROP_WIDTH, height: height / scale };
  const crop = getCrop({ x, y: y - AVATAR_SIZE.height / 2 }, cropSize, journey.sceneHeight);
  return (
    <SceneCrop journey={journey} crop={crop} scale={scale}>
      <Trail journey={journey} crop={crop} scale={scale} walk={walk} />
      <Avatar walk={walk} scale={scale} />
    </SceneCrop>
  );
}
