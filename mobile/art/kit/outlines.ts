/** Path data for the small shapes that coins, stamps and illustrations share. */

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Circles of one `radius`, centred on a list of `x,y` pairs separated by spaces. */
export function traceDots(radius: number, centers: string): string {
  return centers
    .split(' ')
    .map((pair) => pair.split(',').map(Number))
    .map(([x, y]) => traceEllipse(x, y, radius))
    .join('');
}

/** A star with four concave sides. */
export function traceSparkle(x: number, y: number, radius: number): string {
  const waist = radius * 0.14;
  return (
    `M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + radius} ${y}` +
    `Q${x + waist} ${y + waist} ${x} ${y + radius}Q${x - waist} ${y + waist} ${x - radius} ${y}` +
    `Q${x - waist} ${y - waist} ${x} ${y - radius}Z`
  );
}

/** The `x,y` pair at `radius` from the origin, `degrees` clockwise from straight up. */
export function formatPolar(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)},${(-radius * Math.cos(radians)).toFixed(2)}`;
}

/** `count` evenly spaced angles, from `start` to `end` degrees inclusive; by default a full turn. */
export function spreadAngles(count: number, start = 0, end = 360 - 360 / count): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

/** Radial lines about the origin, for stroking. */
export function traceRays(innerRadius: number, outerRadius: number, angles: number[]): string {
  return angles
    .map((angle) => `M${formatPolar(innerRadius, angle)}L${formatPolar(outerRadius, angle)}`)
    .join('');
}

/** Sectors about the origin, each half as wide as the interval between two of them. */
export function traceSunburst(radius: number, count: number): string {
  return spreadAngles(count)
    .map(
      (angle) => `M0 0L${formatPolar(radius, angle)} ${formatPolar(radius, angle + 180 / count)}Z`,
    )
    .join('');
}

/** Circles of `dotRadius` at `angles` on a ring about the origin. */
export function traceDotRing(radius: number, dotRadius: number, angles: number[]): string {
  return traceDots(dotRadius, angles.map((angle) => formatPolar(radius, angle)).join(' '));
}
