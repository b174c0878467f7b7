import type { ExpoConfig } from 'expo/config';
import release from '../../mobile/app.json';

const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, experiments } =
  release.expo as ExpoConfig;

/** What the dev server uses of the real configuration. The rest of it only shapes a native build. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  // The route types are generated in mobile/, where the routes are.
  experiments: { ...experiments, typedRoutes: false },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { serverPort: process.env.PORT },
};

export default config;
