import { BUSH, drawAt, drawHouses, drawTower, FIR, FLOWERS, type Markup, OAK } from '../../kit';
import { drawPlants, drawTrails, drawWalker, traceTrail } from '../figures';
import { drawVignette } from './backdrop';

const VILLAGE = { wall: '#FFF4DE', roof: '#D65A3A', window: '#5A4034' };
const CASTLE = { wall: '#C9B4EC', roof: '#6A4BB4', window: '#FFE08A' };

/** One walker where the road divides. */
export function drawFork(): Markup {
  const trails = [
    traceTrail('180,246 180,200 150,178 84,168 128,150 98,140', 76, 5),
    traceTrail('180,246 180,200 212,178 282,168 236,152 264,142', 76, 5),
  ];
  return drawVignette(
    { time: 'dawn', sun: [178, 62], scenery: drawTrails(trails, ['#FBE8B8', '#F3DAA4']) },
    [
      drawAt(96, 141, [
        drawAt(4, -3, drawTower(13, 38, 'pyramid', VILLAGE)),
        drawHouses(
          [
            [-12, 0, 18, 11],
            [20, 1, 16, 10],
          ],
          [VILLAGE],
        ),
      ]),
      drawAt(264, 143, [
        drawAt(0, -2, drawTower(15, 42, 'spire', CASTLE)),
        [-14, 14].map((x) => drawAt(x, 0, drawTower(12, 24, 'spire', CASTLE))),
      ]),
      drawPlants(BUSH, '#4E9450', '168,168,1.3 194,167,1.1'),
      drawPlants(OAK, '#6BA84F', '56,186,1.8'),
      drawPlants(FIR, '#3B7D55', '314,184,1.9 294,198,1.2'),
      drawAt(180, 219, drawWalker(), { scale: 1.2 }),
      drawPlants(FLOWERS, '#FFF6DF', '104,206,1.6 120,218,1.3 252,212,1.6'),
    ],
  );
}
