import {
  darkenColor,
  drawAt,
  drawCircle,
  drawEllipse,
  drawFoliage,
  drawGlow,
  drawLantern,
  drawPath,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  type Markup,
  mixColors,
  type Random,
  createSequence,
  toEmissive,
} from '../../kit';

const LEAF_COLOR = '#7d78cf';
const LIGHT_COLOR = '#ffd27a';

export function drawMoth(): Markup {
  const wing = [
    drawPath('M0 0Q3 -6 7 -4.5Q7.5 -1 3.5 .6Q5.5 4 2.5 4.4Q.6 3.6 0 0Z', toEmissive('#fff3d6')),
    drawCircle(4.4, -2.4, 0.9, toEmissive('#f0a23c')),
  ];
  return [
    drawGlow(0, 0, 13, LIGHT_COLOR, 0.4),
    wing,
    drawAt(0, 0, wing, { isFlipped: true }),
    drawStroke('M0 -2V3M0 -2l-1.6 -3M0 -2l1.6 -3', toEmissive('#e9cfa0'), 0.8),
  ];
}

/** Returns hanging branches. Those near the trunk stay short, and catch the lantern's light. */
function drawFronds(
  random: Random,
  count: number,
  color: string,
  openingHalfWidth: number,
): Markup {
  return createSequence(count, (_, ratio) => {
    const x = (ratio - 0.5) * 142 + random.between(-2, 2);
    const topY = -70 - Math.sqrt(Math.max(1 - (x / 74) ** 2, 0)) * random.between(26, 56);
    const bottomY =
      Math.abs(x) < openingHalfWidth ? -random.between(56, 76) : -random.between(6, 38);
    const pathData = `M${x * 0.62} ${topY}Q${x * 1.02} ${topY - 2} ${x} ${(topY + bottomY) / 2}T${x - 1} ${bottomY}`;
    const tone = mixColors(
      color,
      LIGHT_COLOR,
      Math.max(0.4 - Math.abs(x) / 110, 0) * random.between(0, 1.3),
    );
    return [drawStroke(pathData, tone, 0.9), drawStroke(pathData, tone, 3, 0.9, '2.4 4.2')];
  });
}

export function drawWillow(random: Random): Landmark {
  const cocoons = createSequence(15, (_, ratio) =>
    drawAt((ratio - 0.5) * 122, -random.between(38, 88), [
      drawGlow(0, 0, 8, '#e8e4ff', 0.45),
      drawEllipse(0, 0, 1.8, 3.4, toEmissive('#f3f0ff')),
    ]),
  );
  const moths = createSequence(12, (_, ratio) =>
    drawAt(
      50 + ratio * 34 + Math.sin(ratio * 25) * 19,
      -40 - ratio * 120 + random.between(-6, 6),
      drawMoth(),
      { scale: 0.85 - ratio * 0.45, rotation: random.between(-30, 45) },
    ),
  );
  return {
    width: 146,
    height: 132,
    markup: [
      drawGlow(0, -58, 130, '#ffc98a', 0.5),
      drawSoftEllipse(0, 2, 92, 22, toEmissive(LIGHT_COLOR), 0.7),
      drawFoliage(random, 0, -92, 62, 36, darkenColor(LEAF_COLOR, 0.45)),
      drawFronds(random, 50, darkenColor(LEAF_COLOR, 0.5), 0),
      drawGlow(4, -34, 62, LIGHT_COLOR, 0.95),
      drawPath(
        'M-24 3Q-7 -2 -8 -28Q-10 -52 -30 -78L-25 -81Q-10 -66 -4 -52L-3 -92H3L4 -54Q14 -70 30 -80L33 -76Q9 -56 7 -30Q7 -4 25 3Q14 4 8 1L3 6L-4 1Q-12 5 -24 3Z',
        '#33224f',
      ),
      drawStroke('M16 0Q5 -8 5.6 -30Q6 -46 14 -59', toEmissive('#e9a860'), 1.6, 0.9),
      [
        [-34, -98, 24],
        [32, -100, 25],
        [-2, -114, 30],
      ].map(([x, y, radius]) =>
        drawFoliage(random, x, y, radius, 16, darkenColor(LEAF_COLOR, 0.18)),
      ),
      drawFronds(random, 34, darkenColor(LEAF_COLOR, 0.2), 30),
      drawFronds(random, 26, mixColors(LEAF_COLOR, '#e0d4ff', 0.4), 36),
      cocoons,
      drawStroke('M20 -66V-42', '#33224f', 0.8),
      drawAt(20, -34, drawLantern(LIGHT_COLOR, 20), { scale: 1.7 }),
      moths,
    ],
  };
}
