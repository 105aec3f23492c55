import type { ReactElement } from 'react';

import type { Journey, Point } from '@/domain/journey';
import { getCrop, LANDMARK_CROP_SIZE } from '@/domain/sceneLayout';
import { useScreenSize } from '@/hooks/useScreenSize';

import SceneCrop from './SceneCrop';

type Props = { journey: Journey; center: Point };

/** A screen-wide close view of the scene around `center`. */
export default function LandmarkScene({ journey, center }: Props): ReactElement {
  const { width } = useScreenSize();
  const crop = getCrop(center, LANDMARK_CROP_SIZE, journey.sceneHeight);
  return <SceneCrop journey={journey} crop={crop} scale={width / crop.width} />;
}
