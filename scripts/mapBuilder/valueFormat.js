function formatMeasurement(value) {
  return value.toFixed(value < 100 ? 1 : 0);
}

export function formatMeters(distanceM) {
  return `${formatMeasurement(distanceM)} m`;
}

export function formatPixels(distancePx) {
  return `${formatMeasurement(distancePx)} px`;
}

export function formatPercentage(ratio) {
  return `${Math.round(ratio * 100)}%`;
}

export function formatPoint({ x, y }) {
  return `${Math.round(x)}, ${Math.round(y)}`;
}

export function formatPosition({ lat, lon }) {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

export function formatSize({ widthPx, heightPx }) {
  return `${widthPx} × ${heightPx} px`;
}

/** Formats as "1 area" or "2 areas". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Explains why a floor's `expectedError` is null. */
export function formatMissingEstimate({ isWorldFile }) {
  return isWorldFile
    ? 'The error cannot be estimated: a world file has no independently measured points.'
    : 'The error cannot be estimated from 3 control points, and a mistake cannot be detected. ' +
        'Add more points.';
}
