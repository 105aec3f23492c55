import { drawCumulus, paintDistantIsland } from './islands';
import * as kit from '../../kit';

export function paintOpenSky(
  canvas: kit.Canvas,
  colors: string[],
  clouds: number[][],
  distantIslands: number[][],
): void {
  const getSkyColor = (y: number): string => kit.sampleColors(colors, y / canvas.height);
  kit.markSurface(
    canvas,
    'blocked',
    kit.getCorners({ x: 0, y: -100, width: 390, height: canvas.height + 200 }),
  );
  kit.paintLayer(canvas, 'sky', kit.drawRect(0, 0, 390, canvas.height, kit.createGradient(colors)));
  kit.paintSun(canvas, 300, Math.min(canvas.height * 0.19, 190), 18, '#fffef4');
  kit.paintLayer(
    canvas,
    'sky',
    clouds.map((cloud) =>
      drawCumulus(canvas.random, cloud, kit.mixColors(getSkyColor(cloud[1]), '#e0d8fc', 0.5)),
    ),
  );
  distantIslands.forEach((island) => paintDistantIsland(canvas, island, getSkyColor(island[1])));
}

export function paintPetals(canvas: kit.Canvas, range: kit.Pair, count: number): void {
  const { random } = canvas;
  kit.paintLayer(
    canvas,
    'air',
    kit.createSequence(count, () =>
      kit.drawAt(
        random.between(0, 390),
        random.between(...range),
        kit.drawPath('M-2.4 0Q0 -2.6 2.4 0Q0 1.8 -2.4 0Z', random.pick(['#ffffff', '#fc9cb8'])),
        { rotation: random.between(-60, 60), scale: random.between(0.7, 1.4) },
      ),
    ),
  );
}
