function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

/** Formats a distance as "8 m", "160 m", "1.2 km" or "48 km". */
export function formatDistance(meters) {
  const roundedMeters = roundToStep(meters, meters < 100 ? 1 : 10);
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${roundToStep(meters, meters < 10_000 ? 100 : 1000) / 1000} km`;
}

/** Formats a size in decimal units, as phones do: "640 KB", "8.4 MB" or "1.2 GB". */
export function formatFileSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1e3);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = roundToStep(bytes, 1e5) / 1e6;
  return megabytes < 1000 ? `${megabytes.toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
