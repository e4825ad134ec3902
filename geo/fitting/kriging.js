import { CholeskyDecomposition, Matrix, QrDecomposition } from 'ml-matrix';
import { getSum } from '../statistics.js';

/**
 * Kriging (Gaussian process regression) with a linear trend, for one image axis.
 *
 * @typedef {import('../points.js').Point} Point
 * @typedef {object} KernelShape
 * @property {number} exponent The p of the kernel r^p / (p - 2). 1 is rough and 3 is smooth; 2 is
 *   excluded, and the limit there is the thin-plate spline.
 * @property {number} crossAxisWeight Weight of the squared distance across the displacement's axis.
 */

// Nearly coincident sites have almost no kernel variance. Scaling it up to 1 would turn their
// disagreement, which is noise, into a distortion of the whole map.
const MIN_KERNEL_VARIANCE = 0.1;

function createSymmetricMatrix(sites, getEntry) {
  const matrix = Matrix.zeros(sites.length, sites.length);
  for (let row = 0; row < sites.length; row += 1) {
    for (let column = 0; column <= row; column += 1) {
      const entry = getEntry(sites[row], sites[column]);
      matrix.set(row, column, entry).set(column, row, entry);
    }
  }
  return matrix;
}

/** Returns the diagonal of the decomposed matrix's inverse, in a sixth of the inverse's time. */
function getInverseDiagonal({ lowerTriangularMatrix: lower }) {
  return Array.from({ length: lower.rows }, (_, column) => {
    const inverseColumn = [1 / lower.get(column, column)];
    for (let row = column + 1; row < lower.rows; row += 1) {
      let sum = 0;
      for (let index = 0; index < inverseColumn.length; index += 1) {
        sum += lower.get(row, column + index) * inverseColumn[index];
      }
      inverseColumn.push(-sum / lower.get(row, row));
    }
    return Math.hypot(...inverseColumn) ** 2;
  });
}

/**
 * Returns the operations on covariance matrices over `sites`.
 *
 * @param {Point[]} sites At least 4, not collinear.
 */
export function createKrigingSystem(sites) {
  const trendBasis = new QrDecomposition(sites.map(({ x, y }) => [1, x, y])).orthogonalMatrix;
  const transposedBasis = trendBasis.transpose();
  const trendProjection = trendBasis.mmul(transposedBasis);
  const degreesOfFreedom = sites.length - trendBasis.columns;

  /**
   * Returns the covariance of the residuals that a linear fit leaves: (I - P) C (I - P), where P is
   * `trendProjection`. It is computed as C - T - T', so that rounding keeps it symmetric.
   */
  function removeTrend(covariance) {
    const product = covariance.mmul(trendBasis);
    const trendTerm = product.sub(trendProjection.mmul(product).div(2)).mmul(transposedBasis);
    return trendTerm.add(trendTerm.transpose()).neg().add(covariance);
  }

  /**
   * Returns the `matrix` of r^p for the displacement along `axis`, and the `covariance` of its
   * residuals, which is divided by `scale` to have unit variance.
   *
   * @param {'x' | 'y'} axis
   * @param {KernelShape} shape
   */
  function createKernel(axis, { exponent, crossAxisWeight }) {
    const [weightX, weightY] = axis === 'x' ? [1, crossAxisWeight] : [crossAxisWeight, 1];
    const matrix = createSymmetricMatrix(sites, (siteA, siteB) => {
      const squaredX = weightX * (siteA.x - siteB.x) ** 2;
      const squaredY = weightY * (siteA.y - siteB.y) ** 2;
      return (squaredX + squaredY) ** (exponent / 2);
    });
    const covariance = removeTrend(matrix);
    const variance = covariance.trace() / (exponent - 2) / degreesOfFreedom;
    const scale = (exponent - 2) * Math.max(variance, MIN_KERNEL_VARIANCE);
    return { matrix, covariance: covariance.div(scale), scale };
  }

  /**
   * Returns the covariance of independent noise. Residuals have no component along the trend, so
   * adding `trendProjection` makes the matrix invertible and changes no solution.
   *
   * @param {number[]} variances
   */
  function createNoiseCovariance(variances) {
    return removeTrend(Matrix.diag(variances)).add(trendProjection);
  }

  /**
   * Solves for the kernel weights that explain what a linear fit leaves of `values`.
   *
   * @param {Matrix} kernelCovariance
   * @param {Matrix} noiseCovariance
   * @param {number[]} values
   */
  function solveWeights(kernelCovariance, noiseCovariance, values) {
    const trend = trendBasis.mmul(transposedBasis.mmul(Matrix.columnVector(values)));
    const residuals = Matrix.columnVector(values).sub(trend);
    const cholesky = new CholeskyDecomposition(
      Matrix.zeros(sites.length, sites.length).add(kernelCovariance).add(noiseCovariance),
    );
    const weights = cholesky.solve(residuals);
    return {
      weights: weights.to1DArray(),
      sumOfSquares: weights.dot(residuals),
      logDeterminant: 2 * getSum(cholesky.lowerTriangularMatrix.diag().map(Math.log)),
      /** Returns, for each site, the inverse variance of its prediction from the other sites. */
      getPrecisions: () =>
        getInverseDiagonal(cholesky).map(
          (entry, index) => entry - trendProjection.get(index, index),
        ),
    };
  }

  return { degreesOfFreedom, createKernel, createNoiseCovariance, solveWeights };
}
