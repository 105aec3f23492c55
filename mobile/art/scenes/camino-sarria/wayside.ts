import {
  type BuildingStyle,
  darkenColor,
  drawAt,
  drawBlock,
  drawCornice,
  drawCross,
  drawCylinder,
  drawEllipse,
  drawPath,
  drawRect,
  drawRoof,
  drawStroke,
  lightenColor,
  type Markup,
  createSequence,
} from '../../kit';

export const GRANITE = '#d2c09e';
export const OPENING = '#4d4148';
const TILE = '#c95b38';
export const STONE_AND_TILE: BuildingStyle = {
  wall: GRANITE,
  roof: TILE,
  window: OPENING,
  hasMasonry: true,
};
export const STONE_AND_SLATE: BuildingStyle = { ...STONE_AND_TILE, roof: '#5b6577' };
export const WHITE_AND_TILE: BuildingStyle = { wall: '#fbf1dc', roof: TILE, window: '#41586b' };
export const WHITE_AND_SLATE: BuildingStyle = { ...WHITE_AND_TILE, roof: '#5b6577' };

/** A granary on stilts, with a cross on one gable and a finial on the other. */
export function drawHorreo(length: number, roofColor = TILE): Markup {
  const half = length / 2;
  return [
    createSequence(length / 9 + 1, (_, ratio) =>
      drawAt(-half - 4 + ratio * (length + 2), 0, [
        drawCylinder(3.6, 2.2, 8, GRANITE),
        drawEllipse(0, -7.4, 3.4, 1.1, darkenColor(GRANITE, 0.15)),
      ]),
    ),
    drawAt(0, -9, [
      drawPath(`M${-half - 8} -11.6l4 -6l4 6Z`, darkenColor(GRANITE, 0.34)),
      drawBlock(length, 12, 8, { ...STONE_AND_TILE, hasMasonry: false }),
      createSequence(length / 2.6, (index, ratio) =>
        index % 5 === 4
          ? ''
          : drawRect(-half + 1.5 + ratio * (length - 4), -10, 1, 8, OPENING, 0.75),
      ),
      drawCornice(-4, 0.6, length + 10, GRANITE),
      drawPath(`M${-half - 4} -18H${half - 3}L${half + 2} -11.4H${-half}Z`, roofColor),
      drawStroke(`M${-half - 9} -11.4l5 -6.4H${half - 3}`, darkenColor(roofColor, 0.25), 1.1),
      drawCross(-half - 4, -18, 7, darkenColor(GRANITE, 0.15)),
      drawAt(half - 4, -18, drawRoof('spire', 3.4, 6, GRANITE)),
    ]),
  ];
}

export function drawCruceiro(): Markup {
  return [
    drawRect(-8, -3, 16, 3, darkenColor(GRANITE, 0.15)),
    drawRect(-5, -6, 10, 3, GRANITE),
    drawStroke('M0 -6V-27M-1.6 -26h3.2', lightenColor(GRANITE, 0.1), 2),
    drawCross(0, -26, 13, lightenColor(GRANITE, 0.1)),
  ];
}

/** A granite post with the yellow scallop on a blue tile. */
export function drawWaymark(): Markup {
  return [
    drawPath('M-5.5 0L-4.4 -13L-2 -15V0Z', darkenColor(GRANITE, 0.3)),
    drawPath('M-3.4 0L-2.8 -14.6H3L4 0Z', lightenColor(GRANITE, 0.12)),
    drawRect(-2.2, -13.2, 4.8, 5, '#2456a8'),
    drawStroke('M-1.4 -10.7l3 -1.8m-3 1.8h3.4m-3.4 0l3 1.8M-1.4 -5h3.4l-1 -1', '#ffd23f', 0.7),
  ];
}

export function drawWindTurbine(rotation: number): Markup {
  const blades = createSequence(3, (index) =>
    drawAt(0, -34, drawPath('M-.5 0L0 -17L1.6 -4Z', '#fffaf0'), {
      rotation: rotation + index * 120,
    }),
  );
  return [drawCylinder(2.6, 1.2, 34, '#fffaf0'), blades];
}
