import { Matrix, solve } from 'ml-matrix';
import { applyAffine } from './affine.js';

const FADE_START_RADII = 1.5;
const FADE_END_RADII = 4;

/** Interpolates the residuals of `affine` at `samples` with the radial basis function r. */
export function fitCorrection(samples, affine) {
  const radiusM = Math.max(...samples.map(({ eastM, northM }) => Math.hypot(eastM, northM)));
  const nodes = samples.map(({ eastM, northM }) => [eastM / radiusM, northM / radiusM]);
  const trendRows = nodes.map((node) => [1, ...node]);
  const system = new Matrix([
    ...nodes.map(([u, v], index) => [
      ...nodes.map((node) => Math.hypot(u - node[0], v - node[1])),
      ...trendRows[index],
    ]),
    ...[0, 1, 2].map((column) => [...trendRows.map((row) => row[column]), 0, 0, 0]),
  ]);
  const residuals = samples.map((sample) => {
    const { x, y } = applyAffine(affine, sample);
    return [sample.x - x, sample.y - y];
  });
  const rows = solve(system, new Matrix([...residuals, [0, 0], [0, 0], [0, 0]])).to2DArray();
  return { radiusM, nodes, weights: rows.slice(0, -3), trend: rows.slice(-3) };
}

/** Returns the pixel displacement that `correction` adds to the affine transform at an offset. */
export function evaluateCorrection({ radiusM, nodes, weights, trend }, { eastM, northM }) {
  const u = eastM / radiusM;
  const v = northM / radiusM;
  const ratio = (FADE_END_RADII - Math.hypot(u, v)) / (FADE_END_RADII - FADE_START_RADII);
  const fraction = Math.min(Math.max(ratio, 0), 1);
  const fade = fraction * fraction * (3 - 2 * fraction);
  let x = trend[0][0] + trend[1][0] * u + trend[2][0] * v;
  let y = trend[0][1] + trend[1][1] * u + trend[2][1] * v;
  nodes.forEach((node, index) => {
    const distance = Math.hypot(u - node[0], v - node[1]);
    x += weights[index][0] * distance;
    y += weights[index][1] * distance;
  });
  return { x: x * fade, y: y * fade };
}
