import { type Canvas, paintLayer } from './canvas';
import { createSequence } from './geometry';
import { createGradient, drawAt, drawClipped, drawPath, drawStroke } from './svg';

export type DriftColors = { crest: string; lit: string; shade: string };

/**
 * Paints a wind-shaped ridge of sand or snow, given as `[summitX, summitY, halfWidth, height]`.
 * It is lit from the right, and its foot fades into the ground behind it.
 */
export function paintDrift(canvas: Canvas, drift: number[], colors: DriftColors): void {
  const [x, y, half, height] = drift;
  const sway = canvas.random.between(0.16, 0.3) * half;
  const leftFlank = `M${-half * 1.2} ${height}C${-half * 0.6} ${height * 0.66} ${-half * 0.3} ${height * 0.08} 0 0`;
  const rightCurve = `C${half * 0.3} ${height * 0.04} ${half * 0.6} ${height * 0.6} ${half * 1.3} ${height}`;
  const outline = `${leftFlank}${rightCurve}L${half * 0.5} ${height * 1.2}H${-half * 0.5}Z`;
  const ridge = `C${-sway * 0.7} ${height * 0.22} ${sway * 1.2} ${height * 0.32} ${sway} ${height * 0.56}S${-sway * 1.2} ${height * 0.9} ${-sway * 1.6} ${height * 1.3}`;
  const ripples = createSequence(height / 6, (_, ratio) => {
    const startX = half * canvas.random.between(0.05, 0.4);
    return `M${startX} ${height * (0.3 + ratio * 0.8)}q${half * 0.12} -1 ${half * 0.2} -5t${half * 0.22} -5`;
  });
  paintLayer(
    canvas,
    'ground',
    drawAt(x, y, [
      drawPath(
        outline,
        createGradient([
          [0, colors.crest],
          [0.5, colors.lit],
          [0.92, colors.lit, 0],
        ]),
      ),
      drawClipped(outline, drawStroke(ripples.join(''), colors.shade, 0.6, 0.22)),
      drawPath(
        `${leftFlank}${ridge}Z`,
        createGradient([
          [0, colors.shade],
          [0.4, colors.shade, 0.85],
          [0.88, colors.shade, 0],
        ]),
      ),
      drawStroke(
        `M0 0${ridge}`,
        createGradient([
          [0, colors.crest],
          [0.8, colors.crest, 0],
        ]),
        0.9,
      ),
    ]),
  );
}
