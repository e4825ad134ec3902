import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createBlankImage, setUpMapSources } from '../../testing/mapSources.js';

const BUILDER_PATH = path.join(__dirname, '../buildMap.js');

const { writeMapSource } = setUpMapSources();

function runCommand(commandArguments, npmDirectory) {
  return spawnSync(process.execPath, [BUILDER_PATH, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: npmDirectory },
  });
}

test('builds a package, with paths relative to the directory in which npm was called', async () => {
  const { parentDirectory, outputDirectory } = await writeMapSource();

  const result = runCommand(['source', 'package'], parentDirectory);

  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('Built "Fair"') });
  expect(existsSync(path.join(outputDirectory, 'map.json'))).toBe(true);
});

test('reports a mistake in the source with exit status 1 and no stack trace', async () => {
  const { sourceDirectory, outputDirectory } = await writeMapSource({ floor: { image: 'a.png' } });

  expect(runCommand([sourceDirectory, outputDirectory])).toMatchObject({
    status: 1,
    stderr:
      'Error: map.json, line 10, floors[0].image: file "a.png" does not exist\n' +
      'No package was written.\n',
  });
});

test('prints the usage with exit status 2 if an argument is missing', () => {
  expect(runCommand(['source'])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('SOURCE_DIRECTORY OUTPUT_DIRECTORY'),
  });
});

describe('SIGINT while tiles are written', () => {
  let source;
  let exitSignal;
  let stdout = '';

  beforeAll(async () => {
    const image = createBlankImage({ widthPx: 10_000, heightPx: 8000 });
    const files = { 'site.jpg': await image.jpeg({ optimiseCoding: false }).toBuffer() };
    source = await writeMapSource({ floor: { image: 'site.jpg' }, files });
    const child = spawn(process.execPath, [
      BUILDER_PATH,
      source.sourceDirectory,
      source.outputDirectory,
    ]);
    child.stdout.on('data', (chunk) => {
      stdout += chunk;
      if (!child.killed && /: [1-9]/.test(stdout)) child.kill('SIGINT');
    });
    [, exitSignal] = await once(child, 'close');
  });

  test('terminates the process', () => {
    expect(exitSignal).toBe('SIGINT');
  });

  test('leaves no file behind', () => {
    expect(readdirSync(source.parentDirectory)).toEqual(['source']);
  });
});
