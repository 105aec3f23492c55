import {
  BASQUE,
  BRICK,
  createStyle,
  drawBellGable,
  drawBridge,
  drawCrag,
  drawHen,
  drawNave,
  drawRampart,
  drawStorkNest,
  drawTieredTower,
  drawVillage,
  LIMESTONE,
  SANDSTONE,
  SCHIST,
} from './townParts';
import * as kit from '../../kit';
import { OPENING } from '../camino-sarria/wayside';

export function drawSaintJean(): kit.Landmark {
  const stone = createStyle('#d8a08c', SCHIST.roof);
  return {
    width: 140,
    height: 70,
    markup: [
      kit.drawAt(8, -10, [
        kit.drawTower(20, 48, 'pyramid', stone),
        kit.drawArch(3, 0, 8, 14, OPENING),
      ]),
      drawVillage('62,-12 38,-8 -12,-10 -42,-8', [BASQUE]),
      kit.drawAt(6, 10, drawBridge(64, 1, 9, stone.wall)),
    ],
  };
}

function drawRoncesvalles(): kit.Landmark {
  const abbey = createStyle('#ded4c0', '#8c9cac');
  return {
    width: 128,
    height: 70,
    markup: [
      kit.drawAt(36, -10, kit.drawTower(21, 46, 'pyramid', abbey)),
      kit.drawAt(
        -14,
        -10,
        kit.drawHouse(54, 20, { ...abbey, wall: BASQUE.wall, hasMasonry: false }),
        { scale: 1.25 },
      ),
      kit.drawAt(24, 2, drawNave(32, 24, 38, abbey)),
    ],
  };
}

function drawZubiri(): kit.Landmark {
  return {
    width: 124,
    height: 52,
    markup: [
      drawVillage('58,-12 -34,-16 -48,-2 56,2', [BASQUE]),
      kit.drawAt(2, 0, drawBridge(76, 2, 17, '#dccaa8')),
    ],
  };
}

function drawPamplona(): kit.Landmark {
  const wall = '#d4bc94';
  return {
    width: 136,
    height: 84,
    markup: [
      kit.drawAt(0, -18, [
        drawNave(22, 26, 0, SANDSTONE),
        [-18, 18].map((x) => kit.drawAt(x, 0, drawTieredTower(16, 38, 2, SANDSTONE))),
      ]),
      drawVillage('-34,-17 48,-17'),
      kit.drawPath(
        'M-64 -22L-42 -16L-30 -20H30L42 -16L64 -22L68 -4L42 5L28 0H-28L-42 5L-68 -4Z',
        wall,
      ),
      kit.drawPath('M-64 -22L-42 -16V5L-68 -4ZM30 -20L42 -16V5L28 0Z', kit.darkenColor(wall, 0.32)),
      kit.drawStroke('M-64 -22L-42 -16L-30 -20H30L42 -16L64 -22', '#6f9c50', 2.4),
      kit.drawAt(0, 1, [drawRampart(20, 23, LIMESTONE), kit.drawArch(0, 0, 9, 15, OPENING)]),
      kit.drawPath('M-4.5 1h9l3 9h-15Z', '#96653f'),
      kit.drawStroke('M-6 -15L-7.5 10M6 -15L7.5 10', OPENING, 0.6),
    ],
  };
}

function drawPuenteLaReina(): kit.Landmark {
  return {
    width: 144,
    height: 60,
    markup: [
      kit.drawAt(-52, -16, drawTieredTower(14, 32, 2, SANDSTONE)),
      drawVillage('-30,-20 -60,-8'),
      kit.drawAt(6, 0, drawBridge(136, 6, 18, '#f2d29a')),
    ],
  };
}

function drawEstella(random: kit.Random): kit.Landmark {
  return {
    width: 120,
    height: 82,
    markup: [
      kit.drawAt(14, -12, drawCrag(random, 92, 66, '#b8ac9c')),
      kit.drawAt(0, -22, [
        kit.drawBlock(58, 4, 4, SANDSTONE),
        kit.drawAt(18, 0, drawNave(22, 20, 20, SANDSTONE)),
        kit.drawAt(-12, 0, kit.drawTower(19, 46, 'pyramid', SANDSTONE)),
      ]),
      kit.drawAt(0, -2, kit.drawBlock(62, 20, 4, createStyle('#d4b484'))),
      kit.drawPath('M8 -22H24L14 4H-14Z', '#fbeed6'),
      kit.drawStroke(
        kit
          .createSequence(
            8,
            (_, ratio) => `M${7 - ratio * 19} ${-20 + ratio * 22}h${16 + ratio * 10}`,
          )
          .join(''),
        '#b89c74',
        0.9,
      ),
      drawVillage('46,2 -34,2'),
    ],
  };
}

function drawLosArcos(): kit.Landmark {
  return {
    width: 112,
    height: 90,
    markup: [
      kit.drawAt(4, -6, drawTieredTower(21, 42, 3, SANDSTONE)),
      kit.drawAt(-22, -2, drawNave(26, 24, 18, SANDSTONE)),
      kit.drawAt(32, 2, [
        kit.drawBlock(24, 24, 4, LIMESTONE),
        kit.drawArch(0, 0, 11, 17, OPENING),
        kit.drawAt(-1, -24, kit.drawRoof('pyramid', 30, 8, SANDSTONE.wall)),
      ]),
    ],
  };
}

function drawLogrono(): kit.Landmark {
  return {
    width: 144,
    height: 92,
    markup: [
      kit.drawAt(36, -20, [
        drawNave(20, 30, 0, SANDSTONE),
        [-17, 17].map((x) => kit.drawAt(x, 0, drawTieredTower(16, 36, 3, SANDSTONE))),
      ]),
      drawVillage('62,-10 24,-12'),
      kit.drawAt(-8, 0, drawBridge(128, 7, 6, LIMESTONE.wall)),
    ],
  };
}

function drawNajera(random: kit.Random): kit.Landmark {
  return {
    width: 136,
    height: 78,
    markup: [
      kit.drawAt(0, -8, drawCrag(random, 124, 70, '#c85a3c')),
      kit
        .parsePoints('-18,-50 -6,-54 -40,-36 34,-46')
        .map(([x, y]) => kit.drawArch(x, y, 6, 7, '#54262c')),
      kit.drawAt(18, -2, kit.drawTower(16, 40, 'pyramid', LIMESTONE)),
      kit.drawAt(-8, 2, drawNave(28, 24, 28, LIMESTONE)),
      drawVillage('46,3'),
    ],
  };
}

function drawSantoDomingo(): kit.Landmark {
  return {
    width: 120,
    height: 92,
    markup: [
      kit.drawAt(-16, -3, drawNave(30, 26, 24, SANDSTONE)),
      kit.drawAt(20, 0, [
        drawTieredTower(19, 44, 4, LIMESTONE),
        kit.drawCircle(2, -20, 3.4, '#ffffff'),
        kit.drawArch(2, 0, 6, 10, OPENING),
      ]),
      drawHen(42, 5, 1.5),
      drawHen(58, 2, 1.15),
    ],
  };
}

function drawBelorado(random: kit.Random): kit.Landmark {
  return {
    width: 120,
    height: 76,
    markup: [
      kit.drawAt(-12, -10, drawCrag(random, 100, 54, '#e4dcc8')),
      kit.drawHouses([[-10, -1, 36, 20]], [BRICK]),
      kit.drawAt(20, 1, [
        drawBellGable(42, SANDSTONE),
        drawStorkNest(0, -61),
        drawStorkNest(-13, -42),
        drawStorkNest(12, -42),
      ]),
      drawVillage('54,3'),
    ],
  };
}

function drawSanJuanDeOrtega(random: kit.Random): kit.Landmark {
  return {
    width: 120,
    height: 70,
    markup: [
      kit
        .parsePoints('-44,-8 44,-6')
        .map(([x, y]) => kit.drawAt(x, y, kit.OAK.draw(random, '#4c7c40'), { scale: 1.3 })),
      kit.drawAt(8, 0, kit.drawGabledHall(44, 24, 32, LIMESTONE)),
      kit.drawAt(8, 1, [drawBellGable(46, LIMESTONE), kit.drawCross(0, -65, 7, OPENING)]),
    ],
  };
}

/** The landmarks from Roncesvalles to San Juan de Ortega, in walking order. */
export const EASTERN_LANDMARKS = [
  drawRoncesvalles,
  drawZubiri,
  drawPamplona,
  drawPuenteLaReina,
  drawEstella,
  drawLosArcos,
  drawLogrono,
  drawNajera,
  drawSantoDomingo,
  drawBelorado,
  drawSanJuanDeOrtega,
];
