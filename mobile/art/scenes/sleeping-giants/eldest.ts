import { drawLarches } from './giants';
import { drawNest } from './inhabitants';
import { AMBER_EYE, drawCap, drawCrease, drawFace, drawHand, drawStone, traceLimb } from './stone';
import * as kit from '../../kit';

const SNOW_COLOR = '#f6f0fa';

/** Returns the Eldest, centred on her face, with the mountain as her hooded cloak. */
export function drawEldest(isAwake: boolean): kit.Markup {
  const cloak =
    'M-260 240V140L-200 112L-160 84L-132 74L-104 34L-92 -14L-72 -58L-48 -80L-28 -102L-8 -108L6 -120L34 -98L52 -88L78 -50L90 -4L106 36L136 70L170 82L210 116L260 140V240Z';
  return [
    kit.drawPath(cloak, kit.createGradient(['#6c6494', '#7c7094', '#b49a9c'])),
    kit.drawClipped(cloak, [
      kit.drawPath('M6 -120L16 -84L56 -40L66 30L96 80L120 240H270V-120Z', '#e8b898', 0.5),
      kit.drawPath(
        'M-72 -58L-76 20L-100 90L-110 200L-128 120L-92 30ZM-132 74L-150 130L-150 220L-172 130ZM78 -50L80 30L120 96L150 200L112 110L70 40ZM-50 60L-64 130L-56 220L-82 130ZM136 70L160 120L190 200L146 130Z',
        '#40386c',
        0.35,
      ),
      kit.drawPath(
        'M-100 -130H100V-30L80 -22L76 -44L64 -36L0 -60L-64 -34L-74 -44L-84 -14L-100 -30Z',
        kit.createGradient(['#c4bce4', '#e4dcf4', '#fff4ec'], 'right'),
      ),
      kit.drawPath('M6 -120L0 -96L-14 -80L-40 -70L-20 -92Z', '#8c84bc', 0.45),
      drawCap('-204,112 -160,80 -128,70 -102,30', 10, SNOW_COLOR),
      drawCap('102,26 136,66 172,80 212,114', 10, SNOW_COLOR),
    ]),
    kit.drawEllipse(-2, 5, 69, 82, '#40386c', 0.65),
    drawFace(SNOW_COLOR),
    drawCrease(
      'M-26 -44Q0 -51 26 -44M-18 -53Q0 -58 18 -53M45 -9l8 -3M45 -5l8 2M-45 -9l-8 -3M-45 -5l-8 2',
      0.8,
      0.45,
    ),
    drawCap('-63,-6 -60,-54 -28,-78 3,-78', 15, SNOW_COLOR),
    drawCap('-3,-78 28,-78 60,-54 63,-6', 15, SNOW_COLOR),
    isAwake ? AMBER_EYE : '',
    drawLarches('-120,104 -134,112 -108,118 -150,108 132,108 146,116 120,120', 0.45),
  ];
}

export function drawNestHand(): kit.Markup {
  return [
    drawStone(traceLimb('20,130 6,70 0,0', 100, 80)),
    drawHand('#c9a060'),
    kit.drawAt(4, -32, drawNest(), { scale: 2 }),
  ];
}

/** Returns her shoulder and the top of her arm, with the summit on the origin. */
export function drawShoulder(): kit.Markup {
  const robe = 'M-270 66Q-150 70 -112 -16Q-80 -24 -46 -18Q-2 50 22 190H-270Z';
  return [
    drawStone(
      'M-270 -90Q-200 -84 -170 -46Q-130 -8 -50 -10L40 20V190H-270Z',
      drawCrease('M-226 -44Q-206 -8 -176 8Q-130 8 -96 20', 2, 0.5),
    ),
    drawCap('-270,-90 -200,-82 -168,-44 -126,-12 -50,-12', 13, '#ece4f0'),
    drawStone('M6 60H104Q124 110 134 190H30Q8 130 6 60Z', [
      drawCrease('M14 104Q64 124 118 98M18 120Q68 140 124 114', 1.8, 0.55),
      kit.createSequence(6, (index, ratio) =>
        drawCrease(
          `M${26 + index * 15} ${116 + Math.sin(ratio * 3.6) * 6}l4 -4l4 4l-4 4Z`,
          0.9,
          0.6,
        ),
      ),
    ]),
    drawStone('M-70 -4Q-30 -22 20 -16C84 -8 116 34 108 72Q90 100 56 104Q10 96 -10 60Z'),
    drawCap('-70,-6 -30,-21 24,-18 78,0 106,44', 20, '#ece4f0'),
    kit.drawPath(robe, kit.createGradient(['#c9b478', '#a89444', '#7c6c3c'])),
    kit.drawClipped(
      robe,
      kit.createSequence(5, (index) =>
        kit.drawPath(
          `M${-100 + index * 12} -12Q${-110 + index * 34} 90 ${-280 + index * 70} ${90 + index * 22}Q${-96 + index * 34} 108 ${-100 + index * 12} -12Z`,
          '#524030',
          0.3,
        ),
      ),
    ),
    drawLarches('-196,104 -176,112 -156,100 -214,116 -136,118', 0.6),
  ];
}
