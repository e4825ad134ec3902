import { colors } from '../../../styles/colors.js';

const GRID_COLOR = '#1463D6';
const LAYERS = ['points', 'arrows', 'areas', 'grid', 'folds'];

const hiddenLayerSelector = LAYERS.map(
  (layer) => `figure:has(.toggle-${layer} :not(:checked)) .${layer}`,
).join(',\n');

const pageStyles = `
:root { color-scheme: dark; }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1200px; margin: auto; padding: 40px 20px;
  background: ${colors.background}; color: ${colors.text};
  font: 16px/1.4 system-ui, sans-serif; overflow-wrap: break-word;
}
h1, h2, caption, dd strong { font-family: Montserrat, system-ui, sans-serif; font-weight: 700; }
h1 { font-size: 32px; line-height: 1.25; overflow-wrap: anywhere; }
h2 { font-size: 22px; }
a { color: ${colors.primaryText}; text-underline-offset: 3px; }
:focus-visible { outline: 2px solid ${colors.borderFocus}; outline-offset: 2px; }
section { display: flex; flex-direction: column; gap: 16px; margin-top: 40px; }
footer { margin-top: 32px; font-size: 14px; }
.muted, dt, dd, thead { color: ${colors.textMuted}; }
.page-header { display: flex; align-items: center; gap: 20px; }
.page-header img { flex: none; width: 88px; height: 88px; border-radius: 20px; object-fit: cover; }
.page-header a { white-space: nowrap; }
.overline { color: ${colors.primaryText}; font-size: 14px; font-weight: 600; }
.floor-header { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 16px; }
.statistics div, figure, .table-container { border-radius: 20px; background: ${colors.surface}; }
.statistics { display: grid; grid-template-columns: repeat(4, 1fr); gap: 12px; font-size: 14px; }
.statistics div { padding: 16px 20px; }
.statistics .primary { background: ${colors.surfaceSelected}; }
dt { font-weight: 600; }
dd strong { display: block; color: ${colors.text}; font-size: 28px; }
.notice { padding: 14px 20px; border-radius: 16px; }
.tag { padding: 3px 10px; border-radius: 12px; font-size: 12px; font-weight: 600; }
.notice, .tag { background: ${colors.surfaceRaised}; }
.warning { background: ${colors.warningSurface}; }
.warning strong, .tag.warning { color: ${colors.warning}; }
@media (max-width: 720px) { .statistics { grid-template-columns: 1fr 1fr; } }
`;

const figureStyles = `
figure { --zoom: 1; }
figure:has([value="2"]:checked) { --zoom: 2; }
figure:has([value="4"]:checked) { --zoom: 4; }
figcaption { padding: 16px 20px; font-size: 14px; }
.toolbar, .toolbar div { display: flex; flex-wrap: wrap; column-gap: 20px; }
.toolbar { justify-content: space-between; padding: 6px 20px; font-size: 14px; font-weight: 600; }
.toolbar label { display: flex; align-items: center; gap: 8px; min-height: 44px; cursor: pointer; }
.toolbar input { width: 18px; height: 18px; accent-color: var(--color, ${colors.primaryText}); }
.points, .toggle-points { --color: ${colors.text}; }
.arrows, .toggle-arrows, marker { --color: ${colors.danger}; }
.areas, .toggle-areas { --color: ${colors.primary}; }
.grid, .toggle-grid { --color: ${GRID_COLOR}; }
.folds, .toggle-folds, .outlier { --color: ${colors.warning}; }
${hiddenLayerSelector} { display: none; }
.viewport { max-height: 90vh; overflow: auto; background: ${colors.dialogScrim}; }
.canvas {
  position: relative; margin: auto; aspect-ratio: var(--aspect-ratio);
  width: calc(min(100%, 89vh * var(--aspect-ratio)) * var(--zoom));
}
.canvas > * { position: absolute; width: 100%; height: 100%; }
polyline, polygon { stroke: var(--color); vector-effect: non-scaling-stroke; }
polyline { fill: none; stroke-opacity: 0.6; }
polygon { fill: var(--color); fill-opacity: 0.2; stroke-width: 2; stroke-linejoin: round; }
marker { fill: var(--color); }
.arrows { stroke: var(--color); stroke-width: 2.5; }
.grid, .arrows { filter: drop-shadow(0 0 1px ${colors.text}); }
.folds { fill: var(--color); stroke: ${colors.background}; opacity: 0.7; }
.markers text {
  fill: ${colors.text}; stroke: ${colors.background}; stroke-width: 3.5; stroke-linejoin: round;
  paint-order: stroke; font-size: 12px; font-weight: 700;
}
.areas text { stroke: var(--color); text-anchor: middle; dominant-baseline: central; }
.points svg { overflow: visible; }
.points circle { fill: var(--color); stroke: ${colors.background}; stroke-width: 2.5; }
.points .halo { display: none; fill: ${colors.accent}; fill-opacity: 0.5; stroke: ${colors.text}; }
.points :is(:hover, :target) .halo { display: block; }
.points a, tr { scroll-margin: 40vh; }
`;

const tableStyles = `
.table-container { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-size: 14px; }
caption { padding: 20px 20px 8px; font-size: 17px; text-align: left; }
th, td { padding: 8px 12px; text-align: left; white-space: nowrap; }
thead th { font-size: 12px; font-weight: 600; }
tbody th { max-width: 320px; overflow: hidden; font-weight: 400; text-overflow: ellipsis; }
tbody tr { border-top: 1px solid ${colors.border}; }
tr > :first-child { padding-left: 20px; }
tr > :last-child { padding-right: 20px; }
tr:target { background: ${colors.surfaceSelected}; }
.numeric { text-align: right; font-variant-numeric: tabular-nums; }
.narrow { width: 0; }
.bar { width: 16%; min-width: 100px; }
.bar span {
  display: block; min-width: 6px; height: 6px; border-radius: 3px;
  background: ${colors.borderFocus};
}
.point-number {
  display: inline-block; min-width: 36px; margin-right: 6px; padding: 4px 8px; border-radius: 14px;
  background: ${colors.surfaceRaised}; font-weight: 700; text-align: center; text-decoration: none;
}
`;

export const REPORT_STYLES = pageStyles + figureStyles + tableStyles;
