import * as kit from '../../kit';
import { drawRailing, drawWindowGrid, parseRows } from '../../kit/slopes';

export const STONE: kit.BuildingStyle = { wall: '#f8dcae', roof: '#c5573d', window: '#59405c' };

/** Returns a tall residential block under a hipped roof. */
function drawWing([x, y, width, height]: number[], wall: string): kit.Markup {
  const half = width / 2;
  return kit.drawAt(x, y, [
    kit.drawBlock(width, height, 7, { ...STONE, wall }),
    drawWindowGrid(
      [0, -height + 5, width - 3],
      Math.round(width / 6.5),
      Math.floor((height - 4) / 8),
      STONE.window,
    ),
    kit.drawPath(`M${-half - 8} ${-height}l6 -6H${half - 4}l6 6Z`, kit.darkenColor(STONE.roof)),
    kit.drawPath(`M${-half} ${-height}l1 -6H${half - 4}l6 6Z`, STONE.roof),
    kit.drawCornice(0, -height + 1.6, width + 2, wall),
  ]);
}

function drawTerrace(width: number): kit.Markup {
  return [
    kit.drawBlock(width, 15, 5, { ...STONE, wall: '#dcb294' }),
    kit.drawArcade(0, 0, width - 4, Math.round(width / 12), 10, '#6b5078'),
    kit.drawCornice(-2, -14, width + 8, STONE.wall),
  ];
}

function drawCypresses(canvas: kit.Canvas, rows: string): kit.Markup {
  return parseRows(rows).map(([x, y, scale]) =>
    kit.drawAt(x, y, kit.CYPRESS.draw(canvas.random, '#356b50'), { scale }),
  );
}

export function drawMonastery(canvas: kit.Canvas): kit.Landmark {
  const markup = [
    kit.drawAt(34, -58, [
      kit.drawBlock(18, 16, 5, STONE),
      kit.drawArcade(0, -5, 16, 3, 8, STONE.window),
      kit.drawAt(-2, -16, kit.drawRoof('pyramid', 27, 11, STONE.roof)),
    ]),
    drawWing([30, -15, 62, 44], '#f2c39b'),
    kit.drawAt(-14, -15, kit.drawTower(23, 84, 'battlements', { ...STONE, hasMasonry: true })),
    drawWing([-44, -15, 38, 52], '#f8d6a6'),
    drawWing([4, -15, 46, 34], '#fde8c2'),
    kit.drawArcade(4, -15, 42, 5, 9, STONE.window, '#fde8c2'),
    drawWing([58, -15, 28, 28], '#efb28c'),
    drawCypresses(canvas, '-70,-14,0.8 -24,-14,0.6 36,-14,0.7'),
    drawTerrace(150),
  ];
  return { width: 156, height: 104, markup };
}

/** The façade on Plaça de Santa Maria, with its three balconies and racks of votive candles. */
export function drawSquare(canvas: kit.Canvas): kit.Landmark {
  const candleColors = ['#ff6b5e', '#ffd45e', '#7fd6a0', '#8fb8ff', '#fff3d6'].map(kit.toEmissive);
  const drawCandles = (x: number): kit.Markup => [
    kit.drawGlow(x, -5, 24, '#ffcf7a', 0.6),
    kit.drawRect(x - 13, -10, 26, 10, '#59405c'),
    kit.createSequence(14, (index) =>
      kit.drawRect(
        x - 11.6 + (index % 7) * 3.5,
        index < 7 ? -8.8 : -4.4,
        2.2,
        3.2,
        candleColors[index % 5],
      ),
    ),
  ];
  const markup = [
    kit.drawPath('M-62 -20H66L80 3H-76Z', '#f3dcc0'),
    kit.drawStroke(
      'M-68 -10H72M-73 -3H77M-38 -20L-48 3M-12 -20L-15 3M14 -20L18 3M40 -20L50 3',
      '#cfa79a',
      0.6,
    ),
    kit.drawEllipse(2, -7, 17, 5, '#d39c8c'),
    kit.drawEllipse(2, -7, 10, 2.8, '#fdf0da'),
    kit.drawAt(2, 10, kit.drawBlock(156, 7, 0, { ...STONE, wall: '#c69a90' })),
    kit.drawAt(0, -19, [
      kit.drawAt(-42, 0, kit.drawTower(24, 88, 'battlements', { ...STONE, hasMasonry: true })),
      kit.drawAt(14, 0, [
        kit.drawBlock(84, 66, 3, { ...STONE, hasMasonry: true }),
        kit.drawPath('M-46 -66l5 -6H40l5 6Z', STONE.roof),
        kit.drawCornice(0, -64, 88, STONE.wall),
        kit.drawArcade(0, -55, 78, 13, 6, STONE.window),
        kit.drawArcade(0, -25, 66, 3, 25, '#7a5570', '#fff0d0'),
        [-22, 0, 22].map((x) => [
          kit.drawArch(x, -25, 6, 16, kit.toEmissive('#ffcf7a')),
          drawRailing(`M${x - 8} -24h16`, '#fff6e0', 5),
          kit.drawCornice(x, -23, 20, STONE.wall),
        ]),
        kit.drawArcade(0, 0, 78, 5, 15, STONE.window, '#fff0d0'),
      ]),
    ]),
    drawCypresses(canvas, '-62,-14,1 66,-16,1.1 74,-8,0.85'),
    drawCandles(-44),
    drawCandles(48),
  ];
  return { width: 156, height: 110, markup };
}

export function drawSantaCova(canvas: kit.Canvas): kit.Landmark {
  const markup = [
    kit.drawAt(2, 14, drawTerrace(112)),
    kit.drawAt(-2, -34, [
      kit.drawCylinder(30, 30, 17, STONE.wall),
      kit.drawArcade(0, -5, 26, 3, 8, STONE.window),
      kit.drawAt(0, -17, kit.drawRoof('dome', 34, 15, STONE.roof)),
      kit.drawAt(0, -29, [
        kit.drawCylinder(9, 9, 10, STONE.wall),
        kit.drawArch(0, -2, 3, 6, kit.toEmissive('#ffcf7a')),
      ]),
      kit.drawAt(0, -39, kit.drawRoof('dome', 12, 6, STONE.roof)),
      kit.drawCross(0, -45, 8, STONE.window),
    ]),
    drawWing([-30, 0, 36, 23], '#f6d0a2'),
    kit.drawAt(28, 0, [
      kit.drawGabledHall(30, 30, 26, { ...STONE, wall: '#fde8c2' }),
      kit.drawPath('M-6 -38V-52L0 -58L6 -52V-38Z', '#fde8c2'),
      kit.drawStroke('M-7 -51.5L0 -58.5L7 -51.5', STONE.roof, 1.6),
      kit.drawArch(0, -43, 5, 9, STONE.window),
      kit.drawCircle(0, -46, 1.5, '#f0b84a'),
      kit.drawCircle(0, -27, 3.4, STONE.window),
      kit.drawArch(0, 0, 10, 17, kit.toEmissive('#ffc466'), '#c9946e'),
    ]),
    drawCypresses(canvas, '53,0,0.8 -54,0,0.6'),
  ];
  return { width: 116, height: 88, markup };
}
