import * as kit from '../../kit';

/** Returns a white fishing boat over its shadow on the seabed, with a lateen sail if `hasSail`. */
export function drawLlagut(trimColor: string, hasSail: boolean): kit.Markup {
  return [
    kit.drawEllipse(-3, 7, 12, 2.6, '#08608c', 0.3),
    hasSail
      ? [
          kit.drawPath(
            'M14 -8L-9 -38Q-6 -20 -13 -7Z',
            kit.createGradient(['#e2dcea', '#fffaf0'], 'right'),
          ),
          kit.drawStroke('M15 -7L-10 -39M2 -4V-24', '#6b4636', 0.9),
        ]
      : kit.drawEllipse(0, -5, 12, 2.4, '#d9a066'),
    kit.drawPath('M-13 -5Q0 -2.4 13 -6Q11 1 7 1H-8Q-12 0 -13 -5Z', '#ffffff'),
    kit.drawStroke('M-13 -5Q0 -2.4 13 -6v-2', trimColor, 1.6),
  ];
}

export function drawTrawler(hullColor: string): kit.Markup {
  return [
    kit.drawEllipse(-3, 6, 20, 3.4, '#08608c', 0.3),
    kit.drawStroke('M2 -18V-31M-2 -27H6M-15 -7L-12 -21L-8 -7M-12 -21L2 -30L19 -11', '#4a4058', 0.7),
    kit.drawRect(-4, -17, 14, 11, '#ffffff'),
    kit.drawRect(-5, -18.4, 16, 2, '#f0803c'),
    [-2, 2, 6].map((x) => kit.drawRect(x, -14.6, 2.6, 3.2, '#2c5a8c')),
    kit.drawPath('M-19 -7Q4 -5 21 -12Q18 -2 13 1H-16Z', hullColor),
    kit.drawStroke('M-19 -7Q4 -5 21 -12', '#ffffff', 1.5),
    kit.drawStroke('M-20 1.5H17', '#ffffff', 1, 0.8),
  ];
}

export function drawParasol(color: string): kit.Markup {
  return [
    kit.drawEllipse(-2, 0.5, 5, 1.4, '#b08868', 0.45),
    kit.drawStroke('M0 0V-8', '#6b4636', 0.6),
    kit.drawPath('M-6 -6Q0 -14 6 -6Z', color),
    kit.drawPath('M-2 -6Q0 -14 2 -6Z', '#ffffff'),
  ];
}
