import * as life from './shoreLife';
import { paintLagoon, paintSandbar } from './terrain';
import * as kit from '../../kit';

export function paintIsland(canvas: kit.Canvas): void {
  paintSandbar(
    canvas,
    '-60,380 60,340 200,326 330,336 450,370 450,470 340,540 240,580 130,560 40,520 -60,500',
  );
  const meadow = kit.smoothPoints(
    kit.parsePoints(
      '-40,390 70,346 200,334 320,344 430,380 420,440 310,476 210,466 130,452 50,470 -40,450',
    ),
    true,
  );
  kit.markSurface(canvas, 'field', meadow);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(kit.movePoints(meadow, 0, 3), '#68a488'),
    kit.drawPolygon(meadow, kit.createGradient(['#c8dca8', '#8cc898'])),
    kit.drawMottling(canvas, meadow, '#a0d09c'),
  ]);
  const creek = {
    colors: ['#8ce4d8', '#4cc8cc'],
    foamColor: life.CHALK,
    bankColor: '#fce4c8',
    bankWidth: 2.5,
  };
  kit.paintWater(
    canvas,
    kit.smoothPoints(
      kit.parsePoints('182,378 214,356 290,360 330,384 420,372 420,404 330,408 280,398 214,402'),
      true,
    ),
    creek,
  );
}

export function paintFlats(canvas: kit.Canvas): void {
  paintSandbar(canvas, '110,730 130,650 250,626 370,650 400,740 340,816 230,830 140,800');
  paintLagoon(canvas, 260, 730, 98);
  paintSandbar(
    canvas,
    '-40,850 60,826 180,850 290,880 420,860 430,930 320,962 220,950 120,976 -40,930',
    ['#fff0e0', '#fcdcd0'],
  );
  kit.paintPlateau(
    canvas,
    kit.parsePoints('-20,1356 20,1350 48,1362 40,1378 10,1374 -20,1384'),
    ['#e8c8c8', '#c8a4b8'],
    { height: 8, color: '#8c7ca4', foamColor: '#e0fff4' },
  );
  paintSandbar(canvas, '300,1230 350,1204 440,1210 440,1256 350,1250');
  kit.paintPlateau(
    canvas,
    kit.parsePoints(
      '14,1296 36,1280 30,1254 80,1244 112,1258 150,1236 204,1246 200,1280 224,1300 210,1338 156,1342 128,1326 96,1350 40,1338 42,1312',
    ),
    ['#e8c8c8', '#c8a4b8'],
    { height: 11, color: '#8c7ca4', foamColor: '#e0fff4' },
  );
  paintSandbar(canvas, '-50,1420 40,1400 110,1430 60,1452 100,1530 40,1560 -50,1530');
  paintSandbar(canvas, '186,1520 220,1474 320,1460 440,1430 440,1540 340,1570 240,1566');
  paintSandbar(
    canvas,
    '-50,1690 40,1620 130,1600 200,1640 300,1650 330,1690 240,1716 120,1700 50,1740 -50,1760',
  );
  paintSandbar(canvas, '-60,1870 60,1830 180,1836 260,1790 330,1730 460,1700 460,1980 -60,1980');
}
