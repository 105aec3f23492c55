import { SCENE_WIDTH } from '@/domain/sceneLayout';

import { type Canvas, paintLayer } from './canvas';
import { darkenColor, mixColors } from './color';
import { interpolateValue, type Pair, createSequence } from './geometry';
import {
  createGradient,
  drawAt,
  drawCircle,
  drawClipped,
  drawGlow,
  drawPath,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  type GradientStop,
} from './svg';

/** Fills the canvas; `stops` run from the top edge to the horizon. */
export function paintSky(canvas: Canvas, stops: GradientStop[]): void {
  paintLayer(canvas, 'sky', [
    drawRect(0, 0, SCENE_WIDTH, canvas.height, canvas.hazeColor),
    drawRect(0, 0, SCENE_WIDTH, canvas.horizonY + 20, createGradient(stops)),
  ]);
}

export function paintSun(
  canvas: Canvas,
  x: number,
  y: number,
  radius: number,
  color = '#fff6d8',
): void {
  paintLayer(canvas, 'sky', [
    drawGlow(x, y, radius * 8, color, 0.6),
    drawCircle(x, y, radius * 1.9, color, 0.12),
    drawCircle(x, y, radius * 1.4, color, 0.2),
    drawCircle(x, y, radius, color),
  ]);
}

/** `fullness` runs from 0 (thin crescent) to 1 (full). */
export function paintMoon(
  canvas: Canvas,
  x: number,
  y: number,
  radius: number,
  color = '#fff0c9',
  fullness = 1,
): void {
  const terminatorRadius = Math.abs(interpolateValue(-0.8, 1, fullness)) * 10;
  const disc = `M0 -10A10 10 0 0 1 0 10A${terminatorRadius} 10 0 0 ${fullness > 0.44 ? 1 : 0} 0 -10Z`;
  const craters = [
    [-3, -3, 2.4],
    [3.5, 2, 1.7],
    [-1.5, 5, 1.2],
    [4, -5, 1],
    [-6.5, 2, 0.8],
  ].map(([craterX, craterY, craterRadius]) =>
    drawCircle(craterX, craterY, craterRadius, darkenColor(color, 0.1)),
  );
  paintLayer(canvas, 'sky', [
    drawGlow(x, y, radius * 5.5, mixColors(color, canvas.hazeColor, 0.6), 0.5),
    drawCircle(x, y, radius, color, 0.06),
    drawAt(x, y, [drawPath(disc, color), drawClipped(disc, craters)], {
      scale: radius / 10,
      rotation: 22,
    }),
  ]);
}

export function paintStars(canvas: Canvas, count: number, color = '#fff6e6'): void {
  const { random, horizonY } = canvas;
  const stars = createSequence(count, (index) => {
    const x = random.between(0, SCENE_WIDTH);
    const y = random.between(0, horizonY);
    const opacity = random.between(0.4, 1) * (1 - (y / horizonY) ** 2);
    return index % 18 === 0
      ? drawAt(
          x,
          y,
          drawPath('M0 -4Q.4 -.4 4 0Q.4 .4 0 4Q-.4 .4 -4 0Q-.4 -.4 0 -4Z', color, opacity),
        )
      : drawCircle(x, y, random.between(0.3, 0.9), color, opacity);
  });
  paintLayer(canvas, 'sky', stars);
}

/** Returns a billowing cloud whose flat, fading base is centred on (`x`, `y`). */
export function drawCloud(
  canvas: Canvas,
  x: number,
  y: number,
  width: number,
  color: string,
  opacity = 0.85,
): string {
  const crest = createSequence(8, (_, ratio): Pair => [
    (ratio - 0.5 + canvas.random.between(-0.03, 0.03)) * width,
    -(Math.sin(ratio * Math.PI) ** 2) * width * canvas.random.between(0.12, 0.21),
  ]);
  const arcs = crest.slice(1).map(([endX, endY], index) => {
    const radius = Math.hypot(endX - crest[index][0], endY - crest[index][1]) * 0.62;
    return `A${radius} ${radius} 0 0 1 ${endX} ${endY}`;
  });
  const outline = `M${-width * 0.7} 2L${crest[0].join(' ')}${arcs.join('')}L${width * 0.7} 2Z`;
  return drawAt(
    x,
    y,
    drawPath(
      outline,
      createGradient([
        [0, color],
        [0.55, color, 0.7],
        [1, color, 0.08],
      ]),
      opacity,
    ),
  );
}

/** Paints clouds given as `[x, y, width]`. */
export function paintClouds(
  canvas: Canvas,
  clouds: number[][],
  color: string,
  opacity = 0.85,
): void {
  paintLayer(
    canvas,
    'sky',
    clouds.map(([x, y, width]) => drawCloud(canvas, x, y, width, color, opacity)),
  );
}

/** Paints a band of mist over everything else. */
export function paintMist(canvas: Canvas, y: number, color: string, opacity = 0.35): void {
  const { random } = canvas;
  const wisps = createSequence(5, (_, ratio) =>
    drawSoftEllipse(
      ratio * SCENE_WIDTH,
      y + random.between(-16, 16),
      random.between(90, 160),
      random.between(12, 26),
      color,
      opacity,
    ),
  );
  paintLayer(canvas, 'air', wisps);
}

/** Paints fading shafts of light that fan downwards from (`x`, `y`). */
export function paintLightRays(
  canvas: Canvas,
  x: number,
  y: number,
  length: number,
  color: string,
  rotation = 0,
): void {
  const fill = createGradient([
    [0, color, 0],
    [0.25, color, 0.2],
    [1, color, 0],
  ]);
  const rays = createSequence(5, (_, ratio) => {
    const width = length * canvas.random.between(0.03, 0.09);
    return drawAt(x, y, drawPath(`M0 0L${width} ${length}H0Z`, fill), {
      rotation: rotation + (ratio - 0.5) * 34,
    });
  });
  paintLayer(canvas, 'air', rays);
}

export function paintBirds(
  canvas: Canvas,
  x: number,
  y: number,
  count: number,
  color: string,
): void {
  const { random } = canvas;
  const bird = drawStroke('M-5 -1Q-2 -3.4 0 0Q2 -3.4 5 -1', color, 1);
  const flock = createSequence(count, (index) =>
    drawAt(x + index * 12, y + (index % 2 === 0 ? 1 : -1) * random.between(2, 12), bird, {
      scale: random.between(0.6, 1.1),
      rotation: random.between(-18, 18),
    }),
  );
  paintLayer(canvas, 'air', flock);
}

/** Paints drifting specks over `range` of y: fireflies, embers or, without a glow, snow. */
export function paintSpecks(
  canvas: Canvas,
  range: Pair,
  count: number,
  color: string,
  glowRadius = 7,
): void {
  const { random } = canvas;
  const specks = createSequence(count, () =>
    drawAt(
      random.between(0, SCENE_WIDTH),
      random.between(...range),
      [drawGlow(0, 0, glowRadius, color, 0.5), drawCircle(0, 0, 1.1, color)],
      { scale: random.between(0.5, 1.15) },
    ),
  );
  paintLayer(canvas, 'air', specks);
}
