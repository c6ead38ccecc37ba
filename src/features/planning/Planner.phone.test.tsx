import { rmSync } from 'node:fs';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';
import { FellMap } from '@features/map';
import { changeSettings } from '@features/settings';
import { database } from '@shared/database';
import { beforeEachStatement } from '../../../test/expoSqlite';
import { publishAltered } from '../../../test/packageVersions';
import { installPackage } from '../../../test/phone/installPackage';
import { launchApp, openTab, tap } from '../../../test/phone/screens';
import { toyNetwork, toyPoint } from '../../../test/toyRegion';
import { finishDraft, usePlanner } from './store/planner.store';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// Places in the sample valley.
const CAR_PARK = { x: 280015, y: 443515 };
const TARN = { x: 279300, y: 446180 };
const PIKE = { x: 278000, y: 447500 };
const PHANTOM_EDGE = { x: 278400, y: 447100 };
const UNJOINED_PATH = { x: 284000, y: 449000 };
const OPEN_FELL = { x: 276000, y: 447500 };

const stops = () =>
  screen
    .queryAllByLabelText(/^Remove waypoint/)
    .map(({ props }) => props.accessibilityLabel.replace(/^.*?, /, ''));
const figure = (label) => screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'];

async function longPress(...points) {
  for (const point of points) {
    const map = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === (FellMap.type ?? FellMap) && props.onLongPress,
    ).at(-1);
    await act(async () => map.props.onLongPress(point));
  }
}

async function launch() {
  await launchApp();
  await openTab('Planner');
}

async function saveAs(name) {
  await tap('Save route');
  fireEvent.changeText(screen.getByLabelText('Route name'), name);
  await tap('Save');
}

beforeAll(() => installPackage());

beforeEach(async () => {
  beforeEachStatement(null);
  finishDraft();
  await database.run('DELETE FROM routes');
  await changeSettings({ units: 'metric', paceFactor: 1 });
  await launch();
});

test('acceptance 2: a start and two recommended waypoints give totals and a profile', async () => {
  await tap('Add a place');
  fireEvent.changeText(screen.getByLabelText('Fell, tarn, pass or start'), ' west SHORE');
  await tap(/West Shore/);
  for (let i = 0; i < 2; i++) {
    const [best] = within(screen.getByLabelText('Recommended waypoints')).getAllByRole('button');
    await act(async () => fireEvent.press(best));
  }
  expect(stops()).toHaveLength(3);
  expect(figure('Distance')).toMatch(/[1-9]\d*\.\d km/);
  expect(figure('Walking time')).toMatch(/[05] min/);
  expect(screen.getByLabelText(/^Elevation profile/)).toBeTruthy();
});

test('acceptance 4: a long-press 500 m from any path is refused, and one near a path snaps with a buzz', async () => {
  impactAsync.mockClear();
  await longPress(OPEN_FELL);
  expect(screen.getByText('Too far from a mapped path')).toBeTruthy();
  expect(stops()).toEqual([]);
  expect(impactAsync).not.toHaveBeenCalled();
  await longPress(TARN);
  expect(stops()).toHaveLength(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('acceptance 5: a saved route, deleted with confirmation, leaves My Routes empty', async () => {
  await longPress(CAR_PARK, TARN);
  await saveAs('Test loop');
  await tap('More for Test loop');
  await tap('Delete');
  await tap('Cancel');
  expect(screen.getByText('Test loop')).toBeTruthy();
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('No routes yet – pick a starting point to plan one.')).toBeTruthy();
  expect(await database.all('SELECT id FROM routes')).toEqual([]);
});

test('a long-press on a scramble asks first, and the route then names it', async () => {
  await longPress(TARN, PHANTOM_EDGE);
  await tap('Cancel');
  expect(stops()).toHaveLength(1);
  await longPress(PHANTOM_EDGE);
  await tap('Add anyway');
  expect(screen.getByText('Scramble: Phantom Edge')).toBeTruthy();
  await saveAs('The edge');
  expect(screen.getByText('Scramble: Phantom Edge')).toBeTruthy();
});

test('a recommended waypoint on a scramble says so before it is chosen', async () => {
  await longPress(TARN);
  expect(screen.getByLabelText(/^Add Phantom Edge, scramble, .* away$/)).toHaveTextContent(
    /Scramble, /,
  );
  expect(screen.getByLabelText(/^Add Example Pike, .* away$/)).not.toHaveTextContent(/Scramble/);
  await tap('Add a place');
  fireEvent.changeText(screen.getByLabelText('Fell, tarn, pass or start'), 'phantom');
  expect(screen.getByText(/^Scramble, \d+ m$/)).toBeTruthy();
});

test('a leg that goes round a scramble says so, and one tap takes it', async () => {
  await longPress(TARN, PIKE);
  expect(screen.getByText('Part of the route goes round a scramble: Phantom Edge')).toBeTruthy();
  await tap(/^Take it to/);
  expect(stops()[1]).toBe('Phantom Edge');
  expect(screen.queryByText(/goes round/)).toBeNull();
});

test('an unreachable leg is flagged and blocks saving until it is undone', async () => {
  await longPress(CAR_PARK, TARN, UNJOINED_PATH);
  expect(screen.getByText('No mapped path leads here')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  await tap('Undo');
  expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
});

test('moving, reversing, removing and clearing can each be undone', async () => {
  await longPress(CAR_PARK, TARN, PIKE);
  const [a, b, c] = stops();
  await act(async () => fireEvent.press(screen.getAllByHintText(/move this waypoint/)[2]));
  const edits = [
    ['Move up', [a, c, b]],
    ['Return to start', [a, b, c, a]],
    ['Reverse', [c, b, a]],
    [/^Remove waypoint 2/, [a, c]],
    ['Clear', []],
  ];
  for (const [edit, result] of edits) {
    await tap(edit);
    await waitFor(() => expect(stops().sort()).toEqual([...result].sort()));
    expect(usePlanner.getState().draft.waypoints.map(({ label }) => label)).toEqual(result);
    await tap('Undo');
    expect(usePlanner.getState().draft.waypoints.map(({ label }) => label)).toEqual([a, b, c]);
  }
});

test('a plan in progress comes back after a kill', async () => {
  await longPress(CAR_PARK, TARN);
  const before = [stops(), figure('Distance')];
  screen.unmount();
  usePlanner.setState(usePlanner.getInitialState());
  await launch();
  expect([stops(), figure('Distance')]).toEqual(before);
});

test('a double tap on Save makes one route', async () => {
  await longPress(CAR_PARK, TARN);
  await tap('Save route');
  const save = screen.getByLabelText('Save');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  expect(await database.all('SELECT id FROM routes')).toHaveLength(1);
  expect(screen.getAllByLabelText(/^More for/)).toHaveLength(1);
});

test('a save that fails says so, and keeps the name and the plan', async () => {
  await longPress(CAR_PARK, TARN);
  beforeEachStatement((statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  });
  await saveAs("Bob's'); DROP TABLE routes;--");
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  beforeEachStatement(null);
  await tap('Save');
  expect(await database.all('SELECT name FROM routes')).toEqual([
    { name: "Bob's'); DROP TABLE routes;--" },
  ]);
});

test('a saved route follows the pace factor and units', async () => {
  await longPress(CAR_PARK, PIKE);
  await saveAs('Pike');
  const [{ minutes, distance_m: metres }] = await database.all(
    'SELECT minutes, distance_m FROM routes',
  );
  await act(() => changeSettings({ units: 'imperial', paceFactor: 1.5 }));
  const shown = Math.round((minutes * 1.5) / 5) * 5;
  expect(figure('Walking time')).toBe(
    `Walking time: ${Math.floor(shown / 60)} h ${shown % 60} min`,
  );
  expect(figure('Distance')).toBe(`Distance: ${(metres / 1609.344).toFixed(1)} mi`);
});

test('a route can be renamed, duplicated, shared, and edited without touching its copy', async () => {
  await longPress(CAR_PARK, TARN);
  await saveAs('First');
  await tap('More for First');
  await tap('Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), ' ');
  await tap('Save');
  expect(screen.getByText('Give the route a name.')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Tarn & back');
  await tap('Save');
  await tap('More for Tarn & back');
  await tap('Duplicate');
  await tap('More for Tarn & back');
  await tap('Share GPX');
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Tarn-back\.gpx$/);
  expect(await new File(uri).text()).toContain('<name>Tarn &amp; back</name>');

  await tap('Open Tarn & back in the Planner');
  await tap('Return to start');
  await tap('Save route');
  await tap('Save');
  const rows = await database.all(
    'SELECT name, json_array_length(waypoints) AS stops FROM routes ORDER BY name',
  );
  expect(rows).toEqual([
    { name: 'Tarn & back', stops: 3 },
    { name: 'Tarn & back (copy)', stops: 2 },
  ]);
});

test('opening a route asks before it replaces an unsaved plan', async () => {
  await longPress(CAR_PARK, TARN);
  await saveAs('Saved');
  await openTab('Planner');
  await longPress(CAR_PARK, TARN, PIKE);
  await openTab('Routes');
  await tap('Open Saved in the Planner');
  await tap('Cancel');
  expect(stops()).toHaveLength(3);
});

test('after an update takes its path away, a route needs replanning, which takes one tap', async () => {
  await longPress(CAR_PARK, TARN);
  await saveAs('Moved');
  await openTab('Planner');
  await longPress(TARN, PIKE);
  await saveAs('Lost');
  const stored = () => database.all('SELECT waypoints FROM routes ORDER BY name');
  const before = await stored();

  // The new network is one straight path, which passes near the car park and the tarn.
  const origin = toyPoint(0, 0);
  const through = [CAR_PARK, TARN].map(({ x, y }) => [x - origin.x + 40, y - origin.y]);
  const update = publishAltered(toyNetwork([{ through }]));
  await act(() => installPackage(update));
  rmSync(update, { recursive: true });
  await waitFor(() => expect(screen.getAllByText('Needs replanning')).toHaveLength(2));
  expect(await stored()).toEqual(before);

  await tap('Replan Moved');
  expect(screen.getByRole('button', { name: 'Navigate Moved' })).toBeTruthy();
  await tap('Replan Lost');
  expect(screen.getByText(/^No mapped path joins/)).toBeTruthy();
  expect((await stored())[0]).toEqual(before[0]);

  await act(() => installPackage());
  expect(await screen.findByRole('button', { name: 'Navigate Lost' })).toBeTruthy();
});
