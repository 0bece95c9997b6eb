// Expo transpiles only this file, so importing another TypeScript file needs a loader.
import 'tsx/cjs';

import productionConfig from '@dingdot/frontend/app.config';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...productionConfig,
  name: 'Dingdot Dev',
  platforms: ['ios', 'web'],
  web: { favicon: '../frontend/assets/icon.png' },
};

export default config;
