import {
  createGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawSmoke,
  drawStroke,
  lightenColor,
  type Markup,
  createSequence,
  type Species,
  toEmissive,
} from '../../kit';

export const ADOBE = '#f4c494';
export const TURQUOISE = '#1fa0a0';
export const DARK_WOOD = '#5a2838';
export const FIRELIGHT = toEmissive('#ffd46c');

export const PALM: Species = {
  width: 40,
  height: 56,
  hasShadow: true,
  draw: (random, color) => {
    const lean = random.between(-9, 9);
    const trunk = `M0 0Q${lean * 0.1} -26 ${lean} -46`;
    const fronds = [48, 14, -18, -52].flatMap((rotation) =>
      [true, false].map((isFlipped) =>
        drawAt(
          0,
          0,
          drawPath(
            'M0 0Q12 -10 23 4l-5 -3l-1 2l-3 -4l-2 3l-2 -4l-3 3l-1 -2Z',
            isFlipped ? darkenColor(color, 0.25) : lightenColor(color, (48 - rotation) / 300),
          ),
          {
            rotation: (isFlipped ? -rotation : rotation) + random.between(-7, 7),
            isFlipped,
            scale: random.between(0.8, 1),
          },
        ),
      ),
    );
    return [
      drawStroke(trunk, '#8c5438', 3.2),
      drawStroke(trunk, DARK_WOOD, 3.2, 0.3, '0.1 4.6'),
      drawAt(lean, -46, [fronds, drawCircle(1, 3, 2, '#f09830')]),
    ];
  },
};

export const AGAVE: Species = {
  width: 18,
  height: 14,
  hasShadow: true,
  draw: (random, color) =>
    [-72, 72, -46, 46, -20, 20, 0].map((rotation, index) =>
      drawAt(
        0,
        0,
        drawPath(
          `M-1.6 0Q-2.4 -6 0 ${-random.between(10, 15)}Q2.4 -6 1.6 0Z`,
          index % 2 === 0 ? darkenColor(color, 0.2) : lightenColor(color, 0.15),
        ),
        { rotation },
      ),
    ),
};

export const HOODOO: Species = {
  width: 36,
  height: 44,
  hasShadow: true,
  draw: (random, color) => {
    const slabs = [
      [19, 13],
      [12, 11],
      [13, 9],
      [8, 9],
      [7, 5],
      [12, 17],
    ];
    const slabHeight = random.between(6, 8);
    return slabs.map(([bottomHalf, topHalf], index) => {
      const tone = index === 2 ? '#f4b884' : darkenColor(color, (index % 2) * 0.14);
      return drawAt(random.between(-1.5, 1.5), -index * slabHeight, [
        drawPath(
          `M${-bottomHalf} 0L${-topHalf} ${-slabHeight}H${topHalf}L${bottomHalf} 0L-2 2Z`,
          tone,
        ),
        drawPath(`M${-bottomHalf} 0L${-topHalf} ${-slabHeight}H-3L-2 2Z`, '#5c1f48', 0.42),
        index === slabs.length - 1
          ? drawPath(`M-17 ${-slabHeight}l12 -3l16 .6l6 2.4l-20 2Z`, '#f8b078')
          : '',
      ]);
    });
  },
};

export function drawCamel(color: string): Markup {
  return [
    drawStroke('M-7 -11l-2 11M-5 -11l1 11M4 -11l-1 11M5 -11l3 11', color, 1.3),
    drawPath(
      'M-10 -12q0 -4 3 -5q4 -9 9 -1q3 3 5 3q3 0 3 -7q1 -3 3 -2l4 1.4q1 2 -4 2Q14 -11 6 -10Q-1 -7 -8 -9Z',
      color,
    ),
    drawPath('M-5 -20q2.5 -3 5 0l1 7h-7Z', TURQUOISE),
    drawStroke('M-5.6 -14h6.2', '#ffe4a0', 1),
  ];
}

export function drawPot(color: string): Markup {
  return [
    drawPath(
      'M-2.6 0Q-8 -6 -2 -9.4l-1 -2h6l-1 2Q8 -6 2.6 0Z',
      createGradient([darkenColor(color, 0.3), lightenColor(color, 0.15)], 'right'),
    ),
    drawStroke('M-4.4 -5.4h8.8', '#fff0d4', 0.9),
  ];
}

export function drawEmberPot(): Markup {
  return [
    drawGlow(0, -8, 28, '#ffb040', 0.8),
    drawAt(0, -17, drawSmoke(20, '#fff0e0', 0.6)),
    drawStroke('M-7 -12Q0 -32 7 -12', DARK_WOOD, 0.8),
    drawEllipse(0, -7.5, 9, 8, createGradient(['#7c3030', '#c05c38'], 'right')),
    drawEllipse(0, -15, 5, 1.8, DARK_WOOD),
    drawEllipse(0, -15, 3.4, 1, FIRELIGHT),
    createSequence(5, (index) => drawCircle(index * 3 - 6, -8 + (index % 2) * 3, 1, FIRELIGHT)),
  ];
}

export function drawAdobeHouse(width: number, height: number, doorColor = TURQUOISE): Markup {
  const half = width / 2;
  return [
    drawPath(`M${-half} 0l-8 -3V${-height - 3}l8 3Z`, '#b06c68'),
    drawPath(`M${-half} ${-height}l-8 -3h${width}l8 3Z`, '#ffe4bc'),
    drawRect(-half, -height, width, height, createGradient([ADOBE, '#e4a078'])),
    createSequence(width / 6, (_, ratio) =>
      drawStroke(`M${(ratio - 0.5) * (width - 6)} ${-height + 3}l-.8 1.2`, DARK_WOOD, 1.3),
    ),
    drawPath(`M${-half + 3} 0v-8a3 3 0 0 1 6 0v8Z`, doorColor),
    drawRect(half - 7.5, -height + 7, 4.5, 5, DARK_WOOD),
    drawRect(half - 6.7, -height + 7.8, 3, 3.6, FIRELIGHT),
  ];
}

export function drawLadder(height: number): Markup {
  return drawStroke(
    `M0 0l3 ${-height}M5 0l3 ${-height}${createSequence(height / 4.5, (_, ratio) => `M${ratio * 2.6} ${-2 - ratio * (height - 5)}h5`).join('')}`,
    DARK_WOOD,
    0.9,
  );
}

export function drawWell(): Markup {
  return [
    drawStroke('M-7 -6V-21H7V-6M0 -21v7', DARK_WOOD, 1.3),
    drawRect(-2, -15, 4, 3.4, TURQUOISE),
    drawPath('M-9 -7V0q9 4 18 0V-7Z', createGradient(['#b06c68', ADOBE], 'right')),
    drawEllipse(0, -7, 9, 2.8, '#ffe4bc'),
    drawEllipse(0, -7, 6.4, 1.6, '#17607c'),
  ];
}
