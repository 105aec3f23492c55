import {
  drawFarmhouse,
  drawFramedWall,
  drawJizo,
  drawShrineHall,
  drawStoneLantern,
  drawSweptRoof,
  drawTorii,
  TIMBER,
  VERMILION,
} from './architecture';
import * as kit from '../../kit';
import { parseRows } from '../../kit/slopes';

const GRANITE = '#c4cabc';

export function drawTakijiri(): kit.Landmark {
  return {
    width: 70,
    height: 52,
    markup: [
      kit.drawSoftEllipse(0, 0, 70, 20, '#b4d078', 0.9),
      drawShrineHall(34, TIMBER, '#4f8478'),
      [-34, 34].map((x) => kit.drawAt(x, 4, drawStoneLantern())),
    ],
  };
}

export function drawChikatsuyu(random: kit.Random): kit.Landmark {
  const markup = [
    parseRows('-30,-28,30 18,-30,26').map((house) => drawFarmhouse(house)),
    drawFarmhouse([-48, -8, 28]),
    drawFarmhouse([-4, -6, 36], '#b8965c'),
    kit.drawAt(20, -52, kit.drawSmoke(26)),
    kit.drawStroke('M56 -12V-34', '#4a342c', 2.4),
    kit.drawFoliage(random, 56, -40, 17, 12, '#e8642f'),
    kit.drawAt(44, -6, [
      kit.drawRock(random, 15, 28, GRANITE),
      kit.drawStroke('M1 -20v15', '#3c4444', 1.4, 1, '2 2.6'),
    ]),
  ];
  return { width: 140, height: 60, markup };
}

export function drawHosshinmon(): kit.Landmark {
  const markup = [
    kit.drawSoftEllipse(0, -8, 100, 30, '#b4d078', 0.9),
    kit.drawAt(18, -14, drawShrineHall(36, VERMILION, '#4f8478'), { scale: 1.15 }),
    kit.drawAt(-28, 2, drawTorii(50, 46, '#f0ecd8', '#5c6c60')),
    [8, 48].map((x) => kit.drawAt(x, 2, drawStoneLantern())),
  ];
  return { width: 120, height: 74, markup };
}

/** The great torii of Ōyunohara in its rice fields, with the halls of Hongū behind. */
export function drawHongu(): kit.Landmark {
  const markup = [
    kit.drawPath('M-100 -30H100L104 -23H5L7 2H-7L-5 -23H-104Z', '#dcdcc4'),
    [-43, 43].map((x) => kit.drawSoftEllipse(x - 5, 0, 20, 5, '#2c4030', 0.7)),
    [-72, 72].map((x) => kit.drawAt(x, -26, drawShrineHall(34, TIMBER), { scale: 0.8 })),
    kit.drawAt(0, -28, drawShrineHall(40, TIMBER), { scale: 0.85 }),
    drawTorii(140, 116, '#4a4448', '#26242e'),
    kit.drawCircle(0, -94, 6.4, '#f0c454'),
    kit.drawAt(0, -94, [
      kit.drawPath('M-4.6 1L-1.4 -1L-3 -4L1 -1.6L2.2 -3.6L4.8 -2.6L3 -1.8Q3 1.6 0 1.6Z', '#26242e'),
      kit.drawStroke('M-1 1l-1 3M.3 1v3.4M1.4 1l1 3', '#26242e', 0.6),
    ]),
  ];
  return { width: 190, height: 120, markup };
}

export function drawUkegawa(): kit.Landmark {
  const boat = [
    kit.drawStroke('M-26 2.5H10M0 5H24', '#ffffff', 0.8, 0.6),
    kit.drawRect(-6, -30, 17, 22, '#fbf3de'),
    kit.drawStroke('M-7 -30H12M2.5 -33V-3M-2 -30v22M7 -30v22', '#8a6444', 0.7),
    kit.drawPath('M-24 -5H14L28 -10L17 1H-22Z', '#a06c40'),
    kit.drawStroke('M-24 -5H14L28 -10', '#e4bc80', 1.2),
    kit.drawStroke('M-15 -6V-13', '#2c4478', 3.4),
    kit.drawPath('M-20 -14L-15 -18L-10 -14Z', '#ecd494'),
    kit.drawStroke('M-12 -16L-28 4', '#6b4a38', 0.7),
  ];
  const markup = [
    kit.drawAt(
      0,
      -6,
      kit.drawBlock(130, 8, 0, {
        wall: '#a4ac9c',
        roof: GRANITE,
        window: GRANITE,
        hasMasonry: true,
      }),
    ),
    parseRows('-44,-14,28 2,-14,38 46,-14,28').map((house) => drawFarmhouse(house)),
    drawFarmhouse([2, -33, 26]),
    kit.drawAt(6, 42, boat, { scale: 1.15 }),
  ];
  return { width: 136, height: 60, markup };
}

/** The former village school, and a row of Jizō statues. */
export function drawKoguchi(): kit.Landmark {
  const markup = [
    kit.drawSoftEllipse(0, -8, 110, 28, '#b4d078', 0.9),
    kit.drawAt(-4, -12, [
      kit.drawRect(-52, -22, 104, 22, '#a8744c'),
      kit.createSequence(8, (index) => [
        kit.drawRect(-49 + index * 12.6, -17, 9.6, 9, kit.toEmissive('#ffe4a4')),
        kit.drawStroke(`M${-44.2 + index * 12.6} -17v9m-4.8 -4.5h9.6`, '#6b4a38', 0.6),
      ]),
      kit.drawAt(0, -21, drawSweptRoof(120, 92, 15, '#b8503c')),
      kit.drawAt(0, 2, drawFramedWall(20, 40, '#6b4a38')),
      kit.drawCircle(0, -32, 4.4, '#3c4444'),
      kit.drawCircle(0, -32, 3.5, '#ffffff'),
      kit.drawAt(0, -39, drawSweptRoof(34, 3, 13, '#b8503c')),
    ]),
    [34, 46, 58].map((x) => kit.drawAt(x, 4, drawJizo())),
  ];
  return { width: 130, height: 64, markup };
}

/** Paints the cliff and the single drop of Nachi, which lands at (`x`, `baseY`). */
export function paintNachiFalls(
  canvas: kit.Canvas,
  x: number,
  baseY: number,
  height: number,
): void {
  const { random } = canvas;
  const topY = baseY - height;
  const edge = kit.movePoints(kit.parsePoints('-58,22 -36,6 -8,0 10,0 36,4 56,18'), x, topY);
  kit.paintCliff(canvas, edge, { height: height - 8, color: '#8c9c9c' });
  kit.paintLayer(canvas, 'ground', [
    kit.drawSoftEllipse(x, topY + height / 2, 30, height * 0.6, '#1c3444', 0.7),
    kit.drawAt(x, baseY, kit.drawWaterfall(random, 19, height, '#dcf2f4')),
  ]);
}
