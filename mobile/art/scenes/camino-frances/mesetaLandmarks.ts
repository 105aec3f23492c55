import {
  ADOBE,
  BRICK,
  createStyle,
  drawBellGable,
  drawDovecote,
  drawHen,
  drawNave,
  drawPortal,
  drawRampart,
  drawRoundTower,
  drawStorkNest,
  drawVillage,
  LIMESTONE,
  PLASTER,
  SANDSTONE,
} from './townParts';
import * as kit from '../../kit';
import { OPENING } from '../camino-sarria/wayside';

function drawHornillos(): kit.Landmark {
  return {
    width: 128,
    height: 62,
    markup: [
      kit.drawAt(16, -10, kit.drawTower(19, 40, 'pyramid', LIMESTONE)),
      drawVillage('58,-6 34,-4 6,-2 -22,0', [LIMESTONE, ADOBE, PLASTER]),
      kit.drawAt(-50, 6, [
        kit.drawEllipse(0, 0, 11, 4, LIMESTONE.wall),
        kit.drawEllipse(0, -0.8, 8.6, 2.6, '#5cacc8'),
        kit.drawCylinder(6, 3, 22, LIMESTONE.wall),
        drawHen(0, -22, 0.9),
      ]),
    ],
  };
}

function drawCastrojeriz(): kit.Landmark {
  return {
    width: 150,
    height: 92,
    markup: [
      kit.drawPath(
        'M-90 0Q-46 -20 -22 -62H22Q46 -20 84 0Q0 12 -90 0Z',
        kit.createGradient(['#a8a45c', '#648048']),
      ),
      kit.drawPath('M-90 0Q-46 -20 -22 -62H-4Q-10 -24 -36 5Z', '#443c5c', 0.28),
      kit.drawStroke('M-34 -42Q0 -34 34 -42M-48 -26Q0 -14 48 -26', '#f0dca4', 1, 0.6),
      kit.drawAt(2, -60, [
        drawRampart(36, 12, LIMESTONE),
        kit.drawPath('M-8 -10V-30h7v4h5v-2h5v8h3v10Z', LIMESTONE.wall),
        kit.drawRect(-12, -28, 4, 18, kit.darkenColor(LIMESTONE.wall, 0.34)),
        kit.drawArch(0, -16, 3, 6, OPENING),
      ]),
      kit.drawAt(38, -2, kit.drawTower(14, 32, 'pyramid', SANDSTONE)),
      drawVillage('60,4 16,6 -12,7 -40,5'),
    ],
  };
}

function drawFromista(): kit.Landmark {
  const style = createStyle('#f8d48c');
  return {
    width: 116,
    height: 76,
    markup: [
      kit.drawAt(-20, -30, [
        kit.drawCylinder(24, 24, 22, style.wall),
        kit.drawArcade(0, -10, 22, 3, 8, OPENING),
        kit.drawAt(0, -22, kit.drawRoof('pyramid', 29, 10, style.roof)),
      ]),
      kit.drawAt(18, 0, [
        drawNave(38, 32, 46, style),
        kit.drawCornice(0, -22, 38, style.wall),
        [-21, 21].map((x) => kit.drawAt(x, 1, drawRoundTower(12, 54, style, 10))),
      ]),
    ],
  };
}

function drawCarrion(): kit.Landmark {
  return {
    width: 116,
    height: 62,
    markup: [
      kit.drawAt(44, -8, kit.drawTower(17, 42, 'pyramid', BRICK)),
      kit.drawAt(14, -4, [
        kit.drawHouse(56, 26, LIMESTONE),
        kit.drawRect(-28, -24, 56, 24, LIMESTONE.wall),
        kit.drawArcade(0, -16, 54, 12, 6, '#a88c6c'),
        kit.drawCornice(0, -14, 58, SANDSTONE.wall),
        [-18, 0, 18].map((x) => drawPortal(x, 7, SANDSTONE)),
      ]),
    ],
  };
}

function drawTerradillos(): kit.Landmark {
  return {
    width: 128,
    height: 60,
    markup: [
      kit.drawAt(4, -6, kit.drawTower(16, 38, 'pyramid', BRICK)),
      kit.drawAt(-16, -2, drawNave(24, 18, 22, BRICK)),
      drawVillage('18,5', [ADOBE]),
      kit.drawAt(48, 4, drawDovecote().markup, { scale: 1.15 }),
    ],
  };
}

function drawBercianos(random: kit.Random): kit.Landmark {
  return {
    width: 128,
    height: 66,
    markup: [
      [-58, -38, 42, 60].map((x) =>
        kit.drawAt(x, -8, kit.ROUND_TREE.draw(random, '#5c8c44'), { scale: 1.3 }),
      ),
      kit.drawHouses([[-10, -4, 34, 16]], [BRICK]),
      kit.drawAt(16, -3, [drawBellGable(34, BRICK), drawStorkNest(0, -53)]),
      kit.drawPath(
        'M-58 12Q-50 2 -14 4T24 12Q16 21 -22 20T-58 12Z',
        kit.createGradient(['#4c94b8', '#a4d4dc']),
      ),
      [-54, -46, 22].map((x) => kit.drawAt(x, 16, kit.REEDS.draw(random, '#5c7c3c'))),
    ],
  };
}

function drawMansilla(): kit.Landmark {
  const cobbles = createStyle('#d4bca0');
  return {
    width: 132,
    height: 70,
    markup: [
      kit.drawAt(12, -18, kit.drawTower(14, 32, 'spire', { ...BRICK, roof: '#5b6577' })),
      drawVillage('42,-20 -14,-18'),
      kit.drawAt(0, -4, [
        drawRampart(108, 19, cobbles),
        kit.drawArch(0, 0, 11, 15, OPENING, LIMESTONE.wall),
      ]),
      [-54, -22, 22, 54].map((x) => kit.drawAt(x, -2, drawRoundTower(15, 29, cobbles))),
    ],
  };
}

export function drawSanMartin(random: kit.Random): kit.Landmark {
  return {
    width: 116,
    height: 72,
    markup: [
      drawVillage('44,-8 -30,-8', [BRICK, PLASTER]),
      kit.drawAt(6, -6, [
        kit.drawCylinder(10, 7, 44, '#f4f0e8'),
        kit.drawAt(0, -40, kit.drawCylinder(7, 42, 14, '#f4f0e8')),
        kit.drawRect(-21, -58, 42, 4.4, '#5c94b8'),
        kit.drawAt(0, -58, kit.drawRoof('dome', 42, 8, '#fbf8f0')),
      ]),
      kit.createSequence(15, (index) =>
        kit.drawAt(index * 7.6 - 54, random.between(3, 6), [
          kit.drawStroke(
            'M0 0V-15M0 -4q-3 -4 -5 -2M0 -7q3 -4 5 -2M0 -10q-2 -4 -4 -3',
            '#3f7a3c',
            1.3,
          ),
          kit.drawEllipse(1.4, -8, 1.1, 2.6, '#ffd84c'),
        ]),
      ),
      kit.drawStroke('M-58 10H58', '#e4dcc8', 5),
      kit.drawStroke('M-58 10H58', '#4c9cc0', 2.6),
    ],
  };
}

/** The landmarks from Hornillos to Mansilla, in walking order. */
export const MESETA_LANDMARKS = [
  drawHornillos,
  drawCastrojeriz,
  drawFromista,
  drawCarrion,
  drawTerradillos,
  drawBercianos,
  drawMansilla,
];
