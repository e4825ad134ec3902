import { getFloorCalibration } from '../geo/mapPlacement.js';
import { getDistancePx } from '../geo/points.js';
import { getPointer, measureTip, waitForMapImages, waitForMapRect } from './support/mapGeometry.js';
import { expect, test as baseTest } from './support/mapGroup.js';
import { measureTargetCenter, writeTargetMap } from './support/targetMaps.js';
import { createTouchscreen } from './support/touch.js';

const TARGET_INDEX = 6;
const ROTATION = (37 * Math.PI) / 180;

const MAP_DEFINITIONS = [
  {
    id: 'plain',
    widthPx: 2000,
    heightPx: 1500,
    getOffset: (x, y) => ({ eastM: 800 * x, northM: -600 * y }),
  },
  {
    id: 'rotated',
    widthPx: 1801,
    heightPx: 1801,
    getOffset: (x, y) => ({
      eastM: 500 * (x * Math.cos(ROTATION) + y * Math.sin(ROTATION)),
      northM: 500 * (x * Math.sin(ROTATION) - y * Math.cos(ROTATION)),
    }),
  },
  {
    id: 'distorted',
    widthPx: 2400,
    heightPx: 1800,
    getOffset: (x, y) => ({
      eastM: 800 * x + 60 * Math.sin(3 * y),
      northM: -450 * y - 200 * y * y + 50 * Math.sin(3 * x),
    }),
  },
  {
    id: 'tiled',
    widthPx: 6001,
    heightPx: 4999,
    getOffset: (x, y) => ({ eastM: 1200 * x, northM: -1000 * y }),
  },
];

const test = baseTest.extend({
  /** Opens the map of `definition` with a friend who stands on one of its printed targets. */
  async openTargetMap({ openMapGroup, publishMap, temporaryDirectory }, provide) {
    await provide(async (definition) => {
      const { directory, controlPoints, radiusPx } = await writeTargetMap(
        temporaryDirectory,
        definition,
      );
      await publishMap(directory);
      const { lat, lon, ...targetPoint } = controlPoints[TARGET_INDEX];
      const { page, venueMap, friends } = await openMapGroup({
        mapId: definition.id,
        friends: [{ name: 'Noor Sample', point: targetPoint, fields: { lat, lon } }],
      });
      const [{ userId }] = friends;
      await expect(getPointer(page, userId)).toBeVisible();
      await waitForMapRect(page);
      return {
        page,
        userId,
        radiusPx,
        targetPoint,
        projectedPoint: getFloorCalibration(venueMap.floors[0]).projectPosition({ lat, lon }),
        touchscreen: await createTouchscreen(page),
        ...definition,
      };
    });
  },
});

test.use({ deviceScaleFactor: 3 });

async function pinchAtTip({ page, touchscreen, userId }, startSpan, endSpan) {
  await touchscreen.pinch(await measureTip(page, userId), startSpan, endSpan);
  return waitForMapRect(page);
}

async function pinchToLimit(targetMap, startSpan, endSpan) {
  const { width } = await waitForMapRect(targetMap.page);
  const mapRect = await pinchAtTip(targetMap, startSpan, endSpan);
  if (Math.abs(mapRect.width - width) > 1) await pinchToLimit(targetMap, startSpan, endSpan);
}

/** Returns the scale, and the tip's distance from the printed target and from the projection. */
async function measureErrors({ page, userId, widthPx, radiusPx, targetPoint, projectedPoint }) {
  const scale = (await waitForMapRect(page)).width / widthPx;
  await waitForMapImages(page);
  const tip = await measureTip(page, userId);
  const target = await measureTargetCenter(page, tip, radiusPx * scale + 8);
  const projection = {
    x: target.x + (projectedPoint.x - targetPoint.x) * scale,
    y: target.y + (projectedPoint.y - targetPoint.y) * scale,
  };
  return {
    scale,
    targetError: getDistancePx(tip, target),
    projectionError: getDistancePx(tip, projection),
  };
}

for (const definition of MAP_DEFINITIONS) {
  test(`the tip is on the printed target of a ${definition.id} map at every zoom`, async ({
    openTargetMap,
  }) => {
    const targetMap = await openTargetMap(definition);

    await pinchToLimit(targetMap, 260, 60);
    const minimum = await measureErrors(targetMap);
    await pinchAtTip(targetMap, 100, 260);
    const middle = await measureErrors(targetMap);
    await pinchToLimit(targetMap, 60, 260);
    const maximum = await measureErrors(targetMap);

    expect(middle.scale).toBeGreaterThan(minimum.scale * 1.5);
    expect(maximum.scale).toBeGreaterThan(middle.scale * 1.5);
    for (const { scale, projectionError, targetError } of [minimum, middle, maximum]) {
      test.info().annotations.push({
        type: `scale ${scale.toFixed(2)}`,
        description: `${projectionError.toFixed(2)} px from the projection`,
      });
      expect(projectionError, `projection error at scale ${scale}`).toBeLessThanOrEqual(1);
      expect(targetError, `target error at scale ${scale}`).toBeLessThanOrEqual(3);
    }
  });
}

test('the tip keeps its position and size in every frame of a gesture', async ({
  openTargetMap,
}) => {
  const targetMap = await openTargetMap(MAP_DEFINITIONS[0]);
  const { page, userId, touchscreen, projectedPoint, widthPx } = targetMap;
  const framesHandle = await getPointer(page, userId).evaluateHandle((pointer) => {
    const image = document.querySelector('[data-testid="map-image"]');
    const frames = [];
    (function recordFrame() {
      frames.push([pointer, image].map((element) => element.getBoundingClientRect().toJSON()));
      requestAnimationFrame(recordFrame);
    })();
    return frames;
  });

  await pinchAtTip(targetMap, 100, 220);
  await touchscreen.drag({ x: 100, y: 500 }, { x: 160, y: 420 });
  await waitForMapRect(page);

  const frames = await framesHandle.jsonValue();
  expect(new Set(frames.map(([, image]) => image.x)).size).toBeGreaterThan(10);
  for (const [pointer, image] of frames) {
    const scale = image.width / widthPx;
    expect(pointer.x + pointer.width / 2).toBeCloseTo(image.x + projectedPoint.x * scale, 0);
    expect(pointer.bottom).toBeCloseTo(image.y + projectedPoint.y * scale, 0);
    expect(pointer.width).toBeCloseTo(frames[0][0].width, 1);
  }
});
