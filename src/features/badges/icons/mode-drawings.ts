import {
  drawEllipse,
  drawLeaf,
  drawRays,
  drawStar,
  formatPath,
  getCenteredOffsets,
  getPolarPoint,
  getRadialAngles,
  ORIGIN,
  type Drawing,
} from './geometry';

const OUTER_FLAME = 'M0 -11 C2 -5 9 -1 9 7 A9 9 0 0 1 -9 7 C-9 -1 -1 -4 0 -11 Z';
const INNER_FLAME = 'M0 4 C1 7 4 8.5 4 12 A4 4 0 0 1 -4 12 C-4 8.5 -1 7 0 4 Z';

const GUSTS = [
  'M-17 2 H11 A5 5 0 1 0 6.2 -4.4',
  'M-13 8 H3 A4 4 0 1 1 -0.8 13.2',
  'M-15 -4 H-2 A4.5 4.5 0 1 0 -6.3 -9.8',
  'M11 8 H17 M-10 14 H-6',
];

export function drawSpark(pointCount: number): Drawing {
  return { shapes: [drawStar(ORIGIN, 18, pointCount)] };
}

export function drawFlame(rayCount: number): Drawing {
  return {
    lines: drawRays([0, 1], 15.5, 19.5, getCenteredOffsets(rayCount, 30)),
    shapes: [OUTER_FLAME, INNER_FLAME],
  };
}

export function drawAperture(bladeCount: number): Drawing {
  const stepDeg = 360 / bladeCount;
  const openingRadius = 7.5;
  const outerRadius = 17;
  // Each side of the opening continues in a straight line to the rim.
  const apothem = openingRadius * Math.cos(Math.PI / bladeCount);
  const rimOffsetDeg = stepDeg / 2 + (Math.acos(apothem / outerRadius) * 180) / Math.PI;
  return {
    shapes: getRadialAngles(bladeCount).map((angleDeg) => {
      const corner = getPolarPoint(ORIGIN, openingRadius, angleDeg + stepDeg);
      const rimStart = getPolarPoint(ORIGIN, outerRadius, angleDeg + rimOffsetDeg);
      const rimEnd = getPolarPoint(ORIGIN, outerRadius, angleDeg + rimOffsetDeg + stepDeg);
      return formatPath`M${corner} L${rimStart} A${[outerRadius, outerRadius]} 0 0 1 ${rimEnd} Z`;
    }),
  };
}

export function drawCairn(stoneCount: number): Drawing {
  const radiusY = 3 + 5 / stoneCount;
  return {
    shapes: getCenteredOffsets(stoneCount, -radiusY * 1.85).map((y, index) =>
      drawEllipse([index % 2, y - stoneCount * 0.4], 14 - index * 3, radiusY),
    ),
  };
}

export function drawLotus(petalCount: number): Drawing {
  // The outer petals come first, so that the middle ones cover them.
  const anglesDeg = getCenteredOffsets(petalCount, 44 - petalCount * 2.4).sort(
    (left, right) => Math.abs(right) - Math.abs(left),
  );
  return {
    lines: ['M-9 15 q4.5 -3 9 0 t9 0'],
    shapes: anglesDeg.map((angleDeg) =>
      drawLeaf([0, 9], 25 - Math.abs(angleDeg) * 0.08, angleDeg, 34),
    ),
  };
}

export function drawMountains(peakCount: number): Drawing {
  const halfWidth = 19 - peakCount * 2.4;
  const peaks = getCenteredOffsets(peakCount, 11 - peakCount * 1.3).map((x, index) => {
    const topY = -16 + Math.abs(x - 1) * 1.1 + (index % 2 === 0 ? 0 : -1);
    return formatPath`M${x - halfWidth} 10 L${[x, topY]} L${x + halfWidth} 10 Z`;
  });
  return { shapes: [drawEllipse([-11, -11], 2.6), ...peaks.reverse()] };
}

export function drawWind(gustCount: number): Drawing {
  return { lines: GUSTS.slice(0, gustCount) };
}

export function drawPinwheel(vaneCount: number): Drawing {
  const vanes = getRadialAngles(vaneCount).map(
    (angleDeg) => formatPath`M0 0 A9.4 9.4 0 0 1 ${getPolarPoint(ORIGIN, 18, angleDeg)} Z`,
  );
  return { shapes: [...vanes, drawEllipse(ORIGIN, 2.4)] };
}

export function drawRosette(circleCount: number): Drawing {
  return {
    lines: getRadialAngles(circleCount).map((angleDeg) =>
      drawEllipse(getPolarPoint(ORIGIN, 9, angleDeg), 9),
    ),
  };
}
