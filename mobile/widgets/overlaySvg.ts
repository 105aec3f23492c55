import type { ColorScheme } from '@/constants/theme';
import { WALKER_LAYERS, WALKER_VIEW_BOX } from '@/constants/walker';
import type { Rect, Size } from '@/domain/journey';

import type { FillLayer, SceneLayer, StrokeLayer, WidgetLayout } from './layout/widgetLayout';

/** The avatar at rest, in the coordinates of `WALKER_VIEW_BOX`. */
export const WALKER_MARKUP = WALKER_LAYERS.flatMap(({ shapes }) => shapes)
  .map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`)
  .join('');

export function wrapSvg({ width, height }: Size, markup: string): string {
  const dimensions = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${markup}</svg>`;
}

export function formatRect({ x, y, width, height }: Rect): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

export function drawClipped(id: string, frame: Rect, cornerRadius: number, markup: string): string {
  const clip = `<clipPath id="${id}"><rect ${formatRect(frame)} rx="${cornerRadius}"/></clipPath>`;
  return `<defs>${clip}</defs><g clip-path="url(#${id})">${markup}</g>`;
}

function drawStroke({ points, width, color }: StrokeLayer): string {
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const line = `stroke="${color}" stroke-width="${width}"`;
  return `<polyline points="${coordinates}" fill="none" ${line} stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawWalker({ walkerFrame: { x, y, width }, isWalkerMirrored }: SceneLayer): string {
  const scale = width / WALKER_VIEW_BOX.width;
  const transform = isWalkerMirrored
    ? `translate(${x + width} ${y}) scale(${-scale} ${scale})`
    : `translate(${x} ${y}) scale(${scale})`;
  return `<g transform="${transform}">${WALKER_MARKUP}</g>`;
}

function drawScene(scene: SceneLayer, id: string): string {
  const dots = scene.dots.map(
    ({ center, radius, color }) =>
      `<circle cx="${center.x}" cy="${center.y}" r="${radius}" fill="${color}"/>`,
  );
  const markup = [...scene.strokes.map(drawStroke), ...dots, drawWalker(scene)].join('');
  return drawClipped(id, scene.frame, scene.cornerRadius, markup);
}

function drawFill(fill: FillLayer, id: string, scheme: ColorScheme): string {
  const stops = fill.stops.map(
    ({ offset, opacity }) =>
      `<stop offset="${offset}" stop-color="${fill.color[scheme]}" stop-opacity="${opacity}"/>`,
  );
  const gradient = `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  const rect = `<rect ${formatRect(fill.frame)} rx="${fill.cornerRadius}" fill="url(#${id})"/>`;
  return `<defs>${gradient}</defs>${rect}`;
}

/**
 * Returns an SVG document of everything between the tiles and the text. `idPrefix` keeps ids
 * unique where several documents share a page.
 */
export function buildOverlaySvg(layout: WidgetLayout, scheme: ColorScheme, idPrefix = ''): string {
  const scenes = layout.scenes.map((scene, index) => drawScene(scene, `${idPrefix}scene${index}`));
  const fills = layout.fills.map((fill, index) =>
    drawFill(fill, `${idPrefix}fill${index}`, scheme),
  );
  return wrapSvg(layout.size, [...scenes, ...fills].join(''));
}
