import type { CoinVariant } from '@/domain/journey';

import {
  createGradient,
  createRadialGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawClipped,
  drawPath,
  drawStroke,
  joinMarkup,
  lightenColor,
  type Markup,
  mixColors,
  createSequence,
} from '../kit';
import type { CoinDesign, EmblemLayer } from './emblem';
import {
  formatPolar,
  spreadAngles,
  traceDotRing,
  traceEllipse,
  traceRays,
  traceSunburst,
} from '../kit/outlines';

export const COIN_FRAME = { x: -210, y: -210, width: 420, height: 420 };

const RIM_RADIUS = (COIN_FRAME.width * 0.88) / 2;
const ENAMEL_RADIUS = 137;
const EMBLEM_SCALE = 1.2;

type Metal = { highlight: string; light: string; body: string; shade: string; deep: string };

const METALS: Record<CoinVariant, Metal> = {
  base: {
    highlight: '#FFE9D0',
    light: '#F4BE8A',
    body: '#D28A4C',
    shade: '#975226',
    deep: '#542810',
  },
  hero: {
    highlight: '#FFFBDA',
    light: '#FFE07A',
    body: '#F0B42E',
    shade: '#B5730F',
    deep: '#663A05',
  },
  secret: {
    highlight: '#FFFFFF',
    light: '#E6ECF6',
    body: '#B4BFD2',
    shade: '#727F9B',
    deep: '#363F59',
  },
};

/** A filter's cost grows with its area, so each size of part has its own. */
type ReliefId = 'rim-relief' | 'emblem-relief' | 'jewel-relief';

/** Lights the upper left edge of a shape, shades its lower right edge and casts a shadow. */
function defineReliefFilter(id: ReliefId, reach: number, { deep }: Metal): string {
  const drawEdge = (name: string, offset: number, color: string, opacity: number): string => `
    <feGaussianBlur in="SourceAlpha" stdDeviation="${Math.abs(offset) * 0.55}"/>
    <feOffset dx="${offset * 0.6}" dy="${offset}" result="shifted"/>
    <feFlood flood-color="${color}" flood-opacity="${opacity}"/>
    <feComposite in2="shifted" operator="out"/>
    <feComposite in2="SourceAlpha" operator="in" result="${name}"/>`;
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="${-reach}" y="${-reach}" width="${reach * 2}" height="${reach * 2}" color-interpolation-filters="sRGB">
    <feDropShadow dx="1" dy="2.6" stdDeviation="1.4" flood-color="#140A10" flood-opacity=".65" result="body"/>
    ${drawEdge('shade', -3.4, deep, 0.6)}${drawEdge('light', 2, '#FFFFFF', 0.8)}
    <feMerge><feMergeNode in="body"/><feMergeNode in="shade"/><feMergeNode in="light"/></feMerge>
  </filter>`;
}

/** Returns a gradient that crosses the coin from its upper left, whatever shape it fills. */
function defineSheen(id: string, reach: number, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${-reach * 0.6}" y1="${-reach}" x2="${reach * 0.6}" y2="${reach}">${stops.join('')}</linearGradient>`;
}

function drawInRelief(id: ReliefId, markup: Markup): string {
  return `<g filter="url(#${id})">${joinMarkup(markup)}</g>`;
}

function drawLayerShape(
  { path, strokeWidth, transform = '' }: EmblemLayer,
  fill: string,
  extraWidth = 0,
): string {
  const shape = [
    strokeWidth ? '' : drawPath(path, fill),
    drawStroke(path, fill, (strokeWidth ?? 0) + extraWidth),
  ];
  return `<g transform="${transform}">${joinMarkup(shape)}</g>`;
}

function drawEmblemLayer(layer: EmblemLayer, metal: Metal): Markup {
  if (layer.finish === 'cut') {
    return [
      drawAt(0.5, 0.9, drawLayerShape(layer, metal.highlight)),
      drawLayerShape(layer, metal.deep),
    ];
  }
  return drawInRelief(
    'emblem-relief',
    drawLayerShape(layer, layer.finish === 'metal' ? 'url(#emblem)' : layer.finish.color),
  );
}

function drawRays(metal: Metal): Markup {
  return spreadAngles(32).map((angle, index) => {
    const tip = `M${formatPolar(index % 2 === 0 ? 209 : 199, angle)}L${formatPolar(170, angle)}`;
    const exposure = (1 + Math.cos(((angle + 30) * Math.PI) / 180)) / 2;
    return [
      drawPath(
        `${tip}L${formatPolar(180, angle - 6.4)}Z`,
        mixColors(metal.body, metal.highlight, exposure * 0.8),
      ),
      drawPath(
        `${tip}L${formatPolar(180, angle + 6.4)}Z`,
        mixColors(metal.shade, metal.body, exposure * 0.8),
      ),
    ];
  });
}

function drawRim(metal: Metal): Markup {
  const beadFill = createRadialGradient([metal.highlight, metal.light, metal.body]);
  return [
    drawCircle(0, 0, RIM_RADIUS, createGradient([metal.body, metal.deep])),
    drawStroke(traceRays(179, 183.5, spreadAngles(120)), metal.deep, 1.6, 0.4),
    drawCircle(0, -1, 180, 'url(#convex)'),
    drawStroke(
      traceEllipse(0, -1, 179),
      createGradient([
        [0, metal.highlight],
        [0.8, metal.highlight, 0.15],
      ]),
      2,
    ),
    drawCircle(0, 0, 169, 'url(#concave)'),
    drawInRelief(
      'rim-relief',
      spreadAngles(44).map((angle) => drawPath(traceDotRing(159, 5.6, [angle]), beadFill)),
    ),
    drawInRelief('rim-relief', drawCircle(0, 0, 149, 'url(#convex)')),
    drawCircle(0, 0, ENAMEL_RADIUS + 3.5, 'url(#concave)'),
  ];
}

/** Returns the engraving that shows through the enamel. */
function drawGuilloche(variant: CoinVariant, color: string): Markup {
  switch (variant) {
    case 'base':
      return createSequence(12, (index) =>
        drawStroke(traceEllipse(0, 0, 18 + index * 10), color, 3, 0.12),
      );
    case 'hero':
      return drawPath(traceSunburst(ENAMEL_RADIUS, 24), color, 0.26);
    case 'secret':
      return drawStroke(traceDotRing(68, 68, spreadAngles(20)), color, 1.3, 0.2);
  }
}

function drawEnamel(variant: CoinVariant, color: string): Markup {
  const glaze = createRadialGradient([
    lightenColor(color, 0.22),
    color,
    mixColors(darkenColor(color, 0.4), '#000000', 0.2),
  ]);
  return drawClipped(traceEllipse(0, 0, ENAMEL_RADIUS), [
    drawCircle(0, 0, ENAMEL_RADIUS + 1, glaze),
    drawGuilloche(variant, mixColors(lightenColor(color, 0.9), '#FFFFFF', 0.15)),
    drawPath(
      'M-140 30C-90-40 10-90 110-96L0-200L-200-100Z',
      createGradient([
        [0.3, '#FFFFFF', 0.2],
        [1, '#FFFFFF', 0.02],
      ]),
    ),
    [6, 12].map((width) =>
      drawStroke(traceEllipse(2, 4, ENAMEL_RADIUS + 4), '#000000', width + 6, 0.2),
    ),
  ]);
}

function drawJewels(color: string): Markup {
  const jewel = [
    drawInRelief('jewel-relief', drawPath('M0-19L15 0L0 19L-15 0Z', METALS.hero.light)),
    drawPath('M0-13L10 0L0 13L-10 0Z', color),
    drawPath('M0-13V0H-10Z', mixColors(lightenColor(color, 0.9), '#FFFFFF', 0.45)),
    drawPath('M0-13V0H10Z', lightenColor(color, 0.6)),
  ];
  return [
    [0, -159],
    [159, 0],
    [0, 159],
    [-159, 0],
  ].map(([x, y]) => drawAt(x, y, jewel));
}

export function drawCoin(variant: CoinVariant, { enamelColor, emblem }: CoinDesign): Markup {
  const metal = METALS[variant];
  const { highlight, light, body, shade, deep } = metal;
  return [
    defineReliefFilter('rim-relief', 172, metal),
    defineReliefFilter('emblem-relief', 106, metal),
    defineReliefFilter('jewel-relief', 26, metal),
    defineSheen('convex', 140, [highlight, light, body, light, body, shade, body]),
    defineSheen('concave', 140, [deep, shade, shade, body, body]),
    defineSheen('emblem', 80, [highlight, light, light, body]),
    variant === 'hero' ? drawRays(metal) : '',
    drawRim(metal),
    drawEnamel(variant, enamelColor),
    variant === 'hero' ? drawJewels(enamelColor) : '',
    drawAt(
      0,
      0,
      emblem.map((layer) => drawEmblemLayer(layer, metal)),
      { scale: EMBLEM_SCALE },
    ),
  ];
}

/** Returns the emblem in white, with a gap around each layer so that it reads in one colour. */
export function drawSilhouette({ emblem }: CoinDesign): Markup {
  const stencil = emblem.map((layer) =>
    layer.finish === 'cut'
      ? drawLayerShape(layer, 'black')
      : [drawLayerShape(layer, 'black', 4), drawLayerShape(layer, 'white')],
  );
  return [
    `<mask id="silhouette">${drawAt(0, 0, stencil, { scale: EMBLEM_SCALE })}</mask>`,
    `<g mask="url(#silhouette)">${drawCircle(0, 0, RIM_RADIUS, 'white')}</g>`,
  ];
}
