import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import which from 'which';
import { ROOT_DIRECTORY } from './paths.js';
import { runCommand, trackProcess } from './processes.js';

const BINARY_NAME = 'hereabouts-server';
const MANIFEST_ARGS = ['--manifest-path', path.join(ROOT_DIRECTORY, 'server', 'Cargo.toml')];

/** Builds the server, unless DEV_SERVER_BINARY names a built one, and resolves to its path. */
export async function buildServerBinary({ isRelease = false } = {}) {
  if (process.env.DEV_SERVER_BINARY) {
    return path.resolve(process.env.DEV_SERVER_BINARY);
  }
  if (!(await which('cargo', { nothrow: true }))) {
    throw new Error('cargo is not on PATH. Install Rust from https://rustup.rs.');
  }

  const profile = isRelease ? 'release' : 'dev';
  const buildArgs = [
    'build',
    '--locked',
    '--profile',
    profile,
    '--bin',
    BINARY_NAME,
    ...MANIFEST_ARGS,
  ];
  const [exitCode] = await once(
    trackProcess(spawn('cargo', buildArgs, { stdio: 'inherit' })),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`cargo build exited with code ${exitCode}`);
  }

  const metadataArgs = ['metadata', '--no-deps', '--format-version', '1', ...MANIFEST_ARGS];
  const metadata = JSON.parse(await runCommand('cargo', metadataArgs));
  return path.join(metadata.target_directory, isRelease ? 'release' : 'debug', BINARY_NAME);
}
