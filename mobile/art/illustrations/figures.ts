/** The walker and the objects that several illustrations share. Each stands on the origin. */
import { WALKER_LAYERS, WALKER_VIEW_BOX, type WalkerLayer } from '@/constants/walker';

import {
  createGradient,
  createRandom,
  darkenColor,
  drawAt,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  getRatio,
  getRibbon,
  interpolateValue,
  lightenColor,
  type Markup,
  type Pair,
  parsePoints,
  smoothPoints,
  type Species,
  tracePolygon,
} from '../kit';

export const WOOD = '#B57C48';
export const CREAM = '#FBF3DF';

const WALKER_FOOT_Y = 88;
const TRAIL_FORESHORTENING = 2.6;

function drawWalkerLayers(layers: WalkerLayer[]): Markup {
  return layers.flatMap(({ shapes }) => shapes).map(({ path, fill }) => drawPath(path, fill));
}

export function drawWalker(): Markup {
  return drawAt(-WALKER_VIEW_BOX.width / 2, -WALKER_FOOT_Y, drawWalkerLayers(WALKER_LAYERS));
}

/** Returns the walker on a seat 17 units high, with a steaming mug. */
export function drawSeatedWalker(): Markup {
  const upperBody = WALKER_LAYERS.filter(({ swing }) => !swing).slice(-1);
  const drawLeg = (trousers: string, boot: string): Markup => [
    drawStroke('M30 60H46L48 75', trousers, 8.5),
    drawPath('M44 75h7.6l.4 2.4q5 1 5 4.6H43.8Z', boot),
  ];
  return drawAt(-30, -82, [
    drawAt(6, -0.5, drawLeg('#1F2A3C', '#4A2E1C')),
    drawLeg('#2F3F59', '#6B4328'),
    drawWalkerLayers(upperBody),
    drawStroke('M32 39L37 49L46 46', '#F96643', 7),
    drawPath('M48 38h9v7q0 3-3 3h-3q-3 0-3-3Z', CREAM),
    drawCircle(48, 45, 3.4, '#F2C29B'),
    drawStroke('M53 34q-3-3 0-6t0-6', '#FFFFFF', 1.3, 0.7),
  ]);
}

export function drawShadow(x: number, y: number, radius: number): Markup {
  return drawSoftEllipse(x, y, radius * 1.3, radius * 0.24, '#10261C', 0.6);
}

/** Returns plants given as `x,y,scale` triples separated by spaces. */
export function drawPlants(species: Species, color: string, positions: string): Markup {
  const random = createRandom(positions);
  return positions.split(' ').map((position) => {
    const [x, y, scale] = position.split(',').map(Number);
    return drawAt(
      x,
      y,
      [
        species.hasShadow ? drawShadow(-2, 1, species.width * 0.6) : '',
        species.draw(random, color),
      ],
      { scale },
    );
  });
}

/** Returns the outline of a trail through `points`, from near to far, seen in perspective. */
export function traceTrail(points: string, nearWidth: number, farWidth: number): string {
  const course = smoothPoints(
    parsePoints(points).map(([x, y]): Pair => [x, y * TRAIL_FORESHORTENING]),
  );
  const [nearY, farY] = [course[0][1], course[course.length - 1][1]];
  const outline = getRibbon(course, ([, y]) =>
    interpolateValue(farWidth, nearWidth, getRatio(y, farY, nearY) ** 1.3),
  );
  return tracePolygon(outline.map(([x, y]) => [x, y / TRAIL_FORESHORTENING]));
}

export function drawTrails(outlines: string[], colors = ['#FFF0C4', '#EFD29A']): Markup {
  return [
    drawAt(
      0,
      1.2,
      outlines.map((outline) => drawPath(outline, '#10261C', 0.2)),
    ),
    outlines.map((outline) => drawPath(outline, createGradient(colors))),
  ];
}

/** Returns a wooden post or plank along `pathData`, with a lit edge. */
export function drawTimber(pathData: string, width: number, color = WOOD): Markup {
  return [
    drawStroke(pathData, darkenColor(color, 0.38), width),
    drawAt(width * 0.12, -width * 0.12, drawStroke(pathData, color, width * 0.72)),
    drawAt(
      width * 0.28,
      -width * 0.28,
      drawStroke(pathData, lightenColor(color, 0.3), width * 0.16),
    ),
  ];
}

export function drawBackpack(): Markup {
  return [
    drawShadow(-4, 0, 34),
    drawPath('M-30-30h60v20q0 6-6 6h-48q-6 0-6-6Z', '#C77F1E'),
    drawPath(
      'M-24-44q0-12 12-12h24q12 0 12 12V-8q0 8-8 8h-32q-8 0-8-8Z',
      createGradient(['#DB9327', '#F4B63F', '#F4B63F'], 'right'),
    ),
    drawPath('M-15-24h30v14q0 5-5 5h-20q-5 0-5-5Z', '#DB9327'),
    drawStroke('M-11-19h22', '#8A5A34', 1.2),
    drawPath('M-25-44q0-13 13-13h24q13 0 13 13v6q-25 12-50 0Z', '#FFD06B'),
    drawStroke('M-22-63H22', CREAM, 15),
    drawEllipse(24, -63, 5.5, 7.5, '#E4D5B0'),
    drawStroke('M24-63q-3-1-1-4q5 0 4 6q-3 5-6 0', '#B59F72', 1),
    [-12, 11].map((x) => [
      drawStroke(`M${x}-70V-28`, '#8A5A34', 3.4),
      drawRect(x - 3, -38, 6, 4.5, CREAM),
    ]),
  ];
}

/** Returns a footprint that points up. */
export function drawFootprint(color: string): Markup {
  return drawPath('M0-8C4-8 4.5-2 3 2H-3C-4.5-2-4-8 0-8ZM-2.8 3.5H2.8C3 9-3 9-2.8 3.5Z', color);
}
