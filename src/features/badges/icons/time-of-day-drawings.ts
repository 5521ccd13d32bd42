import {
  drawEllipse,
  drawRays,
  drawStar,
  formatPath,
  getCenteredOffsets,
  getRadialAngles,
  mapRange,
  ORIGIN,
  type Drawing,
} from './geometry';

const CUP = 'M-12 -1 H10 V4 A11 11 0 0 1 -12 4 Z';
const CUP_HANDLE = 'M10 1.5 H12 A4 4 0 0 1 12 9.5 H8';
const CLOUD = 'M-11 13 A5.5 5.5 0 0 1 -11 2 A8 8 0 0 1 4.5 1 A6 6 0 1 1 6 13 Z';
const CRESCENT = 'M-4 -15 A15.5 15.5 0 1 0 14 7 A14.3 14.3 0 0 1 -4 -15 Z';
const STARS = [drawStar([5, -3], 4.5, 4), drawStar([7, -14], 3, 4), drawStar([15, -6], 3, 4)];

export function drawSunrise(rayCount: number): Drawing {
  const rays = drawRays([0, 7], 13.5, 18.5, getCenteredOffsets(rayCount, 170 / (rayCount + 0.6)));
  return { lines: ['M-18 7 H18', ...rays], shapes: ['M-9.5 7 A9.5 9.5 0 0 1 9.5 7 Z'] };
}

export function drawCup(steamLineCount: number): Drawing {
  const steamLines = getCenteredOffsets(steamLineCount, 5).map(
    (x) => formatPath`M${x - 1} -5.5 q-3 -2.75 0 -5.5 t0 -5.5`,
  );
  return { lines: [CUP_HANDLE, ...steamLines], shapes: [CUP] };
}

export function drawSun(rayCount: number): Drawing {
  return {
    lines: drawRays(ORIGIN, 13, 18, getRadialAngles(rayCount)),
    shapes: [drawEllipse(ORIGIN, 8.5)],
  };
}

export function drawCloud(rayCount: number): Drawing {
  const anglesDeg = getCenteredOffsets(rayCount, 34).map((angleDeg) => angleDeg + 28);
  return {
    lines: drawRays([4, -4], 10.5, 14, anglesDeg),
    shapes: [drawEllipse([4, -4], 7), CLOUD],
  };
}

export function drawSunset(reflectionCount: number): Drawing {
  const horizonY = 6 - reflectionCount * 1.8;
  const reflections = mapRange(reflectionCount, (index) => {
    const halfWidth = 11 - index * 3;
    return formatPath`M${[-halfWidth, horizonY + 4.5 * (index + 1)]} H${halfWidth}`;
  });
  return {
    lines: [formatPath`M-18 ${horizonY} H18`, ...reflections],
    shapes: [formatPath`M-12 ${horizonY} A12 12 0 0 1 12 ${horizonY} Z`],
  };
}

export function drawMoon(starCount: number): Drawing {
  return { shapes: [CRESCENT, ...STARS.slice(0, starCount)] };
}
