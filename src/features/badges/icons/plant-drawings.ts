import {
  drawEllipse,
  drawLeaf,
  formatPath,
  getCenteredOffsets,
  getRadialAngles,
  mapRange,
  ORIGIN,
  type Drawing,
} from './geometry';

/** Without leaves it draws the seed. */
export function drawSprig(leafCount: number): Drawing {
  if (leafCount === 0) return { lines: ['M-11 13 H11'], shapes: [drawLeaf([-4, 8], 22, 22, 50)] };
  const pairCount = Math.floor(leafCount / 2);
  const hasTopLeaf = leafCount % 2 === 1;
  const leafLength = 18 - leafCount;
  const lowestPairY = 3 + pairCount * 2.6;
  const topPairY = lowestPairY - (pairCount - 1) * 8;
  const stemTopY = hasTopLeaf ? Math.min(topPairY - 4, 0) : topPairY;
  const pairs = mapRange(pairCount, (index) =>
    [-56, 56].map((angleDeg) =>
      drawLeaf([0, lowestPairY - index * 8], leafLength + 2, angleDeg, 30),
    ),
  );
  const topLeaves = hasTopLeaf ? [drawLeaf([0, stemTopY], leafLength, 0, 34)] : [];
  return {
    lines: [formatPath`M-8 17 H8 M0 17 V${stemTopY}`],
    shapes: [...pairs.flat(), ...topLeaves],
  };
}

export function drawFlower(petalCount: number): Drawing {
  const petals = getRadialAngles(petalCount).map((angleDeg) =>
    drawLeaf(ORIGIN, 19, angleDeg, 14 + 130 / petalCount),
  );
  return { shapes: [...petals, drawEllipse(ORIGIN, 2 + petalCount * 0.4)] };
}

export function drawTreeRings(ringCount: number): Drawing {
  return {
    shapes: mapRange(ringCount, (index) => {
      const radius = 18 - (index * 15) / (ringCount - 0.7);
      const offset = (18 - radius) * 0.13;
      return drawEllipse([-offset, offset], radius, radius * 0.95);
    }),
  };
}

export function drawConifers(treeCount: number): Drawing {
  // The outer trees come first, so that the middle ones cover them.
  const offsets = getCenteredOffsets(treeCount, 15 - treeCount * 1.7).sort(
    (left, right) => Math.abs(right) - Math.abs(left),
  );
  const crowns = offsets.map((x) => {
    const topY = -18 + Math.abs(x + 1) * 0.7;
    const middleY = (topY + 11) / 2;
    const width = 12.5 - treeCount * 1.5;
    const rightSide = formatPath`L${[x + width * 0.7, middleY]} H${x + width * 0.35} L${x + width} 10`;
    const leftSide = formatPath`H${x - width} L${[x - width * 0.35, middleY]} H${x - width * 0.7}`;
    return [formatPath`M${[x, topY]}`, rightSide, leftSide, 'Z'].join(' ');
  });
  return { lines: offsets.map((x) => formatPath`M${x} 10 V15`), shapes: crowns };
}
