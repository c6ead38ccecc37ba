import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The chart library and the tab bar leave short timers running, which must fire before teardown.
const realSetTimeout = setTimeout;
afterAll(() => new Promise((resolve) => realSetTimeout(resolve, 100)));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID,
    digest: async (algorithm, bytes) =>
      Uint8Array.from(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer,
  };
});
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Two libraries complain of things that only a test renderer does. Anything else is still printed.
const KNOWN_NOISE = /BottomTabView|animatedRef is not initialized/;
for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (...parts) => {
    if (!KNOWN_NOISE.test(parts.slice(0, 2).join(' '))) print(...parts);
  };
}
