import type { Chamber } from './chamber';

export const GREAT_VAULT: Chamber = {
  outline:
    '-30,470 -24,250 20,100 110,36 200,22 290,40 372,110 414,260 420,470 350,540 200,516 50,530',
  focus: [196, 352],
  wallColors: ['#0c2a46', '#0c3558', '#0d4468', '#15688a'],
  floorColor: '#2a6c80',
  waterY: 360,
  glowwormCount: 0,
  dripLength: 38,
};

/** From the top of the map to its bottom. */
export const CHAMBERS: Chamber[] = [
  GREAT_VAULT,
  {
    outline: '10,740 20,650 90,590 170,548 270,552 350,590 400,660 396,750 250,762 110,756',
    focus: [216, 664],
    wallColors: ['#0c3644', '#137078', '#4fd0bc'],
    floorColor: '#3a8c8c',
    waterY: 724,
    glowwormCount: 60,
    dripLength: 30,
  },
  {
    outline: '-14,950 -6,850 50,790 130,764 230,770 310,810 384,870 392,960 270,986 110,980',
    focus: [172, 880],
    wallColors: ['#201a4c', '#48308c', '#a474dc'],
    floorColor: '#5c4aa0',
    waterY: 944,
    glowwormCount: 40,
    dripLength: 24,
  },
  {
    outline: '6,1180 30,1090 110,1030 210,996 310,1006 390,1050 410,1150 350,1204 200,1208 80,1204',
    focus: [222, 1112],
    wallColors: ['#2c2230', '#6a3c3c', '#d48a50'],
    floorColor: '#8a5a48',
    glowwormCount: 50,
    dripLength: 26,
  },
  {
    outline:
      '-14,1390 -6,1290 70,1236 170,1218 260,1244 310,1294 390,1316 400,1400 270,1424 100,1420',
    focus: [170, 1330],
    wallColors: ['#0c3032', '#17604c', '#5cb884'],
    floorColor: '#37806a',
    waterY: 1384,
    glowwormCount: 40,
    dripLength: 22,
  },
  {
    outline:
      '0,1620 20,1520 100,1462 210,1436 320,1442 400,1490 412,1610 330,1656 190,1652 70,1654',
    focus: [226, 1530],
    wallColors: ['#0e2248', '#1c4688', '#4f9cdc'],
    floorColor: '#3a5e98',
    waterY: 1596,
    glowwormCount: 80,
    dripLength: 26,
  },
  {
    outline:
      '-14,1820 -8,1720 60,1668 170,1662 280,1672 360,1720 392,1810 320,1856 180,1854 50,1852',
    focus: [168, 1764],
    wallColors: ['#0e3040', '#1a5c6c', '#4aa4a8'],
    floorColor: '#3c7c84',
    glowwormCount: 44,
    dripLength: 44,
  },
  {
    outline:
      '410,2050 404,1930 340,1868 240,1872 130,1892 30,1920 -6,2010 60,2074 200,2090 330,2086',
    focus: [270, 1978],
    wallColors: ['#12322f', '#27583f', '#7aa458'],
    floorColor: '#4c7c50',
    glowwormCount: 16,
    dripLength: 30,
  },
];
