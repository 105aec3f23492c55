import { drawAstorga, drawBurgos, drawLeon } from './cathedrals';
import { paintCover } from './cover';
import { drawSaintJean, EASTERN_LANDMARKS } from './easternLandmarks';
import { drawSanMartin, MESETA_LANDMARKS } from './mesetaLandmarks';
import { paintTwilight } from './sky';
import { paintTerrain } from './terrain';
import { drawDovecote, drawVillage, PLASTER } from './townParts';
import { drawCruzDeFerro, WESTERN_LANDMARKS } from './westernLandmarks';
import * as kit from '../../kit';
import { drawCathedral } from '../camino-sarria/cathedral';
import * as galicia from '../camino-sarria/landmarks';
import { drawHorreo, drawWaymark, drawWindTurbine } from '../camino-sarria/wayside';

const LANDMARKS: ((random: kit.Random) => kit.Landmark)[] = [
  ...EASTERN_LANDMARKS,
  drawBurgos,
  ...MESETA_LANDMARKS,
  drawLeon,
  drawSanMartin,
  drawAstorga,
  ...WESTERN_LANDMARKS,
  galicia.drawSarria,
  galicia.drawPortomarin,
  galicia.drawPalasDeRei,
  galicia.drawArzua,
  galicia.drawPedrouzo,
  drawCathedral,
];

/** Each row is a species, its colours, its range of y, its spacing and its coverage. */
const VEGETATION: [kit.Species, string[], kit.Pair, number, number][] = [
  [kit.EUCALYPTUS, ['#3c7474', '#4c8880'], [400, 620], 28, 0.45],
  [kit.OAK, ['#28604c', '#346c50', '#2c5c58'], [600, 1240], 28, 0.42],
  [kit.OAK, ['#4c8444', '#c09838', '#c87c34'], [1420, 1720], 32, 0.4],
  [kit.HEATHER, ['#a8609c', '#bc78ac'], [1760, 1990], 15, 0.5],
  [kit.ROUND_TREE, ['#587848', '#6c8848'], [1960, 2130], 30, 0.4],
  [kit.POPLAR, ['#6c9844', '#a8b040'], [2150, 2390], 24, 0.4],
  [kit.HAY_BALE, ['#e0a840'], [2420, 3350], 44, 0.3],
  [kit.FIR, ['#306448', '#3c744c'], [3500, 3620], 25, 0.5],
  [kit.OAK, ['#487c40', '#5c8c44'], [3390, 3740], 32, 0.42],
  [kit.ROUND_TREE, ['#5c8044', '#7c9450'], [3760, 4780], 30, 0.28],
  [kit.OAK, ['#38784c', '#4c8c4c', '#38784c', '#d08c38'], [4800, 5130], 29, 0.48],
  [kit.FIR, ['#2c6450', '#387458'], [5200, 5450], 27, 0.42],
  [kit.createFloweringShrub('#3c7058'), ['#8fb0ee', '#b9a5ee'], [480, 1220], 21, 0.34],
  [kit.BUSH, ['#5c8c48', '#7c9c4c'], [3400, 5420], 48, 0.55],
  [kit.FLOWERS, ['#fff8e0', '#ffe27a'], [4700, 5420], 15, 0.45],
  [kit.FLOWERS, ['#e03c2c'], [2400, 3380], 12, 0.06],
];

function placeWayside(canvas: kit.Canvas): void {
  kit.placeLandmarkAt(canvas, 116, 5330, drawSaintJean());
  for (const [x, y] of kit.parsePoints('52,358 292,326 356,412 66,404')) {
    const markup = [
      kit.drawSoftEllipse(0, 0, 54, 22, kit.toEmissive('#ffd888'), 0.5),
      drawVillage('22,-4 -2,-6 -16,3', [
        { ...PLASTER, wall: '#c8c8dc', window: kit.toEmissive('#ffd070') },
      ]),
    ];
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 66, height: 34, markup },
      { scale: 0.7, hazeFactor: 1 },
    );
  }
  kit.placeLandmarkAt(canvas, 276, 1800, drawCruzDeFerro(canvas.random));
  for (const [x, y] of kit.parsePoints('60,2975 60,3330'))
    kit.placeLandmarkAt(canvas, x, y, drawDovecote());
  for (const [x, y] of kit.parsePoints('330,850 60,700')) {
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 44, height: 32, markup: drawHorreo(30) },
      { scale: 0.85 },
    );
  }
  for (const [x, y] of kit.parsePoints('214,3070 178,2800 214,2570 172,3206')) {
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 10, height: 15, markup: drawWaymark() },
      { scale: 1.2 },
    );
  }
  kit.parsePoints('296,4700 330,4694 364,4696').forEach(([x, y], index) =>
    kit.placeLandmarkAt(canvas, x, y + 14, {
      width: 20,
      height: 48,
      markup: drawWindTurbine(index * 37),
    }),
  );
  for (const [x, y] of kit.parsePoints('22,2700 232,3206 22,2500')) {
    kit.placeEach(
      canvas,
      kit.POPLAR,
      kit.createSequence(7, (index): kit.Pair => [
        x + index * 21 + canvas.random.between(-4, 4),
        y + index,
      ]),
      ['#5c8c44', '#7c9c44'],
      0.85,
    );
  }
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints(
      '330,5300 352,5312 316,5322 290,2650 312,2660 334,2648 326,2674 60,2780 82,2770',
    ),
    ['#fffaf0'],
  );
  kit.placeEach(canvas, kit.COW, kit.parsePoints('320,1110 346,1124 50,1130'), ['#d99a52']);
}

function paintMap(canvas: kit.Canvas): void {
  paintTwilight(canvas, 130);
  paintTerrain(canvas);
  kit.paintLayer(canvas, 'ground', kit.drawStroke(kit.traceLine(canvas.road), '#7c8448', 20, 0.4));
  kit.paintRoad(canvas, { colors: ['#f4e8d4', '#fff2d4', '#f6e4bc'], widths: [10, 14] });
  LANDMARKS.forEach((drawLandmark, index) =>
    kit.placeLandmark(canvas, index, drawLandmark(canvas.random), { shadowWidth: 84 }),
  );
  for (const [x, y] of canvas.landmarks.slice(-6)) {
    kit.paintLayer(canvas, 'shadows', kit.drawSoftEllipse(x, y + 34, 96, 40, '#ffd888', 0.55));
  }
  kit.markClearing(canvas, 96, 2640, 60, 18);
  placeWayside(canvas);
  for (const [species, colors, range, spacing, coverage] of VEGETATION) {
    kit.scatterSpecies(canvas, species, {
      colors,
      range,
      spacing,
      coverage,
      edgeBias: 0.5,
      clusterSize: 130,
    });
  }
  for (const y of [430, 700, 980, 1250, 4990, 5210]) kit.paintMist(canvas, y, '#e4ecf8', 0.22);
  kit.paintSpecks(canvas, [380, 900], 36, '#ffe49c');
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 300,
    hazeColor: '#b4c0d4',
    hazeStrength: 0.2,
    ambientColor: '#ffffff',
    shadowColor: '#2c4058',
    lightSide: 'right',
    scaleRange: [0.75, 1.05],
  },
  paintMap,
  paintCover,
  coverAtmosphere: { hazeColor: '#f4d4a4', hazeStrength: 0.4, shadowColor: '#5c3c48' },
};

export default scene;
