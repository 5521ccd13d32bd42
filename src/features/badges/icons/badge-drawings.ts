import type { BadgeDefinition, BadgeMetric } from '../../../domain/badges/badge-definitions';
import type { Drawing } from './geometry';
import {
  drawAperture,
  drawCairn,
  drawFlame,
  drawLotus,
  drawMountains,
  drawPinwheel,
  drawRosette,
  drawSpark,
  drawWind,
} from './mode-drawings';
import { drawConifers, drawFlower, drawSprig, drawTreeRings } from './plant-drawings';
import {
  drawCloud,
  drawCup,
  drawMoon,
  drawSun,
  drawSunrise,
  drawSunset,
} from './time-of-day-drawings';
import { drawBay, drawDelta, drawDrops, drawGyre, drawRipples, drawStream } from './water-drawings';

/** One drawing for each level. A motif gains an element with each level, until the next replaces it. */
const DRAWINGS: Record<BadgeMetric, Drawing[]> = {
  hours: [
    ...[1, 2, 3, 4].map(drawDrops),
    ...[2, 3, 4, 5].map(drawStream),
    ...[1, 2, 3, 4].map(drawRipples),
    ...[3, 4, 5, 6].map(drawDelta),
    ...[1, 2, 3, 4].map(drawBay),
    ...[2, 3, 4, 5].map(drawGyre),
  ],
  streak: [
    ...[0, 1, 2, 3, 4, 5, 6, 7].map(drawSprig),
    ...[3, 4, 5, 6, 7, 8, 11].map(drawFlower),
    ...[2, 3, 4, 5, 6].map(drawTreeRings),
    ...[1, 2, 3, 4].map(drawConifers),
  ],
  focus: [
    ...[4, 5, 6, 8].map(drawSpark),
    ...[0, 3, 5, 7].map(drawFlame),
    ...[5, 6, 7, 9].map(drawAperture),
  ],
  meditate: [
    ...[1, 2, 3, 4].map(drawCairn),
    ...[1, 3, 5, 7].map(drawLotus),
    ...[1, 2, 3, 4].map(drawMountains),
  ],
  breathe: [
    ...[1, 2, 3, 4].map(drawWind),
    ...[3, 5, 6, 8].map(drawPinwheel),
    ...[3, 4, 5, 6].map(drawRosette),
  ],
  dawn: [3, 5, 7, 9].map(drawSunrise),
  morning: [1, 2, 3, 4].map(drawCup),
  midday: [4, 8, 12, 16].map(drawSun),
  afternoon: [0, 3, 4, 5].map(drawCloud),
  evening: [1, 2, 3, 4].map(drawSunset),
  night: [0, 1, 2, 3].map(drawMoon),
};

export function getBadgeDrawing({ metric, level }: BadgeDefinition): Drawing {
  const drawing = DRAWINGS[metric][level - 1];
  if (!drawing) throw new RangeError(`metric "${metric}" has no drawing for level ${level}`);
  return drawing;
}
