// `npm run bundle:check`: exports the iOS and Android release bundles, and checks their size and sources.

import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../dev/stack/expo.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE = /^\/(bench|dev|e2e|testing)\//;

async function readJsonFile(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function checkBundle(platform, bundlePath) {
  const { size } = await stat(bundlePath);
  const { sources } = await readJsonFile(`${bundlePath}.map`);
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/App.js')) {
    problems.push('has no /App.js in its source map, so its paths cannot be checked');
  }
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  for (const problem of problems) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hereabouts-bundles-'));
try {
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_SERVER_URL: 'https://hereabouts.example.com',
  });
  const { fileMetadata } = await readJsonFile(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
