import { SCENE_WIDTH } from '@/domain/sceneLayout';

import { type Canvas, getLightSign, getScale, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors, sampleColors } from './color';
import {
  getBounds,
  interpolateValue,
  type Pair,
  createSequence,
  traceLine,
  tracePolygon,
} from './geometry';
import { createNoise } from './random';
import {
  createGradient,
  drawCircle,
  drawClipped,
  drawPath,
  drawPolygon,
  drawSoftEllipse,
  drawStroke,
  type Markup,
} from './svg';

/** A band of land that spans the scene. `depth` is the height that stays visible below its crest. */
export type Hill = { y: number; depth: number; color: string; getCrestY: (x: number) => number };

function sampleCrest(hill: Hill, fromX: number, toX: number, offsetY = 0): Pair[] {
  return createSequence(48, (_, ratio) => {
    const x = interpolateValue(fromX, toX, ratio);
    return [x, hill.getCrestY(x) + offsetY];
  });
}

/** Returns soft patches of light and shade that keep the ground inside `outline` from looking flat. */
export function drawMottling(canvas: Canvas, outline: Pair[], color: string): Markup {
  const { random } = canvas;
  const { x, y, width, height } = getBounds(outline);
  const patches = createSequence((width * height) / 4200, (index) =>
    drawSoftEllipse(
      x + random.between(0, width),
      y + random.between(0, height),
      random.between(35, 95),
      random.between(8, 22),
      index % 2 === 0 ? lightenColor(color, 0.3) : mixColors(color, canvas.shadowColor, 0.3),
      0.45,
    ),
  );
  return drawClipped(tracePolygon(outline), patches);
}

export function paintHill(
  canvas: Canvas,
  hill: Hill,
  footColor = mixColors(hill.color, canvas.shadowColor, 0.3),
): void {
  const crest = sampleCrest(hill, -20, SCENE_WIDTH + 20);
  const bottomY = hill.y + hill.depth + 90;
  const outline: Pair[] = [...crest, [SCENE_WIDTH + 20, bottomY], [-20, bottomY]];
  markSurface(canvas, 'land', outline);
  paintLayer(canvas, 'ground', [
    drawPolygon(
      outline,
      createGradient([
        [0, lightenColor(hill.color, 0.2)],
        [0.3, hill.color],
        [0.72, footColor],
      ]),
    ),
    drawMottling(canvas, outline, hill.color),
    drawStroke(traceLine(crest), lightenColor(hill.color, 0.45), 1.1, 0.55),
  ]);
}

export type HillsOptions = {
  range: [top: number, bottom: number];
  count: number;
  /** Sampled from the farthest hill to the nearest. */
  colors: string[];
  /** Height of the crests' undulation; at most 40. */
  amplitude?: number;
  /** From 0 to 1: fills the valleys with the haze colour instead of shadow. */
  valleyMist?: number;
  /** Called after each hill, to paint what the next hill should overlap. */
  decorate?: (hill: Hill, index: number) => void;
};

/** Paints overlapping hills from far to near, which slope to alternate sides. */
export function paintHills(canvas: Canvas, options: HillsOptions): void {
  const { range, count, colors, amplitude = 22, valleyMist = 0, decorate } = options;
  const getY = (index: number): number => interpolateValue(...range, (index / count) ** 1.15);
  createSequence(count, (index, ratio) => {
    const y = getY(index);
    const getNoise = createNoise(canvas.random, 400);
    const slope = (index % 2 === 0 ? 1 : -1) * canvas.random.between(0.9, 1.7);
    const height = amplitude * Math.min(getScale(canvas, y), 1);
    const hill: Hill = {
      y,
      depth: getY(index + 1) - y,
      color: sampleColors(colors, ratio),
      getCrestY: (x) => y + height * (getNoise(x, 0) + slope * (x / SCENE_WIDTH - 0.5)),
    };
    paintHill(
      canvas,
      hill,
      valleyMist > 0 ? mixColors(hill.color, canvas.hazeColor, valleyMist) : undefined,
    );
    decorate?.(hill, index);
  });
}

function drawHedge(canvas: Canvas, line: Pair[], color: string): Markup {
  const bushes = line.map(([x, y]) => ({
    x,
    y,
    radius: canvas.random.between(1.6, 3.1) * getScale(canvas, y),
  }));
  return [
    bushes.map(({ x, y, radius }) => drawCircle(x, y, radius, darkenColor(color, 0.2))),
    bushes.map(({ x, y, radius }) =>
      drawCircle(x + getLightSign(canvas) * 0.5, y - 1, radius * 0.65, color),
    ),
  ];
}

export type FieldOptions = { fromX: number; toX: number; colors: string[]; hedgeColor?: string };

/** Paints a patchwork of furrowed fields that drape over `hill`, clear of landmarks. */
export function paintFields(canvas: Canvas, hill: Hill, options: FieldOptions): void {
  const { fromX, toX, colors, hedgeColor } = options;
  const { random } = canvas;
  const skew = random.pick([-1, 1]) * random.between(0.35, 0.8);
  const rowDepth = Math.min(hill.depth * 0.42, 44);
  const projectPoint = (x: number, depth: number): Pair => [
    x + depth * (skew + (x / SCENE_WIDTH - 0.5) * 0.9) * (1 - depth / 400),
    hill.getCrestY(x) + depth,
  ];
  const sampleEdge = (startX: number, startDepth: number, endX: number, endDepth: number): Pair[] =>
    createSequence(20, (_, ratio) =>
      projectPoint(
        interpolateValue(startX, endX, ratio),
        interpolateValue(startDepth, endDepth, ratio),
      ),
    );

  const hedges: Pair[][] = [];
  const columnCount = Math.max(Math.round((toX - fromX) / 62), 1);
  const columnWidth = (toX - fromX) / columnCount;
  for (const top of [0, rowDepth]) {
    const bottom = top + rowDepth;
    createSequence(columnCount, (column) => {
      if (top > 0 && random.chance(0.25)) return;
      const left = fromX + column * columnWidth;
      const right = left + columnWidth;
      const [centreX, centreY] = projectPoint((left + right) / 2, top + rowDepth / 2);
      if (canvas.landmarks.some(([x, y]) => Math.hypot(x - centreX, y + 25 - centreY) < 66)) return;
      const color = mixColors(hill.color, random.pick(colors), 0.72);
      const edges = [
        sampleEdge(left, top, right, top),
        sampleEdge(right, top, right, bottom),
        sampleEdge(right, bottom, left, bottom),
        sampleEdge(left, bottom, left, top),
      ];
      const furrows = random.chance(0.5)
        ? createSequence(11, (_, ratio) =>
            sampleEdge(
              interpolateValue(left, right, ratio),
              top,
              interpolateValue(left, right, ratio),
              bottom,
            ),
          )
        : createSequence(8, (_, ratio) =>
            sampleEdge(
              left,
              interpolateValue(top, bottom, ratio),
              right,
              interpolateValue(top, bottom, ratio),
            ),
          );
      markSurface(canvas, 'field', edges.flat());
      paintLayer(canvas, 'ground', [
        drawPolygon(edges.flat(), createGradient([lightenColor(color, 0.1), color])),
        drawStroke(
          furrows.map(traceLine).join(''),
          darkenColor(color, 0.3),
          1.2,
          random.pick([0.12, 0.3, 0.4]),
        ),
      ]);
      hedges.push(...edges.slice(1).filter(() => random.chance(0.6)));
    });
  }
  if (hedgeColor) {
    const color = mixColors(hedgeColor, hill.color, 0.3);
    paintLayer(
      canvas,
      'ground',
      hedges.map((line) => drawHedge(canvas, line, color)),
    );
  }
}

/** Paints a distant line of tree crowns or conifer tips on the crest of `hill`. */
export function paintTreeline(
  canvas: Canvas,
  hill: Hill,
  color: string,
  shape: 'round' | 'pointed',
  height = 10,
): void {
  const getNoise = createNoise(canvas.random, 150);
  const trees = createSequence(130, (_, ratio) => {
    const x = ratio * SCENE_WIDTH;
    const y = hill.getCrestY(x) + 2;
    const size = height * (getNoise(x, 0) + 0.55) * canvas.random.between(0.7, 1.2);
    if (size < height * 0.25) return '';
    return shape === 'round'
      ? drawCircle(x, y - size * 0.35, size * 0.45, color)
      : drawPath(`M${x - size * 0.28} ${y}L${x} ${y - size}L${x + size * 0.28} ${y}Z`, color);
  });
  paintLayer(canvas, 'ground', trees);
}
