'use no memo';

import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import type { Instant } from '@/domain/run';

import { buildWidgetLayout } from '../layout/buildWidgetLayout';
import type { WidgetSnapshot } from '../snapshot';
import JourneyWidget from './JourneyWidget';

/** The smallest size that the picker offers, in dp. Some launchers report 0 at first. */
const MIN_SIDE = 110;

/** The layout follows the widget's current size, whichever picker entry added it. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  { width, height }: WidgetInfo,
  now: Instant,
): WidgetRepresentation {
  const size = { width: Math.max(width, MIN_SIDE), height: Math.max(height, MIN_SIDE) };
  const layout = buildWidgetLayout(snapshot, size, now >= snapshot.staleAt);
  const light = <JourneyWidget layout={layout} scheme="light" />;
  // A poster looks the same in both schemes, and one tree decodes each tile only once.
  const isThemed = layout.background.light !== layout.background.dark;
  return isThemed ? { light, dark: <JourneyWidget layout={layout} scheme="dark" /> } : light;
}
