import { darkenColor, lightenColor } from './color';
import type { Species } from './scatter';
import { drawAt, drawCircle, drawEllipse, drawPath, drawStroke, type Markup } from './svg';

/** Each animal faces left or right at random. */
function defineAnimal(width: number, height: number, draw: (color: string) => Markup): Species {
  return {
    width,
    height,
    hasShadow: true,
    draw: (random, color) => drawAt(0, 0, draw(color), { isFlipped: random.chance(0.5) }),
  };
}

export const SHEEP = defineAnimal(13, 10, (color) => [
  drawStroke('M-3 0V-3M3 0V-3', '#3b3330', 1.1),
  drawEllipse(0, -5, 5.8, 3.4, darkenColor(color, 0.14)),
  [-3, 0, 2.8].map((x) => drawCircle(x, -6.2, 2.7, color)),
  drawEllipse(6.2, -6, 2, 1.5, '#3b3330'),
]);

export const COW = defineAnimal(22, 14, (color) => [
  drawStroke('M-6.5 0V-5M-4 0V-5M3 0V-5M5.2 0V-5', darkenColor(color, 0.3), 1.5),
  drawStroke('M-8 -10q-2 2 -1.6 6', darkenColor(color, 0.3), 0.7),
  drawPath('M-8 -10Q-7 -12 -3 -11.4L5 -12L9 -10.5L8 -6.5L5.5 -4Q-1 -3 -7.5 -4.6Z', color),
  drawStroke('M-6.5 -10.6L5 -11.2', lightenColor(color), 1.3),
  drawPath('M7.5 -11.5L11 -11L13 -6.5L11 -5.4L7.5 -8Z', darkenColor(color, 0.12)),
  drawStroke('M9 -11.4l-.6 -2M10.6 -11.2l1.2 -1.8M11.6 -6l.8 -.4', '#f6ecd6', 0.9),
]);

export const DEER = defineAnimal(18, 25, (color) => [
  drawStroke('M-5.5 0L-6 -4L-5 -8M-3 0L-4 -8M3 0V-8M5 0L4 -8', darkenColor(color, 0.2), 1),
  drawPath(
    'M-7 -10Q-6 -12.6 2 -12L4.5 -18L7 -18.4L10.4 -15.8L7.2 -15Q7 -8 4 -7H-5Q-7 -7.6 -7 -10Z',
    color,
  ),
  drawStroke(
    'M5.4 -18L3 -22L3.6 -25M3.6 -21L1 -22M6.4 -18L8 -22L7.4 -25M7.8 -21.4L10 -23',
    lightenColor(color, 0.4),
    0.7,
  ),
  drawEllipse(-6.8, -10.6, 1, 1.5, '#fff6e6'),
]);

export const FOX = defineAnimal(18, 14, (color) => [
  drawPath('M-2 0Q-12 1 -11 -8Q-7 -4 -2 -4Z', darkenColor(color, 0.12)),
  drawPath('M-11 -8Q-11.4 -4.6 -10 -3L-8.4 -5.8Z', '#fff6e6'),
  drawPath('M-4 0Q-4 -6 1 -9L1 -14.4L3.2 -12L5 -14.2L5.6 -11L8.6 -9.2L5 -7.6L4.4 0Z', color),
  drawPath('M8 -9L5 -7.6L4.4 -3L2.6 -8.4Z', '#fff6e6'),
]);

export const HERON = defineAnimal(12, 22, (color) => [
  drawStroke('M-.6 0V-8M1 0L.6 -8', '#5a4c40', 0.6),
  drawPath('M-6 -7Q-3 -14 3 -12.6Q4 -8 -6 -7Z', color),
  drawStroke('M2.4 -12Q5 -14 2.6 -17Q1.6 -20 4 -20', lightenColor(color), 1.4),
  drawStroke('M4.6 -20l3.6 .8', '#e9b04a', 0.8),
]);
