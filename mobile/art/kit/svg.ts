import type { Rect } from '@/domain/journey';

import { toEmissive } from './color';
import { type Pair, tracePolygon } from './geometry';
import { hashText } from './random';

/** SVG elements in painting order. Arrays nest freely. */
export type Markup = string | Markup[];

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawStroke(
  pathData: string,
  color: string,
  width: number,
  opacity = 1,
  dashes = 'none',
): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-dasharray="${dashes}"/>`;
}

export function drawPolygon(points: Pair[], fill: string, opacity = 1): string {
  return drawPath(tracePolygon(points), fill, opacity);
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  opacity = 1,
): string {
  return drawPath(`M${x} ${y}h${width}v${height}h${-width}Z`, fill, opacity);
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return drawEllipse(x, y, radius, radius, fill, opacity);
}

export type Transform = { scale?: number; rotation?: number; isFlipped?: boolean };

/** Draws `markup` with its origin at (`x`, `y`). `rotation` is clockwise, in degrees. */
export function drawAt(x: number, y: number, markup: Markup, transform: Transform = {}): string {
  const { scale = 1, rotation = 0, isFlipped = false } = transform;
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${isFlipped ? -scale : scale} ${scale})">${joinMarkup(markup)}</g>`;
}

/** Draws the part of `markup` that lies inside `pathData`. */
export function drawClipped(pathData: string, markup: Markup): string {
  const id = `clip-${hashText(pathData)}`;
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(markup)}</g>`;
}

/** A colour alone is opaque and evenly spaced among the stops. */
export type GradientStop = string | [offset: number, color: string, opacity?: number];

/**
 * A gradient is written inline between braces, so that haze reaches its colours like any others.
 * `buildDocument` moves it into a definition.
 */
function encodeGradient(tag: string, attributes: string, stops: GradientStop[]): string {
  const elements = stops.map((stop, index) => {
    const [offset, color, opacity = 1] =
      typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop;
    return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  });
  return `{<${tag} id="" ${attributes}>${elements.join('')}</${tag}>}`;
}

/** Returns a fill that runs across the bounding box of its shape. */
export function createGradient(
  stops: GradientStop[],
  direction: 'down' | 'right' = 'down',
): string {
  return encodeGradient('linearGradient', direction === 'down' ? 'x2="0" y2="1"' : '', stops);
}

export function createRadialGradient(stops: GradientStop[]): string {
  return encodeGradient('radialGradient', '', stops);
}

/** Draws an ellipse that fades to nothing at its edge: mist, soft shadow or a pool of light. */
export function drawSoftEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): string {
  const fill = createRadialGradient([
    [0, color],
    [0.3, color, 0.62],
    [0.65, color, 0.18],
    [1, color, 0],
  ]);
  return drawEllipse(x, y, radiusX, radiusY, fill, opacity);
}

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity = 0.6,
): string {
  return drawSoftEllipse(x, y, radius, radius, toEmissive(color), opacity);
}

/** Returns a complete SVG document that shows `viewBox`. */
export function buildDocument(markup: Markup, viewBox: Rect): string {
  const gradientIds = new Map<string, string>();
  const body = joinMarkup(markup).replace(/\{(<[^}]+>)\}/g, (_, gradient: string) => {
    const id = gradientIds.get(gradient) ?? `gradient-${gradientIds.size}`;
    gradientIds.set(gradient, id);
    return `url(#${id})`;
  });
  const definitions = [...gradientIds].map(([gradient, id]) =>
    gradient.replace('id=""', `id="${id}"`),
  );
  const { x, y, width, height } = viewBox;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round"><defs>${definitions.join('')}</defs>${body}</svg>`;
}
