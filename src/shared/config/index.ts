import Constants from 'expo-constants';

export { serverUrl } from './serverUrl';

export const APP_VERSION = Constants.expoConfig?.version ?? '0.0.0';
