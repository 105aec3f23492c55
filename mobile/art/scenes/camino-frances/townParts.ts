import * as kit from '../../kit';
import { OPENING } from '../camino-sarria/wayside';

export const SLATE = '#5b6577';
const TILE = '#c4583a';

export function createStyle(wall: string, roof = TILE): kit.BuildingStyle {
  return { wall, roof, window: OPENING, hasMasonry: true };
}

export const BASQUE: kit.BuildingStyle = { wall: '#fffaf0', roof: TILE, window: '#b5302e' };
export const PLASTER: kit.BuildingStyle = { wall: '#fbeed6', roof: TILE, window: OPENING };
export const ADOBE: kit.BuildingStyle = { ...PLASTER, wall: '#d09462' };
export const SANDSTONE = createStyle('#ecc88c');
export const LIMESTONE = createStyle('#f2e8d2');
export const BRICK = createStyle('#cc7450');
export const SCHIST = createStyle('#c4b8a4', SLATE);

/** Houses at `points`, written as for `parsePoints`, of alternating heights. */
export function drawVillage(points: string, styles = [PLASTER, SANDSTONE]): kit.Markup {
  return kit.drawHouses(
    kit.parsePoints(points).map(([x, y], index) => [x, y, 20, index % 2 === 0 ? 12 : 19]),
    styles,
  );
}

export function drawPortal(x: number, width: number, style: kit.BuildingStyle): kit.Markup {
  return [
    kit.drawArch(
      x,
      0,
      width * 1.6,
      width * 1.9,
      kit.darkenColor(style.wall, 0.22),
      kit.lightenColor(style.wall),
    ),
    kit.drawArch(x, 0, width, width * 1.55, '#633c30'),
  ];
}

/** A church seen from its west door, with its nave of `depth` to the left. */
export function drawNave(
  width: number,
  height: number,
  depth: number,
  style: kit.BuildingStyle,
): kit.Markup {
  return [
    kit.drawGabledHall(width, height, depth, style),
    drawPortal(0, width * 0.24, style),
    kit.drawCircle(0, -height, width * 0.08, OPENING),
  ];
}

/** A wall that rises `height` units to a gable pierced for three bells. */
export function drawBellGable(height: number, style: kit.BuildingStyle): kit.Markup {
  return [
    kit.drawBlock(22, height, 4, style),
    kit.drawPath(`M-11 ${0.4 - height}l5 -5v-9l6 -6l6 6v9l5 5Z`, kit.lightenColor(style.wall, 0.1)),
    [
      [-5, 13],
      [5, 13],
      [0, -3],
    ].map(([x, y]) => [
      kit.drawArch(x, y - height, 5.4, 10, OPENING),
      kit.drawCircle(x, y - height - 5, 1.6, '#e5b650'),
    ]),
    kit.drawCornice(-2, 16 - height, 29, style.wall),
    drawPortal(0, 6.5, style),
  ];
}

/** A tower whose `tierCount` upper stages narrow to a cupola. */
export function drawTieredTower(
  width: number,
  height: number,
  tierCount: number,
  style: kit.BuildingStyle,
): kit.Markup {
  if (tierCount === 0) {
    return [
      kit.drawRoof('dome', width + 3, width * 0.9, kit.darkenColor(style.wall, 0.1)),
      kit.drawCross(0, -width * 0.85, 7, OPENING),
    ];
  }
  return [
    kit.drawAt(0, -height, drawTieredTower(width * 0.74, width * 0.82, tierCount - 1, style)),
    kit.drawAt(width * 0.12, 0, [
      kit.drawBlock(width * 0.76, height, width * 0.24, style),
      kit.drawArch(
        0,
        -height + width * 0.72,
        width * 0.28,
        width * 0.52,
        OPENING,
        kit.lightenColor(style.wall),
      ),
    ]),
    kit.drawCornice(0, -height + 1, width + 3, style.wall),
    [-0.5, 0.5].map((side) =>
      kit.drawAt(side * width, -height, kit.drawRoof('spire', 3, 7, style.wall)),
    ),
  ];
}

/** A round tower with battlements, or with a conical roof when `coneHeight` is given. */
export function drawRoundTower(
  width: number,
  height: number,
  style: kit.BuildingStyle,
  coneHeight = 0,
): kit.Markup {
  return [
    kit.drawCylinder(width, width * 0.94, height, style.wall),
    kit.drawMasonry(width - 1, height, style.wall),
    kit.drawArch(1, -height + 13, 2.8, 7, OPENING),
    kit.drawAt(
      0,
      -height,
      coneHeight > 0
        ? kit.drawRoof('pyramid', width + 4, coneHeight, style.roof)
        : [
            kit.drawBattlements(width + 3, style.wall),
            kit.drawCornice(0, 2, width + 4, style.wall),
          ],
    ),
  ];
}

export function drawRampart(width: number, height: number, style: kit.BuildingStyle): kit.Markup {
  return [
    kit.drawBlock(width, height, 4, style),
    kit.drawAt(0, -height, kit.drawBattlements(width, style.wall)),
  ];
}

/** A humped bridge of `archCount` arches, standing on its reflection. */
export function drawBridge(
  span: number,
  archCount: number,
  rise: number,
  color: string,
): kit.Markup {
  const half = span / 2;
  const bay = (span - 8) / archCount;
  const deck = `M${-half} -10L0 ${-10 - rise}L${half} -10`;
  const arches = kit.createSequence(archCount, (index) => {
    const x = half - 4 - bay * (index + 0.5);
    const radius = bay / 2 - 2;
    return `H${x + radius}a${radius} ${4 + rise * (1 - Math.abs(x) / half) * 0.9} 0 0 0 ${-2 * radius} 0`;
  });
  const face = `${deck}V0${arches.join('')}H${-half}Z`;
  return [
    kit.drawAt(0, 0, kit.drawPath(face, kit.darkenColor(color, 0.5), 0.3), { rotation: 180 }),
    kit.drawAt(-1.6, -2, kit.drawPath(face, kit.darkenColor(color, 0.42))),
    kit.drawPath(face, kit.createGradient([kit.lightenColor(color, 0.1), color])),
    kit.drawClipped(face, kit.drawMasonry(span, rise + 10, color)),
    kit.drawStroke(deck, kit.lightenColor(color, 0.35), 1.6),
  ];
}

export function drawCrag(
  random: kit.Random,
  width: number,
  height: number,
  color: string,
): kit.Markup {
  return [
    [-0.08, 1],
    [0.22, 0.85],
    [-0.32, 0.7],
    [0.38, 0.5],
  ].map(([offset, ratio]) =>
    kit.drawAt(offset * width, 0, kit.drawRock(random, width * 0.5, height * ratio, color)),
  );
}

export function drawStorkNest(x: number, y: number): kit.Markup {
  return kit.drawAt(x, y, [
    kit.drawStroke('M-.6 -2V-7M1 -2V-7', '#d0452e', 0.6),
    kit.drawEllipse(0, -1, 5.4, 2.2, '#6e4e34'),
    kit.drawEllipse(0, -8.4, 3.8, 2, '#ffffff'),
    kit.drawPath('M-5.6 -6.4L-2.6 -9.4L0 -6.6Z', '#2e2a34'),
    kit.drawStroke('M2.6 -9Q4 -11 3.2 -14', '#ffffff', 1.4),
    kit.drawStroke('M4 -14l3.6 1.2', '#d0452e', 0.9),
  ]);
}

export function drawHen(x: number, y: number, scale: number): kit.Markup {
  return kit.drawAt(
    x,
    y,
    [
      kit.drawStroke('M-1 0V-3M1.4 0V-3', '#d9982e', 0.7),
      kit.drawCircle(3.8, -11.4, 1.5, '#d8342a'),
      kit.drawPath('M-7 -11Q-3 -11 -2 -7H1.6Q2 -11 4 -11T5.6 -8Q6 -2.4 0 -2.4T-7 -11Z', '#fffdf6'),
      kit.drawPath('M5.4 -10l2.2 1l-2.2 .8Z', '#d9982e'),
    ],
    { scale },
  );
}

export function drawDovecote(): kit.Landmark {
  return {
    width: 34,
    height: 32,
    markup: [
      kit.drawAt(0, -19, drawRoundTower(14, 8, PLASTER, 6)),
      kit.drawCylinder(30, 29, 15, '#f0d6ac'),
      kit.drawPath('M-17 -14Q0 -10 17 -14L8 -22H-8Z', TILE),
      kit.drawArch(4, 1.6, 4.4, 8, OPENING),
    ],
  };
}
