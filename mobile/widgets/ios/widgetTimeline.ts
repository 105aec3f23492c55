import type { Instant } from '@/domain/run';

import { buildWidgetLayout } from '../layout/buildWidgetLayout';
import {
  REFERENCE_SIZES,
  type TileLayer,
  type WidgetFamily,
  type WidgetLayout,
} from '../layout/widgetLayout';
import type { WidgetSnapshot } from '../snapshot';

export type FamilyLayouts = Record<WidgetFamily, WidgetLayout>;

/** The shared file. WidgetKit switches from `current` to `stale` at `staleAt`, without the app. */
export type WidgetTimeline = { current: FamilyLayouts; stale: FamilyLayouts; staleAt: Instant };

function buildFamilyLayouts(snapshot: WidgetSnapshot, isStale: boolean): FamilyLayouts {
  return {
    small: buildWidgetLayout(snapshot, REFERENCE_SIZES.small, isStale),
    medium: buildWidgetLayout(snapshot, REFERENCE_SIZES.medium, isStale),
    large: buildWidgetLayout(snapshot, REFERENCE_SIZES.large, isStale),
  };
}

export function buildWidgetTimeline(snapshot: WidgetSnapshot): WidgetTimeline {
  return {
    current: buildFamilyLayouts(snapshot, false),
    stale: buildFamilyLayouts(snapshot, true),
    staleAt: snapshot.staleAt,
  };
}

export function getTimelineTiles({ current, stale }: WidgetTimeline): TileLayer[] {
  return [...Object.values(current), ...Object.values(stale)]
    .flatMap(({ scenes }) => scenes)
    .flatMap(({ tiles }) => tiles);
}
