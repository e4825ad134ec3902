/** Mustache templates of report.html. `{{name}}` escapes its value. */

export const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{mapName}}: calibration report</title>
  <style>{{{styles}}}</style>
</head>
<body>
  <header class="page-header">
    <img src="{{thumbnailUrl}}" alt="">
    <div>
      <p class="overline">Hereabouts calibration report</p>
      <h1>{{mapName}}</h1>
      <p class="muted">
        {{placeName}} · {{floorCount}} · {{fileSize}} · <a href="{{centerUrl}}">{{center}}</a>
      </p>
    </div>
  </header>
  <main>
    {{#floors}}
    <section>
      <header class="floor-header">
        <h2>{{floorLabel}}</h2>
        <p class="muted">Level {{level}} · {{size}} · {{areaCount}} · {{pointsFileName}}</p>
      </header>
      {{#expectedError}}{{> statistics}}{{/expectedError}}
      {{#missingEstimate}}<p class="notice">{{.}}</p>{{/missingEstimate}}
      {{#warnings}}<p class="notice warning"><strong>Warning</strong> {{.}}</p>{{/warnings}}
      {{> figure}}
      {{#points.length}}{{> table}}{{/points.length}}
    </section>
    {{/floors}}
  </main>
  {{#attribution}}<footer class="muted">{{.}}</footer>{{/attribution}}
</body>
</html>
`;

const statistics = `
<dl class="statistics">
  <div class="primary">
    <dt>Expected error</dt>
    <dd><strong>{{meters}}</strong> {{pixels}}, mean of all points</dd>
  </div>
  <div>
    <dt>Affine fit alone</dt>
    <dd><strong>{{affineMeters}}</strong> {{affinePixels}}, without correction</dd>
  </div>
  <div>
    <dt>Worst point</dt>
    {{#worstPoint}}
    <dd>
      <strong>{{error.meters}}</strong>
      {{error.pixels}}, at <a href="#{{floorId}}.point.{{number}}">point {{number}}</a>
    </dd>
    {{/worstPoint}}
  </div>
  <div>
    <dt>Control points</dt>
    <dd><strong>{{points.length}}</strong> covering {{coverage}} of the image</dd>
  </div>
</dl>
`;

const toolbar = `
<div class="toolbar">
  <div role="group" aria-label="Layers">
    {{#points.length}}
    <label class="toggle-points"><input type="checkbox" checked> Control points</label>
    {{/points.length}}
    {{#expectedError}}
    <label class="toggle-arrows"><input type="checkbox" checked> Error arrows</label>
    {{/expectedError}}
    {{#areas.length}}
    <label class="toggle-areas"><input type="checkbox" checked> Areas</label>
    {{/areas.length}}
    <label class="toggle-grid"><input type="checkbox" checked> {{gridSpacingM}} m grid</label>
    {{#folds.length}}
    <label class="toggle-folds"><input type="checkbox" checked> Folds</label>
    {{/folds.length}}
  </div>
  <div role="radiogroup" aria-label="Zoom">
    <label><input type="radio" name="{{floorId}}.zoom" value="1" checked> Fit</label>
    <label><input type="radio" name="{{floorId}}.zoom" value="2"> 2×</label>
    <label><input type="radio" name="{{floorId}}.zoom" value="4"> 4×</label>
  </div>
</div>
`;

const figure = `
<figure>
  {{> toolbar}}
  <div class="viewport" tabindex="0">
    <div class="canvas" style="--aspect-ratio: {{widthPx}} / {{heightPx}}">
      <img src="{{imageUrl}}" alt="{{mapName}}, {{floorLabel}}">
      <svg viewBox="0 0 {{widthPx}} {{heightPx}}" preserveAspectRatio="none" aria-hidden="true">
        <g class="grid">{{#gridLines}}<polyline points="{{.}}"/>{{/gridLines}}</g>
        <g class="areas">{{#areas}}<polygon points="{{vertices}}"/>{{/areas}}</g>
      </svg>
      <svg class="markers">
        <marker id="{{floorId}}.arrowhead" viewBox="0 0 10 10" refX="7" refY="5"
          markerWidth="3.5" markerHeight="3.5" orient="auto"><path d="M0 0L10 5L0 10z"/></marker>
        <g class="folds">{{#folds}}<circle cx="{{left}}" cy="{{top}}" r="7"/>{{/folds}}</g>
        <g class="areas">
          {{#areas}}<text x="{{anchor.left}}" y="{{anchor.top}}" dy="15">{{name}}</text>{{/areas}}
        </g>
        <g class="arrows" marker-end="url(#{{floorId}}.arrowhead)">
          {{#points}}
          {{#predictedAnchor}}
          <line x1="{{anchor.left}}" y1="{{anchor.top}}" x2="{{left}}" y2="{{top}}"/>
          {{/predictedAnchor}}
          {{/points}}
        </g>
        <g class="points">
          {{#points}}
          <svg x="{{anchor.left}}" y="{{anchor.top}}">
            <a id="{{floorId}}.point.{{number}}" href="#{{floorId}}.row.{{number}}"
              {{#isOutlier}}class="outlier"{{/isOutlier}}>
              <title>Point {{number}} {{pointLabel}} {{#error}}({{meters}}){{/error}}</title>
              <circle class="halo" r="18"/><circle r="4.5"/><text x="7" y="-7">{{number}}</text>
            </a>
          </svg>
          {{/points}}
        </g>
      </svg>
    </div>
  </div>
  <figcaption class="muted">
    {{#expectedError}}
    Each arrow ends where its point would be drawn if it were left out of the fit. That
    leave-one-out error estimates the error between the points, without that of the phone's GPS.
    {{/expectedError}}
    Each grid cell is a square of {{gridSpacingM}} m on the ground, aligned with north.
  </figcaption>
</figure>
`;

const table = `
<div class="table-container" tabindex="0">
  <table>
    <caption>Control points{{#expectedError}}, worst first{{/expectedError}}</caption>
    <thead>
      <tr>
        <th>Point</th>
        {{#expectedError}}
        <th colspan="2">Error on the ground</th>
        <th class="numeric">On the image</th>
        <th class="numeric">Affine fit</th>
        {{/expectedError}}
        <th class="numeric">Pixel x, y</th>
        <th class="numeric">Latitude, longitude</th>
        <th class="numeric">Line</th>
      </tr>
    </thead>
    <tbody>
      {{#points}}
      <tr id="{{floorId}}.row.{{number}}">
        <th scope="row">
          <a class="point-number" href="#{{floorId}}.point.{{number}}">{{number}}</a> {{pointLabel}}
          {{#isOutlier}}<span class="tag warning">Outlier</span>{{/isOutlier}}
          {{#isChecked}}<span class="tag">Checked</span>{{/isChecked}}
        </th>
        {{#error}}
        <td class="numeric narrow">{{meters}}</td>
        <td class="bar"><span style="width: {{barWidth}}"></span></td>
        <td class="numeric">{{pixels}}</td>
        <td class="numeric muted">{{affineMeters}}</td>
        {{/error}}
        {{#expectedError}}
        {{^error}}<td colspan="4" class="muted">No estimate: the other points are collinear</td>{{/error}}
        {{/expectedError}}
        <td class="numeric">{{pixel}}</td>
        <td class="numeric"><a href="{{worldMapUrl}}">{{position}}</a></td>
        <td class="numeric muted">{{line}}</td>
      </tr>
      {{/points}}
    </tbody>
  </table>
</div>
`;

export const PARTIAL_TEMPLATES = { statistics, toolbar, figure, table };
