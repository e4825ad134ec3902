import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths.js';
import { test } from '../support/fixtures.js';

// A spinner or a skeleton never comes to rest.
const MAX_ATTEMPT_COUNT = 8;
const ATTEMPT_INTERVAL_MS = 150;

/** Writes screenshots/WIDTHxHEIGHT/NAME.png, once the screen has stopped changing. */
export async function captureScreen({ page }, name) {
  let image = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const previousImage = image;
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }

  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), image);
}
