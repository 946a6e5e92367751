import productionConfig from '../app.config.js';

export default {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { favicon: '../assets/brand/logo.png' },
};
