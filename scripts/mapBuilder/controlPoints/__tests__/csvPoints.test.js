import { parseCsvPoints } from '../csvPoints.js';

function parsePoints(text) {
  return parseCsvPoints(text, 'points.csv').points;
}

test.each([
  ['commas', 'x,y,lat,lon\n1200,80.5,51.5,-0.125'],
  ['another column order', 'lon,y,lat,x\n-0.125,80.5,51.5,1200'],
  ['other column names', 'Pixel_X,PIXEL Y,Latitude,lng\n1200,80.5,51.5,-0.125'],
  ['spelled-out column names', 'X coordinate,Y coordinate,GPS coordinates\n1200,80.5,51.5 -0.125'],
  ['a datum in the header', 'X pos,Y pos,Latitude WGS84,Long_DD\n1200,80.5,51.5,-0.125'],
  ['an invisible direction mark', 'x,y,lat,lon\n1200,80.5,\u200e51.5 N\u200e,-0.125'],
  ['a position in parentheses', 'x,y,Lat/Long\n1200,80.5,"(51.5, -0.125)"'],
  ['units in the header', 'x (px),y [px],Lat (°),Long. (°)\n1200,80.5,51.5,-0.125'],
  ['extra columns', 'id,x,y,note,lat,lon\n7,1200,80.5,"a, b",51.5,-0.125'],
  ['X and Y beside pixel columns', 'X,Y,pixel_x,pixel_y,lat,lon\n1,2,1200,80.5,51.5,-0.125'],
  ['semicolons and decimal commas', 'x;y;lat;lon\n1200;80,5;51,5;-0,125'],
  ['quoted decimal commas', 'x,y,lat,lon\n1200,"80,5","51,500","-0,125"'],
  ['tabs', 'x\ty\tlat\tlon\n1200\t80.5\t51.5\t-0.125'],
  ['tabs and an empty cell', 'note\tx\ty\tz\tlat\tlon\n\t1200\t80.5\t\t51.5\t-0.125'],
  ['spaces around values', 'x, y, lat, lon\n 1200 , 80.5, "51.5", -0.125 '],
  ['mixed line endings', 'x,y,lat,lon\r\n1200,80.5,51.5,-0.125\n\r'],
  ['empty rows', '\nx,y,lat,lon\n,,,\n\n1200,80.5,51.5,-0.125\n \n'],
  ['a title above the header', 'Points; "Fair", 2026\n\nx;y;lat;lon\n1200;80.5;51.5;-0.125'],
  ["Excel's separator line", 'sep=;\nx;y;lat;lon\n1200;80.5;51.5;-0.125'],
  ['a comment row', 'x,y,lat,lon\n# 1,2,3,4\n1200,80.5,51.5,-0.125'],
  ['a comment below a label', 'name,x,y,lat,lon\n# North, east\nGate,1200,80.5,51.5,-0.125'],
  ['a repeated header', 'x,y,lat,lon\n1200,80.5,51.5,-0.125\nx,y,lat,lon'],
  ['thousands commas', 'x,y,lat,lon\n"1,200",80.5,51.5,-0.125'],
  ['thousands points', 'x;y;lat;lon\n1.200;80,5;51,5;-0,125'],
  ['a typographic minus sign', 'x,y,lat,lon\n1200,80.5,51.5,−0.125'],
  ['fullwidth digits', 'x,y,lat,lon\n１２００,80.5,51.5,-0.125'],
  ['units and hemispheres', 'x,y,lat,lon\n1200 px,80.5px,51.5° N,W 0.125'],
  ['minutes and seconds', `x,y,lat,lon\n1200,80.5,51°30'N,0°07'30.0"W`],
  ['both coordinates in one cell', 'x,y,position\n1200,80.5,"51.5, -0.125"'],
])('reads the same point from a file with %s', (_description, text) => {
  expect(parsePoints(text)).toMatchObject([{ x: 1200, y: 80.5, coordinates: [-0.125, 51.5] }]);
});

test('reads eastings and northings', () => {
  const [point] = parsePoints('x;y;easting;northing\n1;2;530.000;180.000,5');

  expect(point.coordinates).toEqual([530_000, 180_000.5]);
});

test('keeps a label that starts with a number sign', () => {
  expect(parsePoints('name,x,y,lat,lon\n#1,1,2,3,4')).toMatchObject([{ label: '#1' }]);
});

test('counts skipped rows in line numbers', () => {
  const [point] = parsePoints('Title\r\n\r\nx,y,lat,lon\r\n\r\n1,2,3,4');

  expect(point.location).toEqual({ fileName: 'points.csv', lines: [5] });
});

test.each([
  ['1,2,3,4', 'points.csv: no header row was found; expected one such as "x,y,lat,lon"'],
  ['x,y,lat\n1,2,3', 'line 1: the header has no column for lon'],
  ['x,y,lat,lon,X\n1,2,3,4,5', 'line 1: the header has two columns named "x"'],
  ['x,y,lat,lon\n1,2,,4', 'line 2, column lat: the value is missing'],
  ['x,y,lat,lon\n1,2,5l.5,4', 'line 2, column lat: "5l.5" is not a valid number'],
  ['x,y,lat,lon\n1,2,0.1 W,51.5 N', 'line 2, column lon: "51.5 N" is not a valid number'],
  ['x,y,lat,lon\n#N/A,2,3,4', 'line 2, column x: "#N/A" is not a valid number'],
  ['x,y,lat,lon\n1,2,51,5,-0,125', 'line 2: the row has 6 values and the header 4'],
  ['x,y,position\n1,2,"51,5"', 'line 2, column position: "51,5" is not a latitude and longitude'],
  ['x,y,lat,lon\n1,2,3,"4\n5,6,7,8', 'line 2: a double quote is not closed'],
  ['Title\n\nx,y,lat,lon\n\n1,2,3,4\n\n"5,6,7,8\n1,1,1,1', 'line 7: a double quote is not closed'],
  ['x,y,lat,lon\n1,2,51.5\uFFFD N,4', 'save the file as UTF-8'],
  ['name,x,y,lat,lon\n#A gate,1,2,3,4', 'line 2: "#A gate" can be a label or start a comment'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parsePoints(text)).toThrow(expectedMessage);
});
