import { type Canvas, getLightSign, paintLayer } from './canvas';
import { lightenColor, mixColors } from './color';
import {
  getBounds,
  movePoints,
  type Pair,
  createSequence,
  smoothPoints,
  tracePolygon,
} from './geometry';
import { createGradient, drawClipped, drawPolygon } from './svg';

export type MountainOptions = {
  /** Each is `[x, y, halfWidth]` of a summit, painted in order. */
  peaks: number[][];
  baseY: number;
  color: string;
  litColor?: string;
  /** Colour that the slopes fade to at `baseY`. Defaults to the haze colour. */
  footColor?: string;
  snowColor?: string;
};

/** Paints craggy peaks, each with a lit face, gullies and optional snow. */
export function paintMountains(canvas: Canvas, options: MountainOptions): void {
  const {
    peaks,
    baseY,
    color,
    litColor = lightenColor(color, 0.3),
    footColor = canvas.hazeColor,
    snowColor,
  } = options;
  const { random } = canvas;
  for (const [x, y, halfWidth] of peaks) {
    const height = baseY - y;
    const litWidth = halfWidth * getLightSign(canvas);
    const traceDescent = (spread: number, roughness: number): Pair[] =>
      createSequence(10, (_, ratio) => [
        x +
          spread * ratio ** 1.15 +
          random.between(-1, 1) * halfWidth * roughness * Math.min(ratio * 3, 1),
        y + height * ratio,
      ]);
    const litEdge = traceDescent(litWidth, 0.05);
    const outline = [...traceDescent(-litWidth, 0.05).reverse(), ...litEdge];
    const litFace = [...traceDescent(-litWidth * 0.12, 0.09).reverse(), ...litEdge];
    const gullies = [0.25, 0.5, -0.5].map((spread) => {
      const line = traceDescent(litWidth * spread * 1.3, 0.04).slice(3);
      const otherSide = line.map(([lineX, lineY], index): Pair => [
        lineX + litWidth * index * 0.025,
        lineY,
      ]);
      return drawPolygon([...line, ...otherSide.reverse()], spread > 0 ? color : litColor, 0.4);
    });
    const snowLine = createSequence(19, (index, ratio): Pair => [
      x + (ratio - 0.5) * halfWidth * 1.3,
      y + height * (random.between(0.22, 0.32) + (index % 2) * 0.11),
    ]);
    const snow: Pair[] = [[x - halfWidth, y], ...snowLine, [x + halfWidth, y]];
    paintLayer(canvas, 'ground', [
      drawPolygon(outline, color),
      drawPolygon(litFace, litColor),
      drawClipped(tracePolygon(outline), [
        gullies,
        snowColor
          ? [
              drawPolygon(snow, mixColors(snowColor, color, 0.4)),
              drawClipped(tracePolygon(litFace), drawPolygon(snow, snowColor)),
            ]
          : '',
      ]),
      drawPolygon(
        outline,
        createGradient([
          [0.3, footColor, 0],
          [1, footColor],
        ]),
      ),
    ]);
  }
}

/** Paints a rounded silhouette under `crest` that fades into the haze over `depth` units. */
export function paintRidge(canvas: Canvas, crest: Pair[], color: string, depth = 60): void {
  const line = smoothPoints(crest);
  const bounds = getBounds(line);
  const bottomY = bounds.y + bounds.height + depth;
  const base = movePoints(
    [
      [bounds.width, 0],
      [0, 0],
    ],
    bounds.x,
    bottomY,
  );
  paintLayer(
    canvas,
    'ground',
    drawPolygon([...line, ...base], createGradient([color, canvas.hazeColor])),
  );
}
