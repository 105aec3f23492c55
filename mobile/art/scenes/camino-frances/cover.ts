import { paintTwilight } from './sky';
import { drawDovecote } from './townParts';
import * as kit from '../../kit';
import { drawCathedral } from '../camino-sarria/cathedral';

const WHEAT_COLORS = ['#f8d470', '#e8b44c', '#c8903c'];

function drawWheatEar(color: string): kit.Markup {
  return [
    kit.drawStroke('M0 0V-30', color, 0.7),
    kit.createSequence(5, (index) =>
      [-1, 1].map((side) =>
        kit.drawAt(
          0,
          -22 - index * 2.5,
          [kit.drawEllipse(0, -2, 1, 2.2, color), kit.drawStroke('M0 -4V-8', color, 0.25)],
          { rotation: side * 24 },
        ),
      ),
    ),
  ];
}

function drawPoppy(): kit.Markup {
  return [
    kit.drawStroke('M0 0Q2 -10 0 -20', '#5c7038', 0.6),
    kit.drawEllipse(0, -21, 3.6, 2.8, '#c8302c'),
    kit.drawEllipse(0.4, -20, 3, 2, '#f04c34'),
    kit.drawCircle(0, -21.4, 0.9, '#3c2430'),
  ];
}

function drawScallopPost(): kit.Markup {
  return [
    kit.drawPath('M-17 -2L-14 -46L-8 -50L-10 0Z', '#9c8c94'),
    kit.drawPath('M-11 0L-9 -50H11L14 0Z', kit.createGradient(['#fbf0dc', '#d4c0a8'])),
    kit.drawRect(-7, -46, 16, 17, '#2450a4'),
    kit.createSequence(9, (_, ratio) =>
      kit.drawAt(1, -32, kit.drawPath('M0 0L-.7 -9L0 -11L.7 -9Z', '#ffd23f'), {
        rotation: (ratio - 0.5) * 104,
        scale: 0.76 + Math.sin(ratio * Math.PI) * 0.3,
      }),
    ),
    kit.drawStroke('M-4 -22H7m-3.6 -3.2L7 -22l-3.6 3.2', '#e8a818', 1.7),
  ];
}

function paintPlain(canvas: kit.Canvas): void {
  const colors = ['#e8c088', '#d8a868', '#f0c870', '#c8a058', '#f0c058', '#dca444'];
  colors.forEach((color, index) => {
    const y = 192 + index ** 2 * 2.6;
    const getCrestY = (x: number): number => y + Math.sin(x / 90 + index * 2.2) * index * 1.5;
    kit.paintHill(canvas, { y, depth: 40, color, getCrestY }, kit.mixColors(color, '#6c4434', 0.5));
  });
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(40, (_, ratio) =>
      kit.drawPath(`M195 192L${(ratio - 0.5) * 2200 + 195} 320h16Z`, '#8c5830', 0.12),
    ),
  );
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      236,
      390,
      84,
      kit.createGradient([
        [0, '#7c4428', 0],
        [1, '#7c4428', 0.85],
      ]),
    ),
  );
}

function paintLongRoad(canvas: kit.Canvas): kit.Pair[] {
  const edges = kit.createSequence(40, (_, ratio) => {
    const x = 195 + Math.sin(ratio ** 0.6 * 7) * 20 * ratio ** 0.6;
    return { x, y: 192 + ratio * 132, half: 0.8 + ratio * 44 };
  });
  const getOutline = (factor: number): kit.Pair[] => [
    ...edges.map(({ x, y, half }): kit.Pair => [x - half * factor, y]),
    ...edges.map(({ x, y, half }): kit.Pair => [x + half * factor, y]).reverse(),
  ];
  kit.paintLayer(canvas, 'road', [
    kit.drawPolygon(getOutline(1.3), '#8c8440', 0.8),
    kit.drawPolygon(getOutline(1), kit.createGradient(['#fff8dc', '#f8e4c0', '#e0c4a8'])),
    kit.drawPolygon(getOutline(0.1), '#b0a060', 0.45),
  ]);
  return getOutline(1.2);
}

/** Paints the road across the Meseta at dawn, with the spires of Santiago on the horizon. */
export function paintCover(canvas: kit.Canvas): void {
  const { random } = canvas;
  paintTwilight(canvas, 170);
  kit.paintMoon(canvas, 106, 70, 10, '#fff4d8', 0.1);
  kit.paintLayer(canvas, 'sky', kit.drawGlow(195, 180, 70, '#fffbe4', 1));
  kit.paintRidge(
    canvas,
    kit.parsePoints('-20,180 40,168 110,184 195,192 280,184 350,170 410,178'),
    '#9c94b4',
    14,
  );
  const spires = kit.replaceColors(kit.joinMarkup(drawCathedral().markup), (color) =>
    kit.mixColors(color, '#5c548c', 0.8),
  );
  kit.paintLayer(canvas, 'ground', kit.drawAt(195, 193, spires, { scale: 0.3 }));
  paintPlain(canvas);
  const road = paintLongRoad(canvas);
  for (const [x, y, scale] of [
    [232, 201, 0.3],
    [243, 205, 0.42],
    [256, 211, 0.6],
    [272, 219, 0.85],
    [293, 230, 1.2],
    [322, 245, 1.7],
    [364, 266, 2.4],
  ]) {
    kit.placeSprite(canvas, x, y, kit.POPLAR.draw(random, '#4c7450'), {
      scale,
      shadowWidth: 20,
      isFlipped: true,
    });
  }
  kit.placeLandmarkAt(canvas, 92, 214, drawDovecote(), { scale: 0.6 });
  kit.placeSprite(canvas, 116, 284, drawScallopPost(), { shadowWidth: 36 });
  kit.createSequence(330, (index) => {
    const [x, y] = [random.between(0, 390), random.between(284, 350)];
    const isOnRoad = kit.isInsidePolygon([x, Math.min(y, 320)], road);
    if (isOnRoad || (Math.abs(x - 116) < 18 && y < 306)) return;
    const sprite = index % 6 === 0 ? drawPoppy() : drawWheatEar(random.pick(WHEAT_COLORS));
    kit.placeSprite(canvas, x, y, sprite, {
      scale: kit.interpolateValue(0.6, 1.5, kit.getRatio(y, 284, 350)),
      rotation: random.between(-4, 14),
    });
  });
}
