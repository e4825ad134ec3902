import { parseQgisPoints } from '../qgisPoints.js';

const NEW_HEADER = 'mapX,mapY,sourceX,sourceY,enable,dX,dY,residual';

function parseLines(...lines) {
  return parseQgisPoints(lines.join('\r\n'), 'site.points');
}

test.each([NEW_HEADER, 'mapX,mapY,pixelX,pixelY,enable'])(
  'reads a point, with y downward, below the header %s',
  (header) => {
    expect(parseLines(header, '8.5,47.25,100.5,-200,1').points).toMatchObject([
      { x: 100.5, y: 200, coordinates: [8.5, 47.25] },
    ]);
  },
);

test('skips disabled rows', () => {
  const { points } = parseLines(NEW_HEADER, '8,47,1,-2,0,0,0,0', '9,48,3,-4,1,0,0,0');

  expect(points).toMatchObject([{ x: 3, location: { lines: [3] } }]);
});

test('returns the CRS of the #CRS line', () => {
  const wkt = 'GEOGCRS["WGS 84",ID["EPSG",4326]]';

  expect(parseLines(`#CRS: ${wkt}`, NEW_HEADER).crs.text).toBe(wkt);
});

test('treats an empty #CRS line as absent', () => {
  expect(parseLines('#CRS: ', NEW_HEADER).crs).toBeUndefined();
});

test('counts the #CRS line in line numbers', () => {
  expect(() => parseLines('#CRS: EPSG:4326', NEW_HEADER, '8,nan,1,-2,1')).toThrow(
    'site.points, line 3, column mapY: "nan" is not a valid number',
  );
});
