import * as kit from '../../kit';

export const BRICK = '#d67c4c';
export const SANDSTONE = '#ecc88e';
export const TRAVERTINE = '#fbe9c6';
export const OPENING = '#573442';
export const TILE = '#b94f30';
export const CYPRESS_COLORS = ['#2f5236', '#38593a', '#2b4a38'];
const PLASTER_COLORS = ['#f5cf8a', '#e8a15e', '#fbe3b4', '#dd8a58', '#efbd78'];

export function getStyle(wall: string): kit.BuildingStyle {
  return { wall, roof: TILE, window: OPENING, hasMasonry: true };
}

/** A house with shutters and a low hipped roof. */
export function drawPalazzo(width: number, height: number, wall: string): kit.Markup {
  const half = width / 2;
  const bayCount = Math.round(width / 7.5);
  return [
    kit.drawBlock(width, height, 6, { ...getStyle(wall), hasMasonry: false }),
    kit.createSequence(Math.floor(height / 8), (storey) =>
      kit.createSequence(bayCount, (bay) =>
        kit.drawRect(
          -half + ((bay + 0.5) * width) / bayCount - 1.2,
          -height + 3.6 + storey * 7.4,
          2.4,
          3.8,
          (bay + storey) % 3 === 0 ? '#4c6247' : OPENING,
        ),
      ),
    ),
    kit.drawRect(-half, -height, width, 1.8, OPENING, 0.35),
    kit.drawPath(`M${-half - 8} ${-height}l8 -5.4h2V${-height}Z`, kit.darkenColor(TILE, 0.3)),
    kit.drawPath(
      `M${-half - 1} ${-height}l1.6 -5.4H${half - 5}l7 5.4Z`,
      kit.createGradient([kit.lightenColor(TILE, 0.3), TILE]),
    ),
  ];
}

/** A row of houses `span` wide, which bows towards the viewer as it follows a hilltop. */
export function drawStreet(
  random: kit.Random,
  y: number,
  span: number,
  colors = PLASTER_COLORS,
): kit.Markup {
  return kit.createSequence(span / 19, (_, ratio) =>
    kit.drawAt(
      (0.5 - ratio) * (span - 20) + 3,
      y - (ratio - 0.5) ** 2 * 22 + random.between(-2, 2),
      drawPalazzo(random.between(15, 22), random.between(13, 23), random.pick(colors)),
    ),
  );
}

/** A plain square tower with putlog holes and a flat top. */
export function drawHouseTower(width: number, height: number, wall: string): kit.Markup {
  return [
    kit.drawBlock(width, height, width * 0.45, getStyle(wall)),
    kit.drawCornice(-width * 0.22, -height + 1, width * 1.45 + 1.6, wall),
    kit.createSequence(height / 22, (index) =>
      kit.drawArch(
        0,
        -height + 11 + index * 19,
        index === 0 ? 3 : 1.6,
        index === 0 ? 6 : 4,
        OPENING,
      ),
    ),
  ];
}

export function drawWall(width: number, height: number, wall: string): kit.Markup {
  return [
    kit.drawBlock(width, height, 3, getStyle(wall)),
    kit.drawAt(0, -height, kit.drawBattlements(width, wall)),
  ];
}

/** Shrubs and olives that hide the foot of a town. */
export function drawThicket(random: kit.Random, y: number, span: number): kit.Markup {
  return kit.createSequence(span / 11, (_, ratio) =>
    Math.abs(ratio - 0.5) < 0.13
      ? ''
      : kit.drawFoliage(
          random,
          (ratio - 0.5) * span,
          y - (ratio - 0.5) ** 2 * 30 + random.between(-2, 2),
          random.between(6, 9),
          random.between(4, 6.5),
          random.pick(['#6d7f3a', '#8a9549', '#56703a']),
        ),
  );
}

/** Cypresses at `points`, written as for `parsePoints`. */
export function drawCypresses(random: kit.Random, points: string, scale = 0.85): kit.Markup {
  return kit.parsePoints(points).map(([x, y]) =>
    kit.drawAt(x, y, kit.CYPRESS.draw(random, random.pick(CYPRESS_COLORS)), {
      scale: scale * random.between(0.85, 1.1),
    }),
  );
}

export function drawFarmhouse(random: kit.Random): kit.Landmark {
  return {
    width: 64,
    height: 36,
    markup: [
      drawCypresses(random, '-27,-3 27,-3 34,0'),
      kit.drawAt(2, -16, drawPalazzo(9, 15, '#f5cf8a')),
      drawPalazzo(28, 18, '#f0bd76'),
      kit.drawArcade(0, 0, 22, 3, 6.5, OPENING),
      kit.drawAt(-17, 3, drawPalazzo(14, 10, '#fbe3b4')),
    ],
  };
}
