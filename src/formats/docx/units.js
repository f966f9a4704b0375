export const TWIPS_PER_POINT = 20;
export const EMU_PER_POINT = 12700;

const POINTS_PER_UNIT = {
  pt: 1,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
  pc: 12,
  pi: 12,
  px: 0.75,
};

/** Points in a length such as "1.5in". A bare number has `perPoint` units to the point. */
export function pointsOf(length = '', perPoint = TWIPS_PER_POINT) {
  const scale = POINTS_PER_UNIT[length.slice(-2)] ?? 1 / perPoint;
  return parseFloat(length) * scale || 0;
}

export const twipsOf = length => pointsOf(length) * TWIPS_PER_POINT;
