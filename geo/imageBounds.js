const MARGIN_RATIO = 0.05;

function isWithinMargin(coordinate, lengthPx) {
  const marginPx = lengthPx * MARGIN_RATIO;
  return coordinate >= -marginPx && coordinate <= lengthPx + marginPx;
}

/**
 * Returns whether `point` is inside the image, extended by 5% of its size on each side.
 *
 * @param {import('./points.js').Point} point
 * @param {{ widthPx: number, heightPx: number }} imageSize
 */
export function isPointOnImage({ x, y }, { widthPx, heightPx }) {
  return isWithinMargin(x, widthPx) && isWithinMargin(y, heightPx);
}

/**
 * Divides the image into `cellsPerSide` by `cellsPerSide` cells and returns their centres.
 *
 * @param {{ widthPx: number, heightPx: number }} imageSize
 * @param {number} cellsPerSide
 * @returns {import('./points.js').Point[]}
 */
export function listGridPoints({ widthPx, heightPx }, cellsPerSide) {
  const fractions = Array.from(
    { length: cellsPerSide },
    (_, index) => (index + 0.5) / cellsPerSide,
  );
  return fractions.flatMap((yFraction) =>
    fractions.map((xFraction) => ({ x: xFraction * widthPx, y: yFraction * heightPx })),
  );
}
