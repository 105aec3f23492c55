import type { ColorScheme } from '@/constants/theme';
import type { Point, Rect, Size } from '@/domain/journey';

// targets/widget/WidgetLayout.swift decodes these types. Lengths are points from the top left.

export type WidgetFamily = 'small' | 'medium' | 'large';

/** The sizes on a 6.1-inch iPhone, at which iOS layouts and picker previews are built. */
export const REFERENCE_SIZES: Record<WidgetFamily, Size> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** iOS rounds a widget itself. Android and the previews use this radius. */
export const WIDGET_CORNER_RADIUS = 22;

/** `#RRGGBB` for each system colour scheme. */
export type ThemedColor = Record<ColorScheme, string>;

export type TileLayer = { journeyId: string; index: number; frame: Rect };

/** A polyline with round caps and joins. */
export type StrokeLayer = { points: Point[]; width: number; color: string };

export type DotLayer = { center: Point; radius: number; color: string };

/** Clipped to `frame`, and drawn in the order of its fields. */
export type SceneLayer = {
  frame: Rect;
  cornerRadius: number;
  tiles: TileLayer[];
  strokes: StrokeLayer[];
  dots: DotLayer[];
  walkerFrame: Rect;
  isWalkerMirrored: boolean;
};

/** `offset` runs from 0 at the top of a fill to 1 at its bottom. */
export type OpacityStop = { offset: number; opacity: number };

export type FillLayer = {
  frame: Rect;
  cornerRadius: number;
  color: ThemedColor;
  stops: OpacityStop[];
};

/** Centred vertically in `frame`. */
export type TextLayer = {
  frame: Rect;
  text: string;
  fontName: string;
  fontSize: number;
  color: ThemedColor;
  align: 'left' | 'center' | 'right';
  maxLines: number;
};

export type LinkArea = { frame: Rect; link: string; accessibilityLabel: string };

/** A widget at one size: `background`, then `scenes`, `fills` and `texts`. */
export type WidgetLayout = {
  size: Size;
  background: ThemedColor;
  scenes: SceneLayer[];
  fills: FillLayer[];
  texts: TextLayer[];
  /** Never empty. A tap outside every area opens the first link. */
  links: LinkArea[];
};

export type Layers = Pick<WidgetLayout, 'scenes' | 'fills' | 'texts' | 'links'>;

export function mergeLayers(parts: Partial<Layers>[]): Layers {
  return {
    scenes: parts.flatMap(({ scenes = [] }) => scenes),
    fills: parts.flatMap(({ fills = [] }) => fills),
    texts: parts.flatMap(({ texts = [] }) => texts),
    links: parts.flatMap(({ links = [] }) => links),
  };
}
