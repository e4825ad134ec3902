import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules', '.cache', 'hereabouts');
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules', 'expo', 'bin', 'cli');
export const BUILDER_PATH = path.join(ROOT_DIRECTORY, 'scripts', 'buildMap.js');
