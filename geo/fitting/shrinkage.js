import { getMean, getSum } from '../statistics.js';

/** @typedef {import('../points.js').Point} Point */

// The F statistic at which half of the stretch and shear is attributed to the residuals' scatter.
const HALF_SHRINKAGE_F_STATISTIC = 4;
const AFFINE_PARAMETERS_PER_AXIS = 3;

function getSumOfSquares(vectors) {
  return getSum(vectors.map(({ x, y }) => x * x + y * y));
}

/**
 * An affine fit to a few noisy points has a stretch and shear that the map does not have. This
 * returns the linear displacement, at each site, toward the least-squares similarity transform
 * (rotation and scale only). It vanishes where the stretch is significant or there is no noise.
 *
 * @param {object} fit
 * @param {Point[]} fit.sites Centred, with a root mean square radius of 1.
 * @param {Point[]} fit.affinePoints The affine fit's pixel for each site.
 * @param {Point[]} fit.residuals
 * @param {number} fit.noiseRatio
 * @returns {Point[]}
 */
export function getShrinkageDisplacements({ sites, affinePoints, residuals, noiseRatio }) {
  const getMeanOf = (getValue) =>
    getMean(affinePoints.map((point, index) => getValue(point, sites[index])));
  const center = { x: getMeanOf(({ x }) => x), y: getMeanOf(({ y }) => y) };
  const scaledCosine = getMeanOf((point, site) => site.x * point.x + site.y * point.y);
  const scaledSine = getMeanOf((point, site) => site.x * point.y - site.y * point.x);
  const differences = sites.map(({ x, y }, index) => ({
    x: center.x + scaledCosine * x - scaledSine * y - affinePoints[index].x,
    y: center.y + scaledSine * x + scaledCosine * y - affinePoints[index].y,
  }));

  const degreesOfFreedom = sites.length - AFFINE_PARAMETERS_PER_AXIS;
  const fStatistic = (degreesOfFreedom * getSumOfSquares(differences)) / getSumOfSquares(residuals);
  const noiseFraction = noiseRatio / (1 + noiseRatio);
  const factor = noiseFraction / (1 + fStatistic / HALF_SHRINKAGE_F_STATISTIC);
  return differences.map(({ x, y }) => ({ x: factor * x, y: factor * y }));
}
