import {
  createGradient,
  darkenColor,
  drawCircle,
  drawClipped,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  FIR,
  GRASS,
  lightenColor,
  type Markup,
  mixColors,
  ROUND_TREE,
} from '../../kit';
import { traceDots, traceSparkle } from '../../kit/outlines';
import { drawPlants } from '../figures';

export const VIGNETTE_FRAME = { x: 0, y: 0, width: 360, height: 240 };

type Palette = { sky: string[]; sun: string; mountain: string; hill: string; ground: string };

const PALETTES = {
  dawn: {
    sky: ['#F2A488', '#FFD79A', '#FFEDC0'],
    sun: '#FFFBE6',
    mountain: '#C9958F',
    hill: '#A9B86C',
    ground: '#5E9E58',
  },
  day: {
    sky: ['#62B6DC', '#A9DDE4', '#E6F4DA'],
    sun: '#FFFBE6',
    mountain: '#74A9BC',
    hill: '#86BE80',
    ground: '#4C9A5C',
  },
  dusk: {
    sky: ['#6A58A8', '#DB7F98', '#FFC78E'],
    sun: '#FFF0C9',
    mountain: '#8F66A0',
    hill: '#67749A',
    ground: '#3C7468',
  },
  night: {
    sky: ['#222A68', '#41479A', '#8A78BE'],
    sun: '#FFF0C9',
    mountain: '#43478F',
    hill: '#2F4479',
    ground: '#27566A',
  },
} satisfies Record<string, Palette>;

const OUTLINES = [
  'M14 150C6 84 62 18 164 12C268 6 350 56 350 138C350 204 286 232 182 232C84 232 20 208 14 150Z',
  'M10 140C10 62 84 22 196 12C290 6 346 76 348 148C350 212 270 232 176 232C76 232 10 206 10 140Z',
];

const MOUNTAINS =
  'M0 132L40 98L62 112L98 76L140 118L172 100L206 122L254 82L284 108L310 94L360 130V170H0Z';
const LIT_FACES =
  'M40 98L62 112L70 140L44 122ZM98 76L140 118L150 150L104 124L108 104ZM254 82L284 108L296 146L258 124L262 104ZM310 94L360 130V150L316 124Z';
const STARS = '70,62 104,36 138,58 168,28 204,48 236,26 310,70 44,92 226,74';

type BackdropOptions = {
  time: keyof typeof PALETTES;
  /** Centre of the sun or, at night, of the moon. */
  sun: [x: number, y: number];
  /** Drawn on the land and cropped with it. */
  scenery?: Markup;
};

function drawBackdrop({ time, sun, scenery = '' }: BackdropOptions): Markup {
  const palette = PALETTES[time];
  const haze = palette.sky[2];
  const hasStars = time === 'dusk' || time === 'night';
  const farTreeColor = darkenColor(palette.hill, 0.16);
  const ground = 'M0 168C90 146 240 150 360 170';
  return [
    drawRect(0, 0, 360, 150, createGradient(palette.sky)),
    hasStars
      ? drawPath(
          traceDots(0.9, STARS) + traceSparkle(122, 40, 4) + traceSparkle(218, 32, 3),
          palette.sun,
          0.9,
        )
      : drawPath(
          'M52 72h70q0-9-12-9q-4-13-19-10q-9 2-11 10q-20-4-28 9ZM222 44h58q-2-8-12-7q-5-10-16-7q-7 2-8 7q-16-3-22 7Z',
          '#FFFFFF',
          0.55,
        ),
    drawGlow(...sun, 90, palette.sun, 0.5),
    drawCircle(...sun, 25, palette.sun, 0.18),
    drawCircle(...sun, 17, palette.sun),
    drawPath(MOUNTAINS, createGradient([palette.mountain, mixColors(palette.mountain, haze, 0.8)])),
    drawPath(
      LIT_FACES,
      createGradient([
        [0, haze, 0.5],
        [1, haze, 0],
      ]),
    ),
    drawPath(
      'M0 130C70 118 130 142 200 136S310 120 360 126V200H0Z',
      mixColors(palette.hill, haze, 0.4),
    ),
    drawPlants(
      FIR,
      mixColors(farTreeColor, haze, 0.25),
      '24,132,.34 33,131,.42 43,132,.32 300,130,.32 310,129,.42 320,130,.34 330,129,.4',
    ),
    drawPath(
      'M0 152C90 128 170 140 230 146S320 138 360 142V200H0Z',
      createGradient([palette.hill, darkenColor(palette.hill, 0.2)]),
    ),
    drawPlants(ROUND_TREE, farTreeColor, '58,148,.55 70,147,.42 284,150,.45 296,151,.58'),
    drawPath(
      `${ground}V240H0Z`,
      createGradient([
        lightenColor(palette.ground, 0.22),
        palette.ground,
        darkenColor(palette.ground, 0.3),
      ]),
    ),
    drawStroke(ground, lightenColor(palette.ground, 0.5), 1, 0.6),
    drawPlants(
      GRASS,
      lightenColor(palette.ground, 0.35),
      '48,184,1.2 84,176,1 96,212,1.4 134,222,1.2 226,224,1.3 268,180,1 276,212,1.4 314,186,1.2',
    ),
    scenery,
  ];
}

/**
 * Returns `subject` in a rounded landscape whose ground starts at y = 160. The subject may
 * overflow the top half of the outline, but its shadows stay inside the bottom half.
 */
export function drawVignette(options: BackdropOptions, subject: Markup): Markup {
  const outline = OUTLINES[options.sun[0] < VIGNETTE_FRAME.width / 2 ? 0 : 1];
  return [
    drawClipped(outline, drawBackdrop(options)),
    drawClipped(`${outline}M0 0H360V140H0Z`, subject),
  ];
}
