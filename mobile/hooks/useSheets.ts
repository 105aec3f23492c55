import { createContext, useContext } from 'react';

import type { Coin } from '@/domain/journey';
import type { RouteSight, RouteStage } from '@/domain/route';

export type SlotSheetRequest = {
  kind: 'slot';
  reason: 'start' | 'resume';
  journeyId: string;
  /** Repeats the start or resume that found no free slot. */
  onRetry: () => void;
};

export type RunSheetRequest = { runId: string } & (
  | { kind: 'stages' }
  | { kind: 'milestone'; stage: RouteStage }
  | { kind: 'sight'; sight: RouteSight }
);

export type SheetRequest =
  | SlotSheetRequest
  | RunSheetRequest
  | { kind: 'paywall'; onSubscribed?: () => void }
  | { kind: 'coin'; coin: Coin }
  | { kind: 'widgetHelp' | 'linkDevice' | 'privacy' | 'terms' };

export type SheetControls = {
  /** Shows `request` in place of the current sheet, which returns when `request` closes. */
  openSheet(request: SheetRequest): void;
  closeSheet(kind: SheetRequest['kind']): void;
  closeAllSheets(): void;
};

export const SheetControlsContext = createContext<SheetControls | null>(null);

export function useSheets(): SheetControls {
  const controls = useContext(SheetControlsContext);
  if (!controls) {
    throw new Error('useSheets requires a SheetHost');
  }
  return controls;
}
