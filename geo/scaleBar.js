const ROUND_MULTIPLIERS = [5, 2, 1];

/**
 * The longest round distance (1, 2 or 5 times a power of ten) whose bar fits `maxWidth`, and at
 * least one metre.
 *
 * @param {number} pointsPerMeter Screen points.
 * @returns {{ distanceM: number, width: number }}
 */
export function getScaleBar(pointsPerMeter, maxWidth) {
  const maxDistanceM = Math.max(1, maxWidth / pointsPerMeter);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = ROUND_MULTIPLIERS.find((value) => value * magnitude <= maxDistanceM) ?? 1;
  const distanceM = multiplier * magnitude;
  return { distanceM, width: distanceM * pointsPerMeter };
}
