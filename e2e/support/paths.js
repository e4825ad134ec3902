import { fileURLToPath } from 'node:url';

/** The source of a small map with one area, "Stage". */
export const OPEN_AIR_MAP_DIRECTORY = fileURLToPath(new URL('../maps/open-air', import.meta.url));
