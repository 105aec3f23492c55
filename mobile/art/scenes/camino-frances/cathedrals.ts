import {
  createStyle,
  drawNave,
  drawRoundTower,
  drawTieredTower,
  drawVillage,
  LIMESTONE,
  SLATE,
} from './townParts';
import * as kit from '../../kit';
import { OPENING } from '../camino-sarria/wayside';

const GLASS_COLORS = ['#3f6fd0', '#d8404a', '#f2c040', '#3fa57c'];

function drawLancet(
  x: number,
  y: number,
  width: number,
  height: number,
  fill = OPENING,
): kit.Markup {
  const half = width / 2;
  return kit.drawPath(
    `M${x - half} ${y}v${width - height}q0 ${-width * 0.6} ${half} ${-width}q${half} ${width * 0.4} ${half} ${width}V${y}Z`,
    fill,
  );
}

function drawOpenworkSpire(width: number, height: number, color: string): kit.Markup {
  return [
    kit.drawRoof('pyramid', width, height, color),
    kit.createSequence(7, (index) => {
      const y = (-height * (index + 0.6)) / 8;
      const reach = (width / 2) * (1 + y / height);
      return [-1, 1].map((side) => [
        kit.drawCircle(side * (reach + 0.4), y, 0.9, color),
        kit.drawEllipse(side * reach * 0.4, y, reach * 0.2, 1.5, OPENING, 0.7),
      ]);
    }),
    kit.drawCross(0, -height + 1, 6, color),
  ];
}

function drawGothicTower(
  x: number,
  height: number,
  spire: kit.Markup,
  style: kit.BuildingStyle,
): kit.Markup {
  return kit.drawAt(x, 0, [
    kit.drawAt(-2, -height, spire),
    kit.drawBlock(19, height, 5, style),
    [18, 38].map((offset) => [
      [-4, 4].map((windowX) => drawLancet(windowX, offset - height, 4, 14)),
      kit.drawCornice(-2, offset + 3 - height, 26, style.wall),
    ]),
    kit.drawCornice(-2, 1 - height, 27, style.wall),
    [-14, 10].map((pinnacleX) =>
      kit.drawAt(pinnacleX, -height, kit.drawRoof('spire', 4, 13, style.wall)),
    ),
    drawLancet(0, 0, 12, 20, kit.darkenColor(style.wall, 0.25)),
    drawLancet(0, 0, 7, 14),
  ]);
}

function drawGothicFront(
  roseRadius: number,
  glassColors: string[],
  style: kit.BuildingStyle,
): kit.Markup {
  const drawPetals = (radius: number, size: number, phase: number): kit.Markup =>
    kit.createSequence(12, (index) =>
      kit.drawAt(
        0,
        -41,
        kit.drawEllipse(
          0,
          -radius,
          size * 0.62,
          size,
          kit.toEmissive(glassColors[(index + phase) % glassColors.length]),
        ),
        { rotation: index * 30 },
      ),
    );
  return [
    [-48, 50].map((x) =>
      kit.drawAt(x, -2, [
        kit.drawBlock(22, 30, 3, style),
        kit.drawPath('M-14 -30l4 -7H9l3 7Z', SLATE),
        [-5, 5].map((windowX) => drawLancet(windowX, -8, 5, 16)),
        [-12, 11].map((pinnacleX) =>
          kit.drawAt(pinnacleX, -30, kit.drawRoof('spire', 4, 16, style.wall)),
        ),
      ]),
    ),
    kit.drawBlock(36, 60, 0, style),
    kit.drawAt(0, -60, kit.drawRoof('pyramid', 30, 13, style.wall)),
    [-59, -25].map((y) => kit.drawCornice(0, y, 36, style.wall)),
    kit.drawCircle(0, -41, roseRadius + 1.6, kit.lightenColor(style.wall)),
    kit.drawCircle(0, -41, roseRadius, '#39345c'),
    drawPetals(roseRadius * 0.72, roseRadius * 0.24, 0),
    drawPetals(roseRadius * 0.3, roseRadius * 0.13, 1),
    drawLancet(0, 0, 19, 24, kit.darkenColor(style.wall, 0.25)),
    drawLancet(0, 0, 11, 17),
  ];
}

function drawSquare(): kit.Markup {
  return kit.drawPath('M-66 -8H68L78 8Q0 17 -76 8Z', '#d4bf9c');
}

export function drawBurgos(): kit.Landmark {
  const style = createStyle('#fbf5e6');
  return {
    width: 136,
    height: 128,
    markup: [
      drawSquare(),
      drawGothicFront(9, ['#8fa8d0'], style),
      [-24, 28].map((x) => drawGothicTower(x, 76, drawOpenworkSpire(18, 46, style.wall), style)),
    ],
  };
}

export function drawLeon(): kit.Landmark {
  const style = createStyle('#f4dcaa');
  return {
    width: 136,
    height: 118,
    markup: [
      drawSquare(),
      drawGothicFront(13, GLASS_COLORS, style),
      drawGothicTower(-26, 68, kit.drawRoof('pyramid', 19, 30, style.wall), style),
      drawGothicTower(31, 78, drawOpenworkSpire(18, 36, style.wall), style),
    ],
  };
}

export function drawAstorga(): kit.Landmark {
  const cathedral = createStyle('#e8ab94');
  const palace = { ...LIMESTONE, wall: '#e8e8ec', roof: SLATE };
  return {
    width: 132,
    height: 84,
    markup: [
      kit.drawAt(36, -8, [
        drawNave(24, 34, 0, cathedral),
        [-18, 18].map((x) => kit.drawAt(x, 0, drawTieredTower(15, 46, 2, cathedral))),
      ]),
      drawVillage('56,4'),
      kit.drawAt(-24, 2, [
        kit.drawPath('M-28 -34l7 -13H21l7 13Z', SLATE),
        kit.drawBlock(54, 34, 0, palace),
        kit.drawAt(0, 1, drawNave(20, 44, 0, palace)),
        [-17, -4, 4, 17].map((x) => drawLancet(x, -19, 4.4, 13, '#4c6c9c')),
        [-28, 28].map((x) => kit.drawAt(x, 1, drawRoundTower(11, 46, palace, 25))),
      ]),
    ],
  };
}
