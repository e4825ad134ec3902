import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setUpMapSources } from '../../testing/mapSources.js';

const { writeMapSource } = setUpMapSources();

function runCommand(commandArguments, npmDirectory) {
  return spawnSync(
    process.execPath,
    [path.join(__dirname, '../buildMap.js'), ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: npmDirectory },
    },
  );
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
