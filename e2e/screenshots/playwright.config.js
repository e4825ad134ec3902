import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
