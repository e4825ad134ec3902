import { createProgressPrinter, formatBuildSummary } from '../consoleOutput.js';

function formatSummary(floorOverrides) {
  const manifest = { name: 'Fair', centerLat: 51.5, centerLon: -0.12, fileBytes: 2e6 };
  const floor = {
    id: 'ground',
    widthPx: 400,
    heightPx: 300,
    controlPoints: [{}, {}, {}],
    areas: [],
    warnings: [],
    expectedError: null,
    ...floorOverrides,
  };
  return formatBuildSummary({ manifest, floors: [floor] }, 'package');
}

function printProgress(isTTY, ratios) {
  const chunks = [];
  const onProgress = createProgressPrinter({ isTTY, write: (chunk) => chunks.push(chunk) });
  ratios.forEach((ratio) => onProgress('ground', ratio));
  return chunks.map((chunk) => chunk.split(': ')[1]);
}

describe('formatBuildSummary', () => {
  test("gives the expected error in metres and pixels, beside the affine fit's", () => {
    const expectedError = { errorM: 4.21, errorPx: 12, affineErrorM: 50, affineErrorPx: 140.4 };

    expect(formatSummary({ expectedError })).toContain(
      'Expected error: 4.2 m (12.0 px); affine fit alone: 50.0 m (140 px)',
    );
  });

  test('says that the error cannot be estimated from 3 points', () => {
    expect(formatSummary()).toContain('The error cannot be estimated from 3 control points');
  });

  test('lists each warning with its location', () => {
    const warnings = [{ location: { fileName: 'points.csv', lines: [4] }, message: 'outlier' }];

    expect(formatSummary({ warnings })).toContain('Warning: points.csv, line 4: outlier');
  });
});

describe('createProgressPrinter', () => {
  test('rewrites one line on a terminal', () => {
    expect(printProgress(true, [0, 0.1, 0.1, 1])).toEqual(['0%\r', '10%\r', '100%\n']);
  });

  test('appends a line per quarter to a log', () => {
    expect(printProgress(false, [0, 0.1, 0.3, 0.4, 1])).toEqual(['0%\n', '25%\n', '100%\n']);
  });
});
