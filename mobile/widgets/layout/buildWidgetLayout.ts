import type { Size } from '@/domain/journey';

import type { WidgetSnapshot } from '../snapshot';
import { createLargeLayers } from './largeLayers';
import { createPalette } from './palette';
import { createEmptyPoster, createMediumPoster, createSmallPoster } from './posterLayers';
import type { Layers, WidgetLayout } from './widgetLayout';

const MIN_MEDIUM_WIDTH = 240;
const MIN_LARGE_HEIGHT = 290;

function createLayers(snapshot: WidgetSnapshot, size: Size, isStale: boolean): Layers {
  const { journeys, accessBanner } = snapshot;
  const notices = { accessBanner, staleText: isStale ? snapshot.updatedText : null };
  if (journeys.length === 0) {
    return createEmptyPoster(snapshot.empty, size, notices);
  }
  if (size.width < MIN_MEDIUM_WIDTH) {
    return createSmallPoster(journeys[0], size, notices);
  }
  if (size.height < MIN_LARGE_HEIGHT) {
    return createMediumPoster(journeys[0], size, notices);
  }
  return createLargeLayers(journeys, size, notices, createPalette(snapshot.appearance));
}

/**
 * Positions `snapshot` in a widget of `size`. This is the only layout code: Android, iOS and the
 * previews draw its result.
 */
export function buildWidgetLayout(
  snapshot: WidgetSnapshot,
  size: Size,
  isStale: boolean,
): WidgetLayout {
  return {
    size,
    background: createPalette(snapshot.appearance)('surface'),
    ...createLayers(snapshot, size, isStale),
  };
}
