import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8787;

/**
 * Our server's address, with no trailing slash. A release build must be given one. A development
 * build otherwise looks on the computer that serves its code, since `localhost` is the phone.
 */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.trim().replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
}
