export const CHILD_HEIGHT_CM = { min: 50, max: 220 };
export const CHILD_HEIGHT_RULE = `Enter a height from ${CHILD_HEIGHT_CM.min} to ${CHILD_HEIGHT_CM.max} cm.`;

/**
 * Whether a child may go. A ride whose limit is unknown never qualifies, and without the child's
 * height only a ride known to have no limit does. Other places have a limit only if they state one.
 */
export function fitsChild({ type, heightMinCm, heightMaxCm }, childHeightCm) {
  const min = heightMinCm ?? (type === 'ride' ? null : 0);
  if (min === null) return false;
  if (!childHeightCm) return min === 0 && !heightMaxCm;
  return min <= childHeightCm && childHeightCm <= (heightMaxCm || Infinity);
}

/** A place's height limits in words, or null where height does not come into it. */
export function heightLabel({ type, heightMinCm, heightMaxCm }) {
  if (heightMinCm && heightMaxCm) return `${heightMinCm} cm to ${heightMaxCm} cm`;
  if (heightMinCm) return `At least ${heightMinCm} cm`;
  if (heightMaxCm) return `Up to ${heightMaxCm} cm`;
  if (type !== 'ride') return null;
  return heightMinCm === 0 ? 'No height limit' : 'Height limit not known';
}
