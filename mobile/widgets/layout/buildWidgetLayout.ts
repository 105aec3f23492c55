import type { Size } from '@/domain/journey';

import type { WidgetSnapshot } from '../snapshot';
import { createLargeLayers } from './largeLayers';
import { createPalette, OVER_ART } from './palette';
import { createEmptyPoster, createMediumPoster, createSmallPoster } from './posterLayers';
import type { WidgetLayout } from './widgetLayout';

const MIN_MEDIUM_WIDTH = 240;
const MIN_LARGE_HEIGHT = 290;

/**
 * Positions `snapshot` in a widget of `size`. This is the only layout code: Android, iOS and the
 * previews draw its result.
 */
export function buildWidgetLayout(
  snapshot: WidgetSnapshot,
  size: Size,
  isStale: boolean,
): WidgetLayout {
  const { journeys, empty, accessBanner } = snapshot;
  const notices = { accessBanner, staleText: isStale ? snapshot.updatedText : null };
  // A light background would show as a fringe around a poster's rounded corners.
  const poster = { size, background: OVER_ART.scrim };
  if (empty) {
    return { ...poster, ...createEmptyPoster(empty, size, notices) };
  }
  if (size.width < MIN_MEDIUM_WIDTH) {
    return { ...poster, ...createSmallPoster(journeys[0], size, notices) };
  }
  if (size.height < MIN_LARGE_HEIGHT) {
    return { ...poster, ...createMediumPoster(journeys[0], size, notices) };
  }
  const palette = createPalette(snapshot.appearance);
  const layers = createLargeLayers(journeys, size, notices, palette);
  return { size, background: palette('surface'), ...layers };
}
