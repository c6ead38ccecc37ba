import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fellway',
  slug: 'fellway',
  version: '1.0.0',
  scheme: 'fellway',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.fellway' },
  android: {
    package: 'app.fellway',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#2e7d32' },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#2e7d32' },
    ],
  ],
};

export default config;
