import type { Point } from '@/domain/journey';

/** The avatar faces right and stands at the bottom centre of this box, twice `AVATAR_SIZE`. */
export const WALKER_VIEW_BOX = { width: 60, height: 92 } as const;

export type WalkerShape = { path: string; fill: string };

/** A layer with a `swing` rotates about `pivot` by up to `degrees` while the avatar walks. */
export type WalkerLayer = { shapes: WalkerShape[]; swing?: { pivot: Point; degrees: number } };

/** Back to front. The app and both widgets draw the avatar from these layers. */
export const WALKER_LAYERS: WalkerLayer[] = [
  { shapes: [{ path: 'M10 87.5a20 4.5 0 1 0 40 0a20 4.5 0 1 0-40 0Z', fill: '#00000047' }] },
  {
    swing: { pivot: { x: 29, y: 60 }, degrees: -26 },
    shapes: [
      { path: 'M23.5 58h9.5l-4 14l-3.6 11h-7.2l3.4-12Z', fill: '#1F2A3C' },
      { path: 'M18 81.5h7.6l.2 2.4q4.4 1 4.4 4.6H17Z', fill: '#4A2E1C' },
    ],
  },
  {
    swing: { pivot: { x: 31, y: 60 }, degrees: 26 },
    shapes: [
      { path: 'M27 58h10l3.4 12.5l.2 12.5h-7.2l-.8-11Z', fill: '#2F3F59' },
      { path: 'M33.2 81.5h7.6l.4 2.4q5 1 5 4.6H33Z', fill: '#6B4328' },
    ],
  },
  {
    shapes: [
      { path: 'M13 32h9v27h-9q-6 0-6-6V39q0-7 6-7Z', fill: '#F4B63F' },
      { path: 'M7 50h15v9h-9q-6 0-6-6Z', fill: '#DB9327' },
      { path: 'M7 39q0-7 6-7h9v9q-8 3-15 0Z', fill: '#FFD06B' },
      { path: 'M11.5 24h7a4.5 4.5 0 0 1 0 9h-7a4.5 4.5 0 0 1 0-9Z', fill: '#FBF3DF' },
      { path: 'M12 24h2v9h-2Z', fill: '#8A5A34' },
      { path: 'M28 29h5q7.5 1 8 10l1 21q0 3-3 3H22q-3 0-3-3l1-21q.5-9 8-10Z', fill: '#E8492B' },
      { path: 'M20 39q.3-6 4-8.5L25.5 63H22q-3 0-3-3Z', fill: '#BD3520' },
      { path: 'M22 20a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0Z', fill: '#F2C29B' },
      { path: 'M22 16h7q0 7-4.5 10.5Q21 23 22 16Z', fill: '#5A3823' },
      { path: 'M35.2 20.5a1.3 1.5 0 1 0 2.6 0a1.3 1.5 0 1 0-2.6 0Z', fill: '#3A2417' },
      { path: 'M24 28q7 3.5 14 0l.8 4q-8 4-15.6 0Z', fill: '#FBF3DF' },
      { path: 'M22.5 13q0-10 9-10t9 10Z', fill: '#8A5A34' },
      { path: 'M22.6 10.2h17.8l.1 3h-18Z', fill: '#F4B63F' },
      { path: 'M15 15.5q3-3.3 16.5-3.3T48 15.5q-3 2-16.5 2T15 15.5Z', fill: '#6B4328' },
    ],
  },
  {
    swing: { pivot: { x: 32, y: 38 }, degrees: -7 },
    shapes: [
      { path: 'M50.2 28a1.5 1.5 0 0 1 3 0L52 88h-2.4Z', fill: '#7A4E2B' },
      { path: 'M28.5 39q1-5.5 6.5-3l6.5 7l7-.5l.7 6.5l-9 1q-2 0-3.5-1.3Z', fill: '#F96643' },
      { path: 'M47.5 45.5a3.7 3.7 0 1 0 7.4 0a3.7 3.7 0 1 0-7.4 0Z', fill: '#F2C29B' },
    ],
  },
];
