/** SVG paths in a circle of radius 20 around the origin, with y pointing down. */
export interface Drawing {
  /** Open paths, which are only stroked. They lie behind the shapes. */
  lines?: string[];
  /** Closed paths, which are filled and stroked. Each one covers those before it. */
  shapes?: string[];
}

export type Point = [x: number, y: number];

export const ORIGIN: Point = [0, 0];

export function mapRange<Item>(count: number, getItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => getItem(index));
}

/** Returns `count` values that are `step` apart and centered on 0. */
export function getCenteredOffsets(count: number, step: number): number[] {
  return mapRange(count, (index) => (index - (count - 1) / 2) * step);
}

/** Returns `count` angles that divide the circle evenly. */
export function getRadialAngles(count: number): number[] {
  return mapRange(count, (index) => (index * 360) / count);
}

/** `angleDeg` runs clockwise from the top. */
export function getPolarPoint([x, y]: Point, radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + radius * Math.sin(angleRad), y - radius * Math.cos(angleRad)];
}

/** A template tag that writes numbers and points with two decimals. */
export function formatPath(commands: TemplateStringsArray, ...values: (number | Point)[]): string {
  const texts = values.map((value) =>
    [value]
      .flat()
      .map((coordinate) => coordinate.toFixed(2))
      .join(' '),
  );
  return commands.map((command, index) => command + (texts[index] ?? '')).join('');
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const radii: Point = [radiusX, radiusY];
  const left: Point = [x - radiusX, y];
  return formatPath`M${left} A${radii} 0 0 1 ${[x + radiusX, y]} A${radii} 0 0 1 ${left} Z`;
}

export function drawRays(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  anglesDeg: number[],
): string[] {
  return anglesDeg.map((angleDeg) => {
    const start = getPolarPoint(center, innerRadius, angleDeg);
    return formatPath`M${start} L${getPolarPoint(center, outerRadius, angleDeg)}`;
  });
}

/** Draws a shape with two pointed ends. A larger `spreadDeg` makes it wider. */
export function drawLeaf(base: Point, length: number, angleDeg: number, spreadDeg = 38): string {
  const getControl = (sign: number): Point =>
    getPolarPoint(base, length * 0.72, angleDeg + sign * spreadDeg);
  const tip = getPolarPoint(base, length, angleDeg);
  return formatPath`M${base} Q${getControl(-1)} ${tip} Q${getControl(1)} ${base} Z`;
}

/** Draws a star with concave sides. */
export function drawStar(center: Point, radius: number, pointCount: number): string {
  const stepDeg = 360 / pointCount;
  const sides = getRadialAngles(pointCount).map((angleDeg) => {
    const control = getPolarPoint(center, radius * 0.14, angleDeg + stepDeg / 2);
    return formatPath`Q${control} ${getPolarPoint(center, radius, angleDeg + stepDeg)}`;
  });
  return [formatPath`M${getPolarPoint(center, radius, 0)}`, ...sides, 'Z'].join(' ');
}
