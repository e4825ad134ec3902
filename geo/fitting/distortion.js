import { Matrix } from 'ml-matrix';
import { getSum } from '../statistics.js';
import { createKrigingSystem } from './kriging.js';

/**
 * Separates the residuals of the affine fit into the drawing's smooth distortion and the noise of
 * single control points. A site is the position of a control point in the frame of correction.js.
 *
 * @typedef {import('../points.js').Point} Point
 * @typedef {import('./kriging.js').KernelShape & { noiseRatio: number }} DistortionModel
 *   `noiseRatio` is the noise variance divided by the distortion variance.
 * @typedef {object} CrossValidation
 * @property {Array<Point & { score: number }>} errors For each site, its pixel minus the pixel that
 *   the other sites predict. `score` is the squared error, weighted by the prediction's precision.
 * @property {number} variance The expected `score` per axis.
 */

const AXES = ['x', 'y'];

const EXPONENTS = [1.5, 2.5];
const CROSS_AXIS_WEIGHTS = [1, 1 / 4, 1 / 16, 1 / 64];
const NOISE_RATIOS = [0.001, 0.01, 0.1, 1, 10];
const KERNEL_SHAPES = EXPONENTS.flatMap((exponent) =>
  CROSS_AXIS_WEIGHTS.map((crossAxisWeight) => ({ exponent, crossAxisWeight })),
);

// The time of an estimate grows with the cube of its site count, and three parameters need no more.
const MAX_ESTIMATION_SITE_COUNT = 200;
const SINGULAR_EXPONENT = 2;
const SINGULARITY_MARGIN = 0.01;
const STUDENT_T_DEGREES_OF_FREEDOM = 4;
const REWEIGHTING_COUNT = 2;
// Below this precision the other sites are collinear, and do not predict the site at all.
const MIN_PRECISION = 1e-9;

function solveAxes(system, kernels, noiseCovariance, residuals) {
  return AXES.map((axis, axisIndex) =>
    system.solveWeights(
      kernels[axisIndex].covariance,
      noiseCovariance,
      residuals.map((residual) => residual[axis]),
    ),
  );
}

/** Returns the restricted log-likelihood, with the overall variance integrated out. */
function getLogEvidence(system, [solutionX, solutionY]) {
  return (
    -(solutionX.logDeterminant + solutionY.logDeterminant) / 2 -
    system.degreesOfFreedom * Math.log(solutionX.sumOfSquares + solutionY.sumOfSquares)
  );
}

/** Derives every leave-one-out error from the full solution: weight divided by precision. */
function crossValidate(system, [solutionX, solutionY]) {
  const [precisionsX, precisionsY] = [solutionX, solutionY].map(({ getPrecisions }) =>
    getPrecisions().map((precision) => Math.max(precision, MIN_PRECISION)),
  );
  const errors = precisionsX.map((_, index) => {
    const x = solutionX.weights[index] / precisionsX[index];
    const y = solutionY.weights[index] / precisionsY[index];
    return { x, y, score: x ** 2 * precisionsX[index] + y ** 2 * precisionsY[index] };
  });
  const sumOfSquares = solutionX.sumOfSquares + solutionY.sumOfSquares;
  return { errors, variance: sumOfSquares / (AXES.length * system.degreesOfFreedom) };
}

function getPosteriorMeanModel(candidates) {
  const maxLogEvidence = Math.max(...candidates.map(({ logEvidence }) => logEvidence));
  const weights = candidates.map(({ logEvidence }) => Math.exp(logEvidence - maxLogEvidence));
  const getWeightedMean = (getValue) =>
    getSum(candidates.map((model, index) => weights[index] * getValue(model))) / getSum(weights);

  const exponent = getWeightedMean((model) => model.exponent);
  const isSingular = Math.abs(exponent - SINGULAR_EXPONENT) < SINGULARITY_MARGIN;
  const noiseFraction = getWeightedMean(({ noiseRatio }) => noiseRatio / (1 + noiseRatio));
  return {
    exponent: isSingular ? SINGULAR_EXPONENT - SINGULARITY_MARGIN : exponent,
    crossAxisWeight: Math.exp(getWeightedMean((model) => Math.log(model.crossAxisWeight))),
    noiseRatio: noiseFraction / (1 - noiseFraction),
  };
}

/**
 * Averages the parameters of the candidate models, each weighted by its evidence.
 *
 * @param {Point[]} sites
 * @param {Point[]} residuals
 * @returns {DistortionModel}
 */
export function estimateModel(sites, residuals) {
  const stride = Math.ceil(sites.length / MAX_ESTIMATION_SITE_COUNT);
  const [sampledSites, sampledResiduals] = [sites, residuals].map((items) =>
    items.filter((_, index) => index % stride === 0),
  );
  const system = createKrigingSystem(sampledSites);
  const noiseCovariances = NOISE_RATIOS.map((noiseRatio) =>
    system.createNoiseCovariance(sampledSites.map(() => noiseRatio)),
  );
  const candidates = KERNEL_SHAPES.flatMap((shape) => {
    const kernels = AXES.map((axis) => system.createKernel(axis, shape));
    return NOISE_RATIOS.map((noiseRatio, index) => {
      const solutions = solveAxes(system, kernels, noiseCovariances[index], sampledResiduals);
      return { ...shape, noiseRatio, logEvidence: getLogEvidence(system, solutions) };
    });
  });
  return getPosteriorMeanModel(candidates);
}

/**
 * Fits the distortion under `model`. A site that its neighbours contradict is given more noise
 * (Student-t reweighting), so that it displaces less of the map around it.
 *
 * @param {Point[]} sites
 * @param {Point[]} residuals
 * @param {DistortionModel} model
 * @returns {Array<{ weight: Point, noise: Point, trend: Point }>} For each site, its kernel weight,
 *   and the parts of its residual that are noise and linear trend.
 */
export function fitDistortion(sites, residuals, model) {
  const system = createKrigingSystem(sites);
  const kernels = AXES.map((axis) => system.createKernel(axis, model));
  const solveWithNoise = (variances) =>
    solveAxes(system, kernels, system.createNoiseCovariance(variances), residuals);

  let noiseVariances = sites.map(() => model.noiseRatio);
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration += 1) {
    const { errors, variance } = crossValidate(system, solveWithNoise(noiseVariances));
    noiseVariances = noiseVariances.map(
      (noiseVariance, index) =>
        (noiseVariance * (STUDENT_T_DEGREES_OF_FREEDOM + errors[index].score / variance)) /
        (STUDENT_T_DEGREES_OF_FREEDOM + AXES.length),
    );
  }

  const [fitX, fitY] = solveWithNoise(noiseVariances).map(({ weights }, axisIndex) => {
    const { matrix, scale } = kernels[axisIndex];
    const kernelSums = matrix.mmul(Matrix.columnVector(weights)).div(scale).to1DArray();
    return weights.map((weight, index) => {
      const noise = weight * noiseVariances[index];
      const trend = residuals[index][AXES[axisIndex]] - kernelSums[index] - noise;
      return { weight: weight / scale, noise, trend };
    });
  });
  return sites.map((_, index) => {
    const joinAxes = (key) => ({ x: fitX[index][key], y: fitY[index][key] });
    return { weight: joinAxes('weight'), noise: joinAxes('noise'), trend: joinAxes('trend') };
  });
}

/**
 * Predicts each of the `pixels` from the others, under `model`.
 *
 * @param {Point[]} sites
 * @param {Point[]} pixels
 * @param {DistortionModel} model
 * @returns {CrossValidation}
 */
export function crossValidateModel(sites, pixels, model) {
  const system = createKrigingSystem(sites);
  const kernels = AXES.map((axis) => system.createKernel(axis, model));
  const noiseCovariance = system.createNoiseCovariance(sites.map(() => model.noiseRatio));
  return crossValidate(system, solveAxes(system, kernels, noiseCovariance, pixels));
}
