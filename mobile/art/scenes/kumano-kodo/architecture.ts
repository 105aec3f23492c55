import * as kit from '../../kit';

export const VERMILION = '#ee4a26';
export const TIMBER = '#b98552';
const PLASTER = '#fbf3de';
const DARK_COLOR = '#2c2630';

export function drawTorii(
  width: number,
  height: number,
  color: string,
  capColor = DARK_COLOR,
): kit.Markup {
  const half = width / 2;
  const beam = height * 0.075;
  const traceLintel = (y: number, reach: number): string =>
    `M${-reach} ${y - beam}Q0 ${y + beam * 1.1} ${reach} ${y - beam}l${-beam * 0.5} ${beam * 1.1}Q0 ${y + beam * 2} ${beam * 0.5 - reach} ${y + beam * 0.1}Z`;
  return [
    [-1, 1].map((side) =>
      kit.drawAt(
        side * half * 0.62,
        0,
        [
          kit.drawCylinder(beam * 1.45, beam * 1.15, height * 0.92, color),
          kit.drawCylinder(beam * 1.9, beam * 1.8, beam * 1.2, capColor),
        ],
        { rotation: -side * 2.5 },
      ),
    ),
    kit.drawRect(-half * 0.84, -height * 0.72, half * 1.68, beam, color),
    kit.drawRect(
      -beam * 0.6,
      -height * 0.9,
      beam * 1.2,
      height * 0.19,
      kit.darkenColor(color, 0.15),
    ),
    kit.drawPath(traceLintel(-height + beam * 0.9, half * 0.95), color),
    kit.drawPath(traceLintel(-height, half), capColor),
  ];
}

/** Returns a hipped roof with upswept eaves, which are centred on the origin. */
export function drawSweptRoof(
  width: number,
  ridgeWidth: number,
  rise: number,
  color: string,
): kit.Markup {
  const [eave, ridge] = [width / 2, ridgeWidth / 2];
  const edge = `M${-eave} -3Q${-eave * 0.7} 1 0 1T${eave} -3`;
  const outline = `${edge}Q${ridge + 3} ${-rise * 0.35} ${ridge} ${-rise}H${-ridge}Q${-ridge - 3} ${-rise * 0.35} ${-eave} -3Z`;
  const ribs = kit.createSequence(
    width / 4,
    (_, ratio) => `M${(ratio - 0.5) * ridgeWidth} ${-rise}L${(ratio - 0.5) * width * 0.9} 1`,
  );
  return [
    kit.drawPath(
      outline,
      kit.createGradient(
        [kit.darkenColor(color, 0.25), color, kit.lightenColor(color, 0.3)],
        'right',
      ),
    ),
    kit.drawClipped(outline, kit.drawStroke(ribs.join(''), kit.darkenColor(color, 0.4), 0.5, 0.5)),
    kit.drawStroke(edge, kit.lightenColor(color, 0.55), 1.1),
    kit.drawStroke(`M${-ridge} ${-rise}H${ridge}`, kit.darkenColor(color, 0.4), 2),
  ];
}

/** Returns plastered bays in a timber frame, with a lamplit door in the middle. */
export function drawFramedWall(width: number, height: number, frameColor: string): kit.Markup {
  const half = width / 2;
  const posts = kit.createSequence(
    Math.round(width / 18) * 2 + 2,
    (_, ratio) => `M${(ratio - 0.5) * width} 0v${-height}`,
  );
  return [
    kit.drawRect(-half, -height, width, height, PLASTER),
    kit.drawRect(-half, -height * 0.35, width, height * 0.35, kit.darkenColor(frameColor, 0.15)),
    kit.drawRect(-3.5, -height * 0.72, 7, height * 0.72, kit.toEmissive('#ffcc70')),
    kit.drawStroke(`${posts.join('')}M${-half} ${-height * 0.72}H${half}`, frameColor, 1.5),
    kit.drawRect(-half, -height, width, 3.4, DARK_COLOR, 0.45),
  ];
}

export function drawFarmhouse([x, y, width]: number[], roofColor = '#66748c'): kit.Markup {
  return kit.drawAt(x, y, [
    drawFramedWall(width, 14, '#6b4a38'),
    kit.drawAt(0, -13, drawSweptRoof(width + 13, width * 0.66, 13, roofColor)),
  ]);
}

/** Returns a shrine hall under cypress bark, with crossed finials and billets on its ridge. */
export function drawShrineHall(
  width: number,
  frameColor: string,
  roofColor = '#5c4034',
): kit.Markup {
  const ridge = width * 0.34;
  return [
    kit.drawRect(-width / 2 - 5, -5, width + 10, 5, '#9aa498'),
    kit.drawAt(0, -5, drawFramedWall(width, 19, frameColor)),
    kit.drawStroke(`M${-width / 2 - 4} -10H-6M6 -10H${width / 2 + 4}`, frameColor, 1.3),
    kit.drawPath('M-5 -5H5L7 1H-7Z', '#d4d8c8'),
    kit.drawAt(0, -23, drawSweptRoof(width + 22, ridge * 2, 20, roofColor)),
    [-ridge, ridge].map((x) =>
      kit.drawStroke(`M${x - 3} -41l7 -11M${x + 3} -41l-7 -11`, '#e8bc54', 1.5),
    ),
    [-0.45, 0, 0.45].map((ratio) => kit.drawEllipse(ratio * ridge, -45, 1.9, 1.7, '#e8bc54')),
    kit.drawStroke('M-8 -20Q0 -15 8 -20', '#f4e0a4', 1.6),
  ];
}

export function drawPagoda(): kit.Landmark {
  const storeys = [42, 34, 27].map((width, index) =>
    kit.drawAt(0, -9 - index * 28, [
      drawFramedWall(width, 20, VERMILION),
      kit.drawRect(-width / 2 - 5, -5.5, width + 10, 5.5, VERMILION),
      kit.drawStroke(`M${-width / 2 - 4} -3H${width / 2 + 4}`, PLASTER, 1.4, 1, '1 3.4'),
      kit.drawPath(
        `M${-width / 2} -15l-12 -6H${width / 2 + 12}l-12 6Z`,
        kit.darkenColor(VERMILION, 0.2),
      ),
      kit.drawAt(
        0,
        -21,
        drawSweptRoof(width + 36, index === 2 ? 3 : width - 10, index === 2 ? 15 : 9, '#3f6c68'),
      ),
    ]),
  );
  const markup = [
    kit.drawAt(
      2,
      0,
      kit.drawBlock(62, 9, 4, {
        wall: '#c4c8b8',
        roof: DARK_COLOR,
        window: DARK_COLOR,
        hasMasonry: true,
      }),
    ),
    storeys,
    kit.drawStroke('M0 -100V-128', '#e8bc54', 1.4),
    kit.createSequence(6, (index) =>
      kit.drawEllipse(0, -105 - index * 3.2, 3.6 - index * 0.3, 0.9, '#e8bc54'),
    ),
  ];
  return { width: 78, height: 128, markup };
}

export function drawStoneLantern(): kit.Markup {
  return [
    kit.drawGlow(0, -13, 17, '#ffc866', 0.6),
    kit.drawPath('M-4 0L-1.6 -2V-8L-4.5 -10.5H4.5L1.6 -8V-2L4 0Z', '#b4bcac'),
    kit.drawRect(-2.8, -15.5, 5.6, 5, kit.toEmissive('#ffd480')),
    kit.drawPath('M-6.5 -15Q-2 -17 0 -22Q2 -17 6.5 -15Z', '#7c9478'),
  ];
}

export function drawJizo(): kit.Markup {
  return [
    kit.drawRect(-5, -2, 10, 2.4, '#7c9478'),
    kit.drawArch(0, -2, 7.4, 10, '#b4bcb4'),
    kit.drawCircle(0, -13.5, 3.2, '#d0d4c8'),
    kit.drawPath(
      'M-3.8 -10.6H3.8Q3 -5 0 -4.4Q-3 -5 -3.8 -10.6ZM-3.3 -14.2a3.3 3.3 0 0 1 6.6 0Z',
      '#e8362c',
    ),
  ];
}
