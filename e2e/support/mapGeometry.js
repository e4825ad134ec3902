// Longer than the 150 ms after which the app lays out a view that is at rest.
const REST_FRAME_COUNT = 20;

/** Resolves to the screen rectangle of the whole floor, once it has stopped moving. */
export function waitForMapRect(page) {
  return page.getByTestId('map-image').evaluate(async (image, restFrameCount) => {
    let previousRect = null;
    for (let frameCount = 0; frameCount < restFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const rect = JSON.stringify(image.getBoundingClientRect());
      if (rect !== previousRect) frameCount = 0;
      previousRect = rect;
    }
    return JSON.parse(previousRect);
  }, REST_FRAME_COUNT);
}

export function waitForMapImages(page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="map-image-layer"] img')].every(
      (image) => image.complete,
    ),
  );
}

export function getPointer(page, itemId) {
  return page.getByTestId(`marker-${itemId}`).getByTestId('marker-pointer');
}

/** The screen point of a marker's tip, which is the lowest corner of its pointer. */
export async function measureTip(page, itemId) {
  const { x, y, width, height } = await getPointer(page, itemId).boundingBox();
  return { x: x + width / 2, y: y + height };
}
