import { drawTerraces, SHRUB_COLOR } from './terrain';
import * as kit from '../../kit';
import { parseRows } from '../../kit/slopes';

export const GRANITE: kit.BuildingStyle = {
  wall: '#f0e0c4',
  roof: '#d8a850',
  window: '#3c3850',
  hasMasonry: true,
};

function drawDoorway(x: number, y: number, height: number): kit.Markup {
  return kit.drawPath(
    `M${x - height * 0.32} ${y}l${height * 0.12} ${-height}h${height * 0.4}l${height * 0.12} ${height}Z`,
    GRANITE.window,
  );
}

/** Returns a roofless house, given as `[x, y, width]`, with both of its steep gables standing. */
export function drawRuin([x, y, width]: number[]): kit.Markup {
  const half = width / 2;
  return kit.drawAt(x, y, [
    kit.drawPath(
      `M${half - 9} 0V-12L${half - 4.5} -21L${half} -10V0Z`,
      kit.darkenColor(GRANITE.wall, 0.2),
    ),
    kit.drawRect(-half - 4, -12.5, width - 2, 5, kit.darkenColor(GRANITE.wall, 0.58)),
    kit.drawPath(
      `M${-half - 9} -1V-11L${-half - 4.5} -21L${-half} -10V0Z`,
      kit.darkenColor(GRANITE.wall, 0.36),
    ),
    kit.drawBlock(width, 10, 0, GRANITE),
    kit.drawStroke(`M${-half - 4.5} -21L${-half} -10H${half}L${half - 4.5} -21`, '#fff6dc', 1),
    drawDoorway(-width * 0.16, 0, 7),
    drawDoorway(width * 0.26, -4, 3.6),
  ]);
}

export function drawThatchedHouse([x, y, width]: number[], wall = GRANITE.wall): kit.Markup {
  const half = width / 2;
  return kit.drawAt(x, y, [
    kit.drawPath(
      `M${-half - 10} 0V-12L${-half - 5} -26L${-half} -12V0Z`,
      kit.darkenColor(wall, 0.36),
    ),
    kit.drawBlock(width, 13, 0, { ...GRANITE, wall }),
    kit.drawRect(-half, -12, width, 3, GRANITE.window, 0.35),
    drawDoorway(0, 0, 8.5),
    kit.drawPath(
      `M${-half - 6} -28H${half - 4}L${half + 3} -11H${-half - 1}Z`,
      kit.createGradient(['#f8dc88', '#c8903c']),
    ),
    kit.drawStroke(
      kit
        .createSequence(
          width / 3,
          (index) => `M${-half - 3 + index * 3} ${-25 + (index % 3) * 3}l2.4 7`,
        )
        .join(''),
      '#9c6830',
      0.5,
      0.7,
    ),
    kit.drawStroke(`M${-half - 11} -11L${-half - 5.5} -27.5`, '#9c6830', 2),
  ]);
}

export function drawRoundRuin(): kit.Markup {
  return [
    kit.drawCylinder(34, 32, 13, GRANITE.wall),
    kit.drawMasonry(30, 13, GRANITE.wall),
    kit.drawEllipse(0, -13, 16, 4.4, '#fff6dc'),
    kit.drawEllipse(0, -13, 13, 3, '#6c6878'),
    drawDoorway(5, -3, 6),
  ];
}

function drawOrchid(): kit.Markup {
  return [
    kit.drawStroke('M0 0Q-1 -9 3 -15M0 0Q-3 -4 -6 -5M0 0Q3 -4 6 -4', '#2c7044', 1.2),
    kit
      .parsePoints('3,-15 -1,-11 4,-9')
      .map(([x, y]) => [
        kit.drawCircle(x, y, 2.7, '#f858a8'),
        kit.drawCircle(x, y, 0.9, '#fff0a0'),
      ]),
  ];
}

export function drawWinayWayna(): kit.Landmark {
  const markup = [
    kit.drawAt(
      -14,
      -84,
      drawTerraces({
        count: 12,
        widths: [110, 196],
        bulge: -10,
        drift: 0.6,
        shrubColor: SHRUB_COLOR,
      }),
    ),
    kit.drawPath('M6 -96h7L42 12h-9Z', '#e4d8c0'),
    kit.drawStroke('M9.5 -94L37.5 10', '#58c8e8', 3, 1, '5 4'),
    kit.drawAt(-22, -96, drawRoundRuin()),
    drawRuin([24, -94, 20]),
    parseRows('56,-42,20 78,-28,18 52,-24,20 68,-6,24').map(drawRuin),
    kit
      .parsePoints('-96,20 -80,24 80,18 92,14')
      .map(([x, y]) => kit.drawAt(x, y, drawOrchid(), { scale: 1.2 })),
  ];
  return { width: 200, height: 116, markup };
}

export function drawMachuPicchu(): kit.Landmark {
  const markup = [
    kit.drawAt(
      0,
      -12,
      drawTerraces({ count: 6, widths: [192, 216], bulge: 11, shrubColor: SHRUB_COLOR }),
    ),
    kit.drawPath(
      'M-96 -14Q-70 -66 -10 -68T96 -14Q0 8 -96 -14Z',
      kit.createGradient(['#80b850', '#acd060']),
    ),
    kit.drawAt(-48, -70, drawTerraces({ count: 5, widths: [30, 76], bulge: 3 })),
    kit.drawAt(54, -52, drawTerraces({ count: 4, widths: [58, 84], bulge: 2, drift: 2 })),
    parseRows(
      '-44,-72,16 6,-62,16 42,-56,18 68,-52,16 34,-40,18 62,-36,18 86,-28,14 -72,-24,18 -44,-22,20 50,-20,22 78,-12,18 -58,-6,20',
    ).map(drawRuin),
    kit.drawAt(-22, -4, drawRoundRuin(), { scale: 0.8 }),
    kit.drawStroke('M6 -26V-38', '#5c4030', 1.2),
    kit.drawFoliage(kit.createRandom('plaza'), 6, -40, 6, 5, '#2f8448'),
    drawThatchedHouse([30, 2, 20]),
  ];
  return { width: 220, height: 92, markup };
}

export function drawHuaynaSummit(random: kit.Random): kit.Landmark {
  const markup = [
    kit.drawAt(2, -40, kit.drawRock(random, 26, 22, '#c4bcb4')),
    kit.drawAt(-12, -38, kit.drawRock(random, 18, 13, '#c4bcb4')),
    kit.drawAt(
      0,
      -34,
      drawTerraces({ count: 6, widths: [40, 76], bulge: 4, shrubColor: SHRUB_COLOR }),
    ),
    kit.drawPath('M-8 -30h6L-24 20h-8Z', '#f0e4cc'),
    kit.drawStroke('M-5 -29L-28 19', '#6c6878', 1, 0.8, '0.1 3'),
    drawRuin([22, -10, 22]),
  ];
  return { width: 90, height: 60, markup };
}

export function drawSacredRock(): kit.Landmark {
  const slab = 'M-38 -6L-36 -26L-26 -34L-18 -31L-4 -52L6 -48L14 -36L24 -40L36 -24L38 -6Z';
  const markup = [
    kit.drawAt(
      0,
      4,
      drawTerraces({ count: 2, widths: [160, 172], bulge: 5, shrubColor: SHRUB_COLOR }),
    ),
    kit.drawEllipse(0, -2, 74, 10, '#acd060'),
    kit.drawPath(slab, kit.createGradient(['#a4a0b0', '#e4dcd0'], 'right')),
    kit.drawPath(
      'M-38 -6L-36 -26L-26 -34L-18 -31L-4 -52L-8 -30L-16 -20L-14 -6ZM14 -36L24 -40L18 -22L8 -12Z',
      '#5c5c80',
      0.4,
    ),
    kit.drawStroke('M-4 -52L6 -48L14 -36M24 -40L36 -24', '#fff6dc', 1.2),
    kit.drawAt(1, 1, kit.drawBlock(82, 9, 3, GRANITE)),
    drawThatchedHouse([-56, 2, 22]),
    drawThatchedHouse([66, 2, 22]),
  ];
  return { width: 160, height: 54, markup };
}

export function drawSunGate(): kit.Markup {
  return [
    kit.drawAt(
      0,
      1,
      drawTerraces({ count: 2, widths: [56, 62], bulge: 3, shrubColor: SHRUB_COLOR }),
    ),
    kit.drawGlow(0, -12, 30, '#ffe08c', 0.9),
    kit.drawBlock(48, 9, 3, GRANITE),
    kit.drawRect(-6, -9, 12, 9, kit.toEmissive('#ffe8a8')),
    [-11, 13].map((x) =>
      kit.drawAt(x, 0, [kit.drawBlock(10, 26, 3, GRANITE), drawDoorway(0, -11, 5)]),
    ),
  ];
}
