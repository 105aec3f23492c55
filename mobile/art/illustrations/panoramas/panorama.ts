import {
  type Atmosphere,
  type Canvas,
  createCanvas,
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawCylinder,
  drawGlow,
  drawPath,
  drawRoof,
  drawStroke,
  lightenColor,
  markSurface,
  type Markup,
  paintLayer,
  samplePath,
  toEmissive,
} from '../../kit';
import { drawTrails } from '../figures';

/** Returns a canvas with no road of its own: a panorama paints trails in perspective instead. */
export function createPanorama(seed: string, height: number, atmosphere: Atmosphere): Canvas {
  return createCanvas(seed, { sceneHeight: height, pathSvg: 'M0 0h1', milestones: [] }, atmosphere);
}

/** Paints trails from their outlines, and keeps scattered sprites off them. */
export function paintTrails(canvas: Canvas, outlines: string[], colors?: string[]): void {
  for (const outline of outlines) {
    const edge = samplePath(outline, 4);
    markSurface(canvas, 'blocked', edge);
    canvas.protectedFrames.push(...edge.map(([x, y]) => ({ x, y, width: 1, height: 1 })));
  }
  paintLayer(canvas, 'road', drawTrails(outlines, colors));
}

/** Returns an island of rock, 80 units wide, whose grassy top is centred on the origin. */
export function drawFloatingIsland(rockColor: string, grassColor: string): Markup {
  return [
    drawPath(
      'M-40 0L-32 15L-22 19L-14 36L-6 34L2 54L13 30L22 27L30 13L40 0Z',
      createGradient([darkenColor(rockColor, 0.35), darkenColor(rockColor, 0.1)]),
    ),
    drawPath(
      'M2 54L13 30L22 27L30 13L40 0H8L-1 20L5 32ZM-22 0L-18 14L-14 36L-10 12Z',
      lightenColor(rockColor, 0.15),
    ),
    drawStroke(
      'M-30 4q-3 12 0 22M26 4q4 14 1 28M-8 6q-2 8 0 14',
      darkenColor(grassColor, 0.2),
      0.9,
    ),
    drawPath(
      'M-42 0Q-30-8 0-8T42 0Q38 6 30 4Q22 9 12 6Q0 10-10 6Q-22 9-30 4Q-38 6-42 0Z',
      createGradient([lightenColor(grassColor, 0.2), grassColor]),
    ),
  ];
}

/** The castle's towers from back to front, as `[x, width, height]`. */
const CASTLE_TOWERS = [
  [0, 14, 52],
  [-13, 10, 36],
  [13, 10, 40],
  [-24, 10, 20],
  [24, 10, 22],
  [0, 20, 20],
];

export function drawCastle(wallColor: string, roofColor: string): Markup {
  const windowColor = toEmissive('#FFDF8E');
  return [
    drawGlow(0, -30, 64, '#FFD9C0', 0.4),
    CASTLE_TOWERS.map(([x, width, height]) =>
      drawAt(x, 0, [
        drawCylinder(width, width * 0.9, height, wallColor),
        drawArch(0.5, 11 - height, 3, 6, windowColor),
        drawAt(
          0,
          -height,
          drawRoof('spire', width + 4, Math.min(width * 1.7, height * 0.7), roofColor),
        ),
      ]),
    ),
    drawArch(0.5, 1, 6, 8, windowColor),
    drawPath('M0-74v-9l9 2.5l-8 2.5v4Z', '#FF8E7A'),
  ];
}
