import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeDirectoryAtomically } from '../outputDirectory.js';

const PACKAGE_FILES = {
  'map.json': '{"formatVersion":1,"floors":[]}',
  'floors/ground/tiles/0/1_2.webp': '',
};

let parentDirectory;
let outputDirectory;

beforeEach(() => {
  parentDirectory = mkdtempSync(path.join(tmpdir(), 'output-directory-test-'));
  outputDirectory = path.join(parentDirectory, 'package');
});

afterEach(() => rmSync(parentDirectory, { recursive: true }));

function writeFiles(directory, contentsByPath) {
  mkdirSync(directory, { recursive: true });
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

async function writeReport(directory) {
  writeFiles(directory, { 'report.html': '' });
}

test('creates missing parent directories', async () => {
  const nestedDirectory = path.join(outputDirectory, 'nested');

  await writeDirectoryAtomically(nestedDirectory, writeReport);

  expect(readdirSync(nestedDirectory)).toEqual(['report.html']);
});

test.each([
  ['an empty directory', {}],
  ['an earlier package', PACKAGE_FILES],
  ['a package that a file manager has opened', { ...PACKAGE_FILES, '.DS_Store': '' }],
])('replaces %s', async (_description, files) => {
  writeFiles(outputDirectory, files);

  await writeDirectoryAtomically(outputDirectory, writeReport);

  expect(readdirSync(parentDirectory, { recursive: true })).toEqual([
    'package',
    path.join('package', 'report.html'),
  ]);
});

test.each([
  ['an unrelated directory', {}, 'notes.txt'],
  ['a map source', {}, 'map.json'],
  ['a package with an added file', PACKAGE_FILES, 'floors/ground/original.png'],
])('refuses to replace %s', async (_description, otherFiles, relativePath) => {
  writeFiles(outputDirectory, { ...otherFiles, [relativePath]: '{"floors":[]}' });

  await expect(writeDirectoryAtomically(outputDirectory, writeReport)).rejects.toThrow(
    `OUTPUT_DIRECTORY contains "${relativePath}"`,
  );
  expect(readFileSync(path.join(outputDirectory, relativePath), 'utf8')).toBe('{"floors":[]}');
});

test('refuses to replace a file', async () => {
  writeFileSync(outputDirectory, '');

  await expect(writeDirectoryAtomically(outputDirectory, writeReport)).rejects.toThrow(
    'is not a directory',
  );
});

test('leaves an earlier package as it was if writing fails', async () => {
  writeFiles(outputDirectory, PACKAGE_FILES);
  const expectedPaths = readdirSync(parentDirectory, { recursive: true });

  const result = writeDirectoryAtomically(outputDirectory, async (directory) => {
    await writeReport(directory);
    throw new Error('Disk full');
  });

  await expect(result).rejects.toThrow('Disk full');
  expect(readdirSync(parentDirectory, { recursive: true })).toEqual(expectedPaths);
});

test('writes to the target of a symbolic link', async () => {
  const targetDirectory = path.join(parentDirectory, 'target');
  writeFiles(targetDirectory, PACKAGE_FILES);
  symlinkSync(targetDirectory, outputDirectory);

  await writeDirectoryAtomically(outputDirectory, writeReport);

  expect(readdirSync(targetDirectory)).toEqual(['report.html']);
});
