import { createBaseConfig } from '../app.config.js';

const baseConfig = createBaseConfig('../assets');

export default {
  ...baseConfig,
  platforms: [...baseConfig.platforms, 'web'],
  web: { favicon: baseConfig.icon },
};
