import type { ReactElement } from 'react';
import type { ImageStyle } from 'react-native';

import { journeyImages } from '@/assets/journeys';
import Picture from '@/components/ui/Picture';
import type { Journey, Rect } from '@/domain/journey';
import { getTiles } from '@/domain/sceneLayout';

type Props = { journey: Journey; crop: Rect; scale: number };

/** Returns the absolute position of `frame`, given in scene units, at `scale` points per unit. */
export function getFrameStyle(frame: Rect, scale: number): ImageStyle {
  return {
    position: 'absolute',
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}

/** Draws the tiles that intersect `crop`, and decodes no others. */
export default function SceneTiles({ journey, crop, scale }: Props): ReactElement[] {
  return getTiles(crop, journey.sceneHeight).map(({ index, frame }) => (
    <Picture
      key={index}
      source={journeyImages[journey.id].tiles[index]}
      contentFit="fill"
      style={getFrameStyle(frame, scale)}
    />
  ));
}
