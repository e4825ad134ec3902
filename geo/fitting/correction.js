import { addPoints, getDistancePx, subtractPoints } from '../points.js';
import { getMean } from '../statistics.js';
import {
  applyAffine,
  applyInverseAffine,
  fitAffine,
  getDeterminant,
  getResiduals,
} from './affine.js';
import { estimateModel, fitDistortion } from './distortion.js';
import { getShrinkageDisplacements } from './shrinkage.js';

/**
 * @typedef {import('../points.js').Point} Point
 * @typedef {import('./affine.js').Affine} Affine
 * @typedef {import('./controlPoints.js').Sample} Sample
 *
 * @typedef {object} CorrectionNode One control point.
 * @property {Point} point Its pixel.
 * @property {Point} site Its position in the frame.
 * @property {Point} weight Its kernel weight.
 * @property {Point} noise The pixels by which the smooth distortion misses it.
 * @property {number} radius The distance in the frame within which `noise` is added back.
 *
 * @typedef {object} Correction
 * @property {Affine} frame Maps the local plane to the space in which distances are measured.
 * @property {number} exponent
 * @property {number} crossAxisWeight
 * @property {Affine} trend The linear part of the distortion.
 * @property {CorrectionNode[]} nodes
 * @property {number} fadeStartM Distance from the origin at which the correction starts to fade.
 * @property {number} fadeEndM Distance from the origin beyond which the correction is zero.
 */

const FADE_START_RADII = 1.5;
const FADE_END_RADII = 4;
// Spreading a displacement over twice its length changes the local scale by at most a half.
const NOISE_RADIUS_RATIO = 2;
// A point without noise still needs a radius, in which it outweighs its neighbours' noise.
const MIN_NOISE_RADIUS_PX = 1;
const MIN_NODE_DISTANCE = 1e-15;

function getRootMeanSquare(values) {
  return Math.sqrt(getMean(values.map((value) => value ** 2)));
}

function getOriginDistanceM({ eastM, northM }) {
  return Math.hypot(eastM, northM);
}

function getNoiseRadiusPx({ x, y }) {
  return Math.max(NOISE_RADIUS_RATIO * Math.hypot(x, y), MIN_NOISE_RADIUS_PX);
}

/**
 * Returns the similarity transform that aligns the local plane with the image axes and gives
 * `samples` a root mean square radius of 1.
 *
 * @param {Sample[]} samples
 * @param {Affine} affine
 * @returns {Affine}
 */
export function createFrame(samples, affine) {
  const { east, north } = affine;
  const handedness = getDeterminant(affine) > 0 ? 1 : -1;
  const angle = Math.atan2(east.y - handedness * north.x, east.x + handedness * north.y);
  const radiusM = getRootMeanSquare(samples.map(getOriginDistanceM));
  const x = Math.cos(angle) / radiusM;
  const y = Math.sin(angle) / radiusM;
  return {
    center: { x: 0, y: 0 },
    east: { x, y },
    north: { x: -handedness * y, y: handedness * x },
  };
}

/**
 * Fits the displacement that moves each of the `samples` from its `affine` pixel to its own.
 *
 * @param {Sample[]} samples
 * @param {Affine} affine
 * @returns {Correction}
 */
export function fitCorrection(samples, affine) {
  const frame = createFrame(samples, affine);
  const sites = samples.map((sample) => applyAffine(frame, sample));
  const residuals = getResiduals(affine, samples);
  const model = estimateModel(sites, residuals);
  const distortion = fitDistortion(sites, residuals, model);
  const shrinkage = getShrinkageDisplacements({
    sites,
    affinePoints: samples.map((sample) => applyAffine(affine, sample)),
    residuals,
    noiseRatio: model.noiseRatio,
  });

  // The shrinkage moves from the noise to the trend, so their sum at each site stays the same.
  const trend = fitAffine(
    samples.map((sample, index) => ({
      ...sample,
      ...addPoints(distortion[index].trend, shrinkage[index]),
    })),
  );
  const pixelsPerFrameUnit = getRootMeanSquare(
    samples.map((sample) => getDistancePx(sample, affine.center)),
  );
  const nodes = samples.map(({ x, y }, index) => {
    const noise = subtractPoints(distortion[index].noise, shrinkage[index]);
    const radius = getNoiseRadiusPx(noise) / pixelsPerFrameUnit;
    return { point: { x, y }, site: sites[index], weight: distortion[index].weight, noise, radius };
  });

  const radiusM = Math.max(...samples.map(getOriginDistanceM));
  return {
    frame,
    exponent: model.exponent,
    crossAxisWeight: model.crossAxisWeight,
    trend,
    nodes,
    fadeStartM: FADE_START_RADII * radiusM,
    fadeEndM: FADE_END_RADII * radiusM,
  };
}

/** Returns a smoothstep from 1 at `fadeStartM` to 0 at `fadeEndM`. */
function getFadeFactor({ fadeStartM, fadeEndM }, offset) {
  const ratio = (fadeEndM - getOriginDistanceM(offset)) / (fadeEndM - fadeStartM);
  const fraction = Math.min(Math.max(ratio, 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/**
 * Returns the pixel displacement that `correction` adds to the affine transform at `offset`.
 *
 * @param {Correction} correction
 * @param {import('../localPlane.js').Offset} offset
 * @returns {Point}
 */
export function evaluateCorrection(correction, offset) {
  const fadeFactor = getFadeFactor(correction, offset);
  if (fadeFactor === 0) {
    return { x: 0, y: 0 };
  }
  const { frame, exponent, crossAxisWeight, trend, nodes } = correction;
  const halfExponent = exponent / 2;
  const { x, y } = applyAffine(frame, offset);
  let { x: distortionX, y: distortionY } = applyAffine(trend, offset);
  let noiseX = 0;
  let noiseY = 0;
  let totalNoiseWeight = 1;

  // This runs for every position, without a JIT: an iterator or a call per node is measurable.
  for (let index = 0; index < nodes.length; index += 1) {
    const { site, weight, noise, radius } = nodes[index];
    const deltaX = x - site.x;
    const deltaY = y - site.y;
    const squaredX = deltaX * deltaX;
    const squaredY = deltaY * deltaY;
    distortionX += weight.x * (squaredX + crossAxisWeight * squaredY) ** halfExponent;
    distortionY += weight.y * (squaredY + crossAxisWeight * squaredX) ** halfExponent;

    if (squaredX + squaredY < radius * radius) {
      // Inverse distance weighting: unbounded at the node, so that the node is matched exactly.
      const noiseWeight = radius / (Math.sqrt(squaredX + squaredY) + MIN_NODE_DISTANCE) - 1;
      noiseX += noiseWeight * noise.x;
      noiseY += noiseWeight * noise.y;
      totalNoiseWeight += noiseWeight;
    }
  }
  return {
    x: fadeFactor * (distortionX + noiseX / totalNoiseWeight),
    y: fadeFactor * (distortionY + noiseY / totalNoiseWeight),
  };
}

/**
 * Returns the offsets of the control points, ordered by the distance of their pixels from `point`.
 *
 * @param {Correction} correction
 * @param {Point} point
 */
export function listNodeOffsets({ frame, nodes }, point) {
  return nodes
    .map((node) => ({ site: node.site, distancePx: getDistancePx(node.point, point) }))
    .sort((nodeA, nodeB) => nodeA.distancePx - nodeB.distancePx)
    .map(({ site }) => applyInverseAffine(frame, site));
}

/**
 * Returns the smooth distortion of `correction` alone.
 *
 * @param {Correction} correction
 * @returns {Correction}
 */
export function removeNoise(correction) {
  return { ...correction, nodes: correction.nodes.map((node) => ({ ...node, radius: 0 })) };
}
