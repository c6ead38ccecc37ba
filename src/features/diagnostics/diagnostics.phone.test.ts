import { beforeEachStatement, replaceSqliteFile } from '../../../test/expoSqlite';
import { network, resetNetwork, setConnection } from '../../../test/phone/fakeNetwork';
import { MAX_QUEUED } from './store/queue.store';

// What AsyncStorage holds outlives a relaunch, as it does on a phone.
const mockStorage = { json: null, isBroken: false };
jest.mock('@react-native-async-storage/async-storage', () => {
  const working = (work) => async (key, value) => {
    if (mockStorage.isBroken) throw new Error('database or disk is full');
    return work(value);
  };
  return {
    getItem: working(() => mockStorage.json),
    setItem: working((value) => void (mockStorage.json = value)),
  };
});
jest.mock('@features/settings', () => jest.requireActual('../settings/store/settings.store'));
jest.mock('@shared/components', () => jest.requireActual('@shared/components/messages'));
jest.mock('@shared/config', () => ({ APP_VERSION: '1.2.3', serverUrl: () => 'https://ours.test' }));
jest.useFakeTimers();

const MINUTE = 60_000;
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const sent = () => network.requests.map(({ body }) => JSON.parse(body));
const queued = () => JSON.parse(mockStorage.json ?? '[]').map(({ report }) => report.event);
const usualHandler = jest.fn();

/** A new process with nothing restored, as a background task has. */
function newProcess() {
  jest.resetModules();
  network.listeners.clear();
  ErrorUtils.setGlobalHandler(usualHandler);
  return {
    ...jest.requireMock('@features/settings'),
    ...jest.requireActual('./services/diagnostics.service'),
    ...jest.requireActual('./services/sending.service'),
  };
}

async function launch({ seesNotice = true } = {}) {
  const app = newProcess();
  await app.restoreSettings();
  app.startDiagnostics();
  if (seesNotice) app.noteNoticeSeen();
  await settle();
  return app;
}

beforeEach(() => {
  jest.setSystemTime(new Date('2026-07-01T09:47:13.500Z'));
  Object.assign(mockStorage, { json: null, isBroken: false });
  replaceSqliteFile();
  beforeEachStatement(null);
  resetNetwork();
  network.folder = 'any';
  usualHandler.mockClear();
});

test('a report is exactly the version, platform, event and hour', async () => {
  await launch();
  const { OS } = jest.requireActual('react-native').Platform;
  expect(sent()).toEqual([
    { appVersion: '1.2.3', platform: OS, event: 'launch', t: '2026-07-01T09:00:00.000Z' },
  ]);
  expect(network.requests[0].init).toMatchObject({ credentials: 'omit', redirect: 'error' });
  expect(network.requests[0].init.headers).toEqual({ 'content-type': 'application/json' });
  expect(queued()).toEqual([]);
});

test('nothing goes until the notice has been seen, and it need be seen only once', async () => {
  await launch({ seesNotice: false });
  const app = await launch({ seesNotice: false });
  setConnection('WIFI');
  await settle();
  expect(sent()).toEqual([]);

  app.noteNoticeSeen();
  await settle();
  expect(sent()).toHaveLength(2);
  await launch({ seesNotice: false });
  expect(sent()).toHaveLength(3);
});

test('reports wait out any time offline, and go when a connection comes', async () => {
  setConnection('NONE');
  for (let launches = 0; launches < 5; launches++) await launch();
  expect(queued()).toHaveLength(5);
  setConnection('CELLULAR');
  await settle();
  expect(sent()).toHaveLength(5);
  expect(queued()).toEqual([]);
});

test.each([
  ['is refused', () => ({ status: 500, body: '' })],
  ['meets a Wi-Fi sign-in page', () => ({ status: 200, body: '<html>' })],
  ['never gets an answer', () => new Promise(() => {})],
])('a report that %s is dropped after 3 spaced tries', async (_, answer) => {
  network.intercept = answer;
  await launch();
  const triesAfter = async (minutes) => {
    await settle(minutes * MINUTE);
    setConnection('WIFI');
    await settle(MINUTE);
    return [sent().length, queued().length];
  };
  expect(await triesAfter(1)).toEqual([1, 1]);
  expect(await triesAfter(5)).toEqual([2, 1]);
  expect(await triesAfter(5)).toEqual([3, 0]);
  expect(await triesAfter(5)).toEqual([3, 0]);
});

test('losing the connection during a request is not a try', async () => {
  network.intercept = () => {
    setConnection('NONE');
    throw new Error('The network connection was lost.');
  };
  await launch();
  expect(JSON.parse(mockStorage.json)).toMatchObject([{ tries: 0 }]);
});

test('opting out cuts off a report on its way and empties the queue', async () => {
  network.intercept = () => new Promise(() => {});
  const app = await launch();
  app.recordEvent('download_failed');
  await settle();
  expect(queued()).toEqual(['launch', 'download_failed']);

  network.intercept = null;
  app.recordEvent('location_no_fix');
  await app.changeSettings({ diagnostics: false });
  app.recordEvent('crash_render');
  await settle();
  expect(network.requests[0].init.signal.aborted).toBe(true);
  expect(queued()).toEqual([]);

  await app.changeSettings({ diagnostics: true });
  setConnection('WIFI');
  await settle(10 * MINUTE);
  expect(sent()).toHaveLength(1);
});

test('a background task respects the stored choice, and records nothing if it cannot read it', async () => {
  const recordInBackground = async () => {
    mockStorage.json = null;
    newProcess().recordEvent('location_task_error');
    await settle();
    return queued();
  };
  expect(await recordInBackground()).toEqual(['location_task_error']);

  beforeEachStatement(() => {
    throw new Error('disk I/O error');
  });
  expect(await recordInBackground()).toEqual([]);

  beforeEachStatement(null);
  await newProcess().changeSettings({ diagnostics: false });
  expect(await recordInBackground()).toEqual([]);
  expect(sent()).toEqual([]);
});

test('a queue left behind by a kill just after opting out is emptied, not sent', async () => {
  setConnection('NONE');
  await launch();
  await newProcess().changeSettings({ diagnostics: false });
  setConnection('WIFI');
  await launch();
  expect([queued(), sent()]).toEqual([[], []]);
});

test('the queue is bounded, and a repeating fault is recorded once a minute', async () => {
  setConnection('NONE');
  const app = await launch();
  const keepFailing = async (minutes) => {
    for (let second = 0; second < minutes * 60; second += 10) {
      app.recordEvent('location_store_failed');
      await settle(10_000);
    }
  };
  await keepFailing(3);
  expect(queued()).toHaveLength(1 + 3);
  await keepFailing(MAX_QUEUED);
  expect(queued()).toEqual(Array(MAX_QUEUED).fill('location_store_failed'));
});

test.each([
  '[{"report":',
  '{"length":1e9}',
  'null',
  '[null,7,{"report":{"appVersion":"1.0.0","platform":"ios","event":"launch","t":"2026-07-01T09:00:00.000Z","lat":54},"tries":0}]',
])('a corrupt queue sends nothing of its own: %s', async (json) => {
  mockStorage.json = json;
  await launch();
  expect(sent()).toMatchObject([{ appVersion: '1.2.3' }]);
});

test('broken storage and an event that is not on the list do no harm', async () => {
  mockStorage.isBroken = true;
  const app = await launch();
  app.recordEvent('Lost near Test loop');
  await settle();
  expect(sent()).toMatchObject([{ event: 'launch' }]);
});

test('an uncaught error is stored, without its message, before the app is ended', async () => {
  setConnection('NONE');
  await launch();
  let storedAtEnd;
  usualHandler.mockImplementationOnce(() => (storedAtEnd = mockStorage.json));
  const error = new Error('No path at 54.45,-3.21');
  ErrorUtils.getGlobalHandler()(error, true);
  await settle();
  expect(usualHandler).toHaveBeenCalledWith(error, true);
  expect(storedAtEnd).toContain('crash_global');
  expect(storedAtEnd).not.toContain('54.45');
});
