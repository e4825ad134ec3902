import { getDistancePx } from '../geo/points.js';
import { measureTip, waitForMapRect } from './support/mapGeometry.js';
import { expect, test as baseTest } from './support/mapGroup.js';
import { createTouchscreen } from './support/touch.js';

const OPEN_POINT = { x: 110, y: 520 };

const test = baseTest.extend({
  /** The festival map, at rest on one friend. */
  async festival({ openMapGroup }, provide) {
    const { page, friends } = await openMapGroup({
      mapId: 'larkfield',
      friends: [{ name: 'Noor Sample', point: { x: 2843, y: 3035 } }],
    });
    const [{ userId }] = friends;
    await expect(page.getByTestId(`marker-${userId}`)).toBeVisible();
    const initialRect = await waitForMapRect(page);
    await provide({ page, userId, initialRect, touchscreen: await createTouchscreen(page) });
  },
});

/** Where the image point that was at `screenPoint` in `initialRect` is in `mapRect`. */
function trackPoint(screenPoint, initialRect, mapRect) {
  const factor = mapRect.width / initialRect.width;
  return {
    x: mapRect.x + (screenPoint.x - initialRect.x) * factor,
    y: mapRect.y + (screenPoint.y - initialRect.y) * factor,
  };
}

test('a pinch zooms around the fingers', async ({ festival }) => {
  const { page, touchscreen, initialRect } = festival;

  await touchscreen.pinch(OPEN_POINT, 100, 240);

  const mapRect = await waitForMapRect(page);
  expect(mapRect.width).toBeGreaterThan(initialRect.width * 1.5);
  expect(getDistancePx(trackPoint(OPEN_POINT, initialRect, mapRect), OPEN_POINT)).toBeLessThan(8);
});

test('a double tap zooms in on the tapped point', async ({ festival }) => {
  const { page, touchscreen, initialRect } = festival;

  await touchscreen.doubleTap(OPEN_POINT);

  const mapRect = await waitForMapRect(page);
  expect(mapRect.width).toBeCloseTo(initialRect.width * 2, 0);
  expect(getDistancePx(trackPoint(OPEN_POINT, initialRect, mapRect), OPEN_POINT)).toBeLessThan(1);
});

test('a flick keeps the map moving after the finger lifts', async ({ festival }) => {
  const { page, touchscreen, initialRect } = festival;

  await touchscreen.drag(OPEN_POINT, { x: 110, y: 320 }, { hasInertia: true, stepCount: 8 });

  expect(initialRect.y - (await waitForMapRect(page)).y).toBeGreaterThan(200);
});

test("a pan stops at the image's edge", async ({ festival }) => {
  const { page, touchscreen } = festival;

  for (let dragCount = 0; dragCount < 3; dragCount += 1) {
    await touchscreen.drag({ x: 20, y: 250 }, { x: 320, y: 250 });
  }

  expect((await waitForMapRect(page)).x).toBeCloseTo(0);
});

test('an edge arrow points at a friend outside the view, and a tap goes to them', async ({
  festival,
}) => {
  const { page, touchscreen, userId } = festival;
  const arrow = page.getByTestId(`edge-arrow-${userId}`);

  await touchscreen.drag({ x: 370, y: 250 }, { x: 20, y: 250 });
  await waitForMapRect(page);
  const arrowhead = await arrow.locator('svg').boundingBox();
  const initials = await arrow.getByText('NS').boundingBox();
  expect(arrowhead.x + arrowhead.width).toBeLessThan(initials.x);

  await arrow.getByText('NS').tap();
  await expect(page.getByTestId(`marker-${userId}`)).toBeInViewport();
  await expect(arrow).toBeHidden();
});

test('a long press drops the meeting pin under the finger', async ({ festival }) => {
  const { page, touchscreen } = festival;
  const pressPoint = { x: 110, y: 260 };

  await touchscreen.longPress(pressPoint);
  await page.getByRole('button', { name: 'Save' }).tap();

  expect(getDistancePx(await measureTip(page, 'meeting-point'), pressPoint)).toBeLessThan(1);
});
