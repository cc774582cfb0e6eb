import type { ExpoConfig } from 'expo/config';

// A development build finds this project by the slug and scheme of ../app.config.ts.
const config: ExpoConfig = {
  name: 'SiteLog',
  slug: 'sitelog',
  scheme: 'sitelog',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
