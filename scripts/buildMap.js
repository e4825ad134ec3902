import { availableParallelism } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { buildMapPackage } from './mapBuilder/buildMapPackage.js';
import { createProgressPrinter, formatBuildSummary } from './mapBuilder/consoleOutput.js';
import { MapBuildError } from './mapBuilder/problems.js';

const USAGE = `Usage: npm run map:build -- SOURCE_DIRECTORY OUTPUT_DIRECTORY

Builds a map package from the map.json and the images in SOURCE_DIRECTORY. See docs/maps.md.`;

async function runCommand(commandArguments) {
  if (commandArguments.some((argument) => ['-h', '--help'].includes(argument))) {
    console.log(USAGE);
    return 0;
  }
  if (commandArguments.length !== 2 || commandArguments.some((value) => /^(-|$)/.test(value))) {
    console.error(USAGE);
    return 2;
  }
  // npm runs scripts in the project root; INIT_CWD is the directory in which npm was called.
  const [sourceDirectory, outputDirectory] = commandArguments.map((argument) =>
    path.resolve(process.env.INIT_CWD ?? '.', argument),
  );
  try {
    const build = await buildMapPackage(sourceDirectory, outputDirectory, {
      onProgress: createProgressPrinter(process.stdout),
    });
    console.log(formatBuildSummary(build, outputDirectory));
    return 0;
  } catch (error) {
    const isFileSystemError = 'syscall' in error;
    if (!(error instanceof MapBuildError || isFileSystemError)) throw error;
    console.error(`${error.message.replace(/^/gm, 'Error: ')}\nNo package was written.`);
    return 1;
  }
}

// On Linux with glibc, sharp defaults to one thread.
sharp.concurrency(availableParallelism());

process.exitCode = await runCommand(process.argv.slice(2));
