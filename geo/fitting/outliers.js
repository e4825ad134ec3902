import { getExtentPx } from '../points.js';
import { findMinimum } from '../statistics.js';
import { applyAffine, fitAffine } from './affine.js';
import { findDegeneracyError } from './controlPoints.js';
import { createFrame } from './correction.js';
import { crossValidateModel } from './distortion.js';

/**
 * @typedef {import('./controlPoints.js').Sample} Sample
 * @typedef {'error' | 'warning'} Severity
 */

// The model is fixed, because an estimated one would adapt to the outliers.
const DETECTION_MODEL = { exponent: 1.5, crossAxisWeight: 1 / 4, noiseRatio: 0.1 };
const MAX_OUTLIER_COUNT = 4;
const MIN_INLIER_COUNT = 4;
// A miss has a severity if it exceeds every value of one of that severity's thresholds.
const THRESHOLDS = {
  error: [
    { extentRatio: 0.12, standardDeviations: 8, inlierCount: 6 },
    // Few inliers often agree by chance, which understates the standard deviation.
    { extentRatio: 0.12, standardDeviations: 16, inlierCount: 5 },
    { extentRatio: 0.12, standardDeviations: 40, inlierCount: MIN_INLIER_COUNT },
    // A mistyped position lies far from the others, where the standard deviation is large.
    { extentRatio: 0.7, standardDeviations: 2, inlierCount: 10 },
    { extentRatio: 1, standardDeviations: 2, inlierCount: MIN_INLIER_COUNT },
  ],
  warning: [
    { extentRatio: 0.03, standardDeviations: 7, inlierCount: MIN_INLIER_COUNT },
    { extentRatio: 0.7, standardDeviations: 2, inlierCount: MIN_INLIER_COUNT },
  ],
};

function crossValidateSamples(samples, frame) {
  const sites = samples.map((sample) => applyAffine(frame, sample));
  return crossValidateModel(sites, samples, DETECTION_MODEL);
}

/** Measures each of the `suspects` against the `inliers`, and finds the least plausible inlier. */
function testPartition(inliers, suspects) {
  const frame = createFrame(inliers, fitAffine(inliers));
  const { errors, variance } = crossValidateSamples(inliers, frame);
  const measurements = suspects.map((sample) => {
    const { x, y, score } = crossValidateSamples([...inliers, sample], frame).errors.at(-1);
    return {
      sample,
      errorPx: Math.hypot(x, y),
      standardDeviations: Math.sqrt(score / variance),
      inlierCount: inliers.length,
    };
  });
  const worstError = findMinimum(errors, ({ score }) => -score);
  return { measurements, worstInlier: inliers[errors.indexOf(worstError)] };
}

/**
 * Removes the least plausible sample, one at a time, and returns the measurements of all removed
 * samples after each step. Outliers mask each other until the last of them is removed.
 */
function listRemovalSteps(samples) {
  const steps = [];
  let inliers = samples;
  let suspects = [];
  while (
    suspects.length <= MAX_OUTLIER_COUNT &&
    inliers.length >= MIN_INLIER_COUNT &&
    !findDegeneracyError(inliers)
  ) {
    const { measurements, worstInlier } = testPartition(inliers, suspects);
    steps.push(measurements);
    inliers = inliers.filter((sample) => sample !== worstInlier);
    suspects = [...suspects, worstInlier];
  }
  return steps;
}

/**
 * Finds the largest group of samples that each miss their prediction from the remaining samples,
 * both by a part of the map's extent and by many standard deviations.
 *
 * @param {Sample[]} samples
 * @returns {Array<{ sample: Sample, severity: Severity }>}
 */
export function findOutlierSamples(samples) {
  const extentPx = getExtentPx(samples);
  const steps = listRemovalSteps(samples);

  function findGroup(severity) {
    const exceedsThreshold = ({ errorPx, standardDeviations, inlierCount }) =>
      THRESHOLDS[severity].some(
        (threshold) =>
          errorPx > threshold.extentRatio * extentPx &&
          standardDeviations > threshold.standardDeviations &&
          inlierCount >= threshold.inlierCount,
      );
    const group = steps.findLast((measurements) => measurements.every(exceedsThreshold)) ?? [];
    return group.map(({ sample }) => ({ sample, severity }));
  }

  const errors = findGroup('error');
  const warnings = findGroup('warning').filter(
    ({ sample }) => !errors.some((error) => error.sample === sample),
  );
  return [...errors, ...warnings];
}
