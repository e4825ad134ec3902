import { getScaleBar } from '../scaleBar.js';

test.each([
  [1, { distanceM: 50, width: 50 }],
  [4, { distanceM: 20, width: 80 }],
  [0.0625, { distanceM: 1000, width: 62.5 }],
])(
  'at %d points per metre the bar is the longest round distance that fits',
  (scale, expectedBar) => {
    expect(getScaleBar(scale, 88)).toEqual(expectedBar);
  },
);

test('the bar is never shorter than one metre', () => {
  expect(getScaleBar(100, 88)).toEqual({ distanceM: 1, width: 100 });
});
