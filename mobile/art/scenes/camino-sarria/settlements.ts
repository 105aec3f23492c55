import { drawCathedral } from './cathedral';
import * as extendedLandmarks from './extendedLandmarks';
import * as landmarks from './landmarks';
import * as wayside from './wayside';
import * as kit from '../../kit';

export function placeHamlet(
  canvas: kit.Canvas,
  x: number,
  y: number,
  styles: kit.BuildingStyle[],
): void {
  const markup = kit.drawHouses(
    [
      [14, -7, 20, 19],
      [-14, -1, 22, 12],
      [22, 4, 17, 11],
    ],
    styles,
  );
  kit.placeLandmarkAt(
    canvas,
    x,
    y,
    { width: 66, height: 34, markup },
    { scale: 0.85, hazeFactor: 0.7 },
  );
}

export function placeSettlements(canvas: kit.Canvas): void {
  const { random } = canvas;
  [
    landmarks.drawPortomarin(),
    landmarks.drawPalasDeRei(),
    landmarks.drawArzua(),
    landmarks.drawPedrouzo(),
    drawCathedral(),
    extendedLandmarks.drawNegreira(),
    extendedLandmarks.drawOlveiroa(),
    extendedLandmarks.drawCorcubion(),
    extendedLandmarks.drawFisterra(),
    extendedLandmarks.drawMuxia(random),
  ].forEach((landmark, index) => kit.placeLandmark(canvas, index, landmark));
  kit.placeLandmarkAt(canvas, 190, 2356, landmarks.drawSarria(random));
  kit.markSurface(canvas, 'blocked', kit.parsePoints('50,1330 234,1330 234,1385 50,1385'));
  kit.paintLayer(canvas, 'shadows', kit.drawGlow(142, 1265, 150, '#ffe9ae', 0.6));

  const tiled = [wayside.WHITE_AND_TILE, wayside.STONE_AND_TILE];
  for (const [x, y] of [
    [36, 1296],
    [226, 1270],
    [44, 1392],
    [330, 1385],
    [345, 1660],
    [330, 560],
    [48, 985],
  ]) {
    placeHamlet(canvas, x, y, tiled);
  }
  placeHamlet(canvas, 335, 2005, [wayside.STONE_AND_SLATE]);
  for (const [x, y] of [
    [62, 2030],
    [318, 1570],
  ]) {
    kit.placeLandmarkAt(canvas, x, y, { width: 44, height: 32, markup: wayside.drawHorreo(32) });
  }
  for (const [x, y] of [
    [108, 2252],
    [222, 2040],
    [128, 1816],
    [214, 1640],
    [196, 1452],
    [184, 1008],
    [204, 580],
  ]) {
    kit.placeLandmarkAt(canvas, x, y, { width: 10, height: 15, markup: wayside.drawWaymark() });
  }
  kit.parsePoints('312,812 344,798 374,816').forEach(([x, y], index) =>
    kit.placeSprite(canvas, x, y, wayside.drawWindTurbine(index * 37), {
      shadowWidth: 8,
      size: { width: 20, height: 40 },
    }),
  );
  kit.placeSprite(canvas, 318, 2268, kit.drawBoat('#c9553a'));
}

export function placePastures(canvas: kit.Canvas): void {
  kit.placeEach(canvas, kit.COW, kit.parsePoints('70,1672 104,1690 92,1648 318,1766 350,1752'), [
    '#d99a52',
    '#c98443',
  ]);
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints('300,1925 322,1938 338,1916 312,1952 70,1040 50,1052 322,690 344,702'),
    ['#fff8e8'],
  );
  kit.placeEach(canvas, kit.HERON, [[66, 2140]], ['#f4f1ea']);
  kit.placeFence(canvas, kit.parsePoints('48,1678 80,1700 126,1706'), '#a5784c');
  kit.placeStoneWall(canvas, kit.parsePoints('100,2310 66,2274 54,2226'), '#b9b39e');
  kit.placeStoneWall(canvas, kit.parsePoints('168,1962 220,1980 262,1996'), '#b9b39e');
}
