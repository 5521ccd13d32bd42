import {
  drawEllipse,
  formatPath,
  getCenteredOffsets,
  getPolarPoint,
  getRadialAngles,
  mapRange,
  ORIGIN,
  type Drawing,
  type Point,
} from './geometry';

function drawDrop([x, y]: Point, radius: number): string {
  const center: Point = [x, y + radius * 0.4];
  const right = getPolarPoint(center, radius, 60);
  const left = getPolarPoint(center, radius, -60);
  const tip = getPolarPoint(center, radius * 2, 0);
  return formatPath`M${tip} L${right} A${[radius, radius]} 0 1 1 ${left} Z`;
}

export function drawDrops(dropCount: number): Drawing {
  if (dropCount === 1) return { shapes: [drawDrop(ORIGIN, 10)] };
  const rotationDeg = dropCount === 2 ? 60 : 0;
  return {
    shapes: getRadialAngles(dropCount).map((angleDeg) =>
      drawDrop(getPolarPoint(ORIGIN, 7 + dropCount, angleDeg + rotationDeg), 8 - dropCount),
    ),
  };
}

export function drawStream(lineCount: number): Drawing {
  return {
    lines: getCenteredOffsets(lineCount, 6.5).map(
      (y) => formatPath`M-15 ${y} q3.75 -4.5 7.5 0 t7.5 0 t7.5 0 t7.5 0`,
    ),
  };
}

export function drawRipples(rippleCount: number): Drawing {
  const outerRadius = 11 + rippleCount * 2;
  const ripples = mapRange(rippleCount, (index) => {
    const radius = outerRadius * (1 - index / rippleCount);
    return drawEllipse([0, 5], radius, radius * 0.55);
  });
  return { shapes: [...ripples, drawDrop([0, -10 - rippleCount], 3.4)] };
}

export function drawDelta(channelCount: number): Drawing {
  const channels = getCenteredOffsets(channelCount, 1).map(
    (offset) => formatPath`M${offset * 3.4} -16 V-8 Q${offset * 3.4} 4 ${offset * 6.6} 9`,
  );
  return { lines: [...channels, 'M-12 14 q4 4 8 0 q4 4 8 0 q4 4 8 0'] };
}

/** Draws a circle that `waveCount` waves fill from the bottom. */
export function drawBay(waveCount: number): Drawing {
  const radius = 17;
  const waves = mapRange(waveCount, (index) => {
    const y = 13 - (waveCount - index) * 5.5;
    const x = Math.sqrt(radius ** 2 - y ** 2);
    const surface = formatPath`M${[-x, y]} q${x / 4} -3 ${x / 2} 0 T0 ${y} T${[x / 2, y]} T${[x, y]}`;
    return surface + formatPath` A17 17 0 0 1 0 17 A17 17 0 0 1 ${[-x, y]} Z`;
  });
  return { lines: [drawEllipse(ORIGIN, radius)], shapes: waves };
}

export function drawGyre(armCount: number): Drawing {
  const arms = getRadialAngles(armCount).map((angleDeg) => {
    const start = getPolarPoint(ORIGIN, 17, angleDeg);
    const end = getPolarPoint(ORIGIN, 17, angleDeg + 180 / armCount);
    return formatPath`M0 0 A9 9 0 0 1 ${start} A17 17 0 0 1 ${end} A9 9 0 0 0 0 0 Z`;
  });
  return { lines: [drawEllipse(ORIGIN, 17)], shapes: [...arms, drawEllipse(ORIGIN, 3)] };
}
