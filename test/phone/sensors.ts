// Stands in for expo-location, expo-task-manager, expo-sensors and expo-notifications. What each
// call returns or refuses follows the packages' Kotlin and Swift. Tests script it through `phone`.
import { AppState, Platform } from 'react-native';

const fresh = () => ({
  /** notAsked, denied, blocked, servicesOff, approximate, whileUsing or always. */
  access: 'notAsked',
  /** What the walker answers when the system next asks. */
  answer: 'whileUsing',
  timesAsked: 0,
  settingsOpened: 0,
  isInFront: true,
  hasMagnetometer: true,
  /** The options of each registered task. The system keeps them when the process dies. */
  tasks: new Map(),
  canNotify: null,
  /** Notifications on show, and those waiting for their time, by identifier. */
  shown: new Map(),
  scheduled: new Map(),
});

// Kept on the global object, so that the system outlives `jest.resetModules()` as a phone's would.
const mockSystem = (globalThis.__sensors ??= fresh());
// These belong to one run of the app.
const mockApp = {
  watchers: new Set(),
  executors: new Map(),
  magnetometer: new Set(),
  accelerometer: new Set(),
};

const mockIsAndroid = () => Platform.OS === 'android';
const mockIsGranted = () => ['approximate', 'whileUsing', 'always'].includes(mockSystem.access);

function mockPermission(granted) {
  const { access } = mockSystem;
  const status = granted ? 'granted' : access === 'notAsked' ? 'undetermined' : 'denied';
  // iOS asks only once.
  const canAskAgain = status !== 'denied' || (mockIsAndroid() && access !== 'blocked');
  return { status, granted, canAskAgain, expires: 'never' };
}

jest.mock('expo-location', () => {
  const foreground = async () => {
    const granted = mockIsGranted();
    const rough = mockSystem.access === 'approximate';
    const scope = !granted ? 'none' : mockSystem.access === 'always' ? 'always' : 'whenInUse';
    const details = mockIsAndroid()
      ? { android: { accuracy: !granted ? 'none' : rough ? 'coarse' : 'fine' } }
      : { ios: { scope, accuracy: rough ? 'reduced' : 'full' } };
    return { ...mockPermission(granted), ...details };
  };
  // With "while using" given, both systems will still put the question about "always".
  const background = async () =>
    mockSystem.access === 'whileUsing'
      ? { status: 'undetermined', granted: false, canAskAgain: true, expires: 'never' }
      : mockPermission(mockSystem.access === 'always');
  const request = (read) => async () => {
    if ((await read()).canAskAgain) {
      mockSystem.timesAsked++;
      mockSystem.access = mockSystem.answer;
    }
    return read();
  };
  const requirePermission = () => {
    if (!mockIsGranted()) throw new Error('Not authorized to use location services');
  };
  return {
    Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
    ActivityType: { Other: 1, AutomotiveNavigation: 2, Fitness: 3 },
    hasServicesEnabledAsync: async () => mockSystem.access !== 'servicesOff',
    getForegroundPermissionsAsync: foreground,
    getBackgroundPermissionsAsync: background,
    requestForegroundPermissionsAsync: request(foreground),
    requestBackgroundPermissionsAsync: request(background),
    async watchPositionAsync(_options, callback) {
      requirePermission();
      mockApp.watchers.add(callback);
      return { remove: () => void mockApp.watchers.delete(callback) };
    },
    async startLocationUpdatesAsync(name, options) {
      requirePermission();
      if (mockIsAndroid() && !options.foregroundService && mockSystem.access !== 'always') {
        throw new Error('Not authorized to use background location services');
      }
      if (mockIsAndroid() && options.foregroundService && !mockSystem.isInFront) {
        throw new Error('Foreground service cannot be started from the background');
      }
      mockSystem.tasks.set(name, options);
    },
    hasStartedLocationUpdatesAsync: async (name) => mockSystem.tasks.has(name),
    async stopLocationUpdatesAsync(name) {
      if (!mockSystem.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
    },
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => void mockApp.executors.set(name, executor),
}));

jest.mock('expo-sensors', () => {
  const sensor = (listeners) => ({
    setUpdateInterval: () => {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  });
  return {
    Magnetometer: sensor(mockApp.magnetometer),
    Accelerometer: sensor(mockApp.accelerometer),
  };
});

jest.mock('expo-notifications', () => {
  const permission = async () => ({
    granted: mockSystem.canNotify === true,
    canAskAgain: mockSystem.canNotify === null,
  });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    async requestPermissionsAsync() {
      mockSystem.canNotify ??= true;
      return permission();
    },
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      if (trigger?.seconds) {
        mockSystem.scheduled.set(identifier, {
          ...content,
          at: Date.now() + trigger.seconds * 1000,
        });
      } else if (mockSystem.canNotify && !mockSystem.isInFront) {
        // With no handler set, an app that is in front is shown nothing.
        mockSystem.shown.set(identifier, content);
      }
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void mockSystem.scheduled.delete(id),
    dismissNotificationAsync: async (id) => void mockSystem.shown.delete(id),
  };
});

jest.mock('expo-linking', () => {
  const open = async () => void mockSystem.settingsOpened++;
  return { openSettings: open, sendIntent: open };
});

async function runTasks(body) {
  for (const taskName of [...mockSystem.tasks.keys()]) {
    const executor = mockApp.executors.get(taskName);
    // The package unregisters a task that the app has not defined.
    if (executor) await executor({ ...body, executionInfo: { taskName, eventId: '1' } });
    else mockSystem.tasks.delete(taskName);
  }
}

/** The Lake District's field in microtesla: north along the ground, and down. */
const FIELD = { north: 17.9, down: 46.6 };

/** Wrap calls that change a screen in `act`. */
export const phone = {
  /** Read it, or set a field before the app looks: `phone.system.access = 'whileUsing'`. */
  system: mockSystem,
  reset: () => void Object.assign(mockSystem, fresh()),
  isReceiverOn: () => mockApp.watchers.size + mockSystem.tasks.size > 0,
  isCompassOn: () => mockApp.magnetometer.size + mockApp.accelerometer.size > 0,

  /** Delivers `{lat, lon, t?, accM?}` fixes as one batch, to each watch and to each task. */
  async sendFixes(...fixes) {
    const locations = fixes.map(({ lat, lon, t = Date.now(), accM = 8 }) => ({
      timestamp: t,
      coords: { latitude: lat, longitude: lon, accuracy: accM, altitude: 0, speed: 0, heading: 0 },
    }));
    if (mockSystem.isInFront) for (const watcher of mockApp.watchers) watcher(locations.at(-1));
    await runTasks({ data: { locations }, error: null });
  },

  /** Core Location's codes: 0 is "still searching" and 1 is "denied". */
  failTask: (code) => runTasks({ data: {}, error: { code, message: 'kCLErrorDomain' } }),

  /** Holds the phone at a magnetic heading, with its top raised by `tilt`, until the needle settles. */
  face(degrees, { tilt = 0, strength = 1, field = FIELD, readings = 30 } = {}) {
    const [turn, pitch] = [degrees, tilt].map((angle) => (angle * Math.PI) / 180);
    const inPhone = (right, ahead, up) => ({
      x: right,
      y: ahead * Math.cos(pitch) + up * Math.sin(pitch),
      z: up * Math.cos(pitch) - ahead * Math.sin(pitch),
      timestamp: 0,
    });
    const [north, down] = [field.north * strength, field.down * strength];
    for (let i = 0; i < readings; i++) {
      for (const listener of mockApp.accelerometer) {
        listener(inPhone(0, 0, mockIsAndroid() ? 1 : -1));
      }
      for (const listener of mockSystem.hasMagnetometer ? mockApp.magnetometer : []) {
        listener(inPhone(-north * Math.sin(turn), north * Math.cos(turn), -down));
      }
    }
  },

  /** Sends the app to the background or brings it back, through React Native's own Jest mock. */
  setInFront(isInFront) {
    mockSystem.isInFront = isInFront;
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(isInFront ? 'active' : 'background');
    }
  },
};
