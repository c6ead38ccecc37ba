import fc from 'fast-check';
import { beforeEachStatement } from '../../../../test/expoSqlite';
import { disk, moveContainer } from '../../../../test/phone/fakeFileSystem';
import { network } from '../../../../test/phone/fakeNetwork';
import {
  download,
  expectOnly,
  install,
  publishEditions,
  relaunch,
  settle,
  state,
  wipePhone,
} from '../testing/phoneRig';
import { deletePackage, holdPackage } from './package.service';

jest.mock('@features/diagnostics', () => ({ recordEvent: () => {} }));
jest.useFakeTimers();

const [first, second, third] = publishEditions(3, 3);
const SCHEDULES = 500;
const TIME_LIMIT_MS = 300_000;

function onEveryStep(hook) {
  beforeEachStatement(hook);
  disk.beforeChange = hook;
  network.intercept = hook;
}

/**
 * Runs `work` with a fault at one step: a request, a statement or a change to the disk. After a
 * kill no later step takes effect. Resolves to whether that step was reached.
 */
async function interrupt({ step, kind }, work) {
  let steps = 0;
  onEveryStep(() => {
    const at = steps++;
    if (kind === 'kill' ? at >= step : at === step) throw new Error('disk I/O error');
  });
  await work();
  onEveryStep(null);
  return steps > step;
}

/** Relaunches, and has the walker tap Download or Retry if that is needed. */
async function carryOn(wanted) {
  await relaunch();
  await settle();
  if (state().region?.version !== wanted.version || state().staged) await download();
}

describe.each(['kill', 'failure'])('D3: a %s at each step in turn', (kind) => {
  test.each([
    ['a first download', null],
    ['an update', first],
    ['a re-download', second],
  ])(
    'of %s ends with one whole package',
    async (_, before) => {
      let step = 0;
      for (let reached = true; reached; step++) {
        await wipePhone();
        if (before) await install(before);
        network.folder = second.folder;
        reached = await interrupt({ step, kind }, download);

        await relaunch();
        expect([before?.version, second.version]).toContain(state().region?.version);
        await carryOn(second);
        expectOnly(second);
      }
      expect(step).toBeGreaterThan(20);
    },
    TIME_LIMIT_MS,
  );

  test('of a deletion leaves the whole package or none', async () => {
    for (let step = 0, reached = true; reached; step++) {
      await wipePhone();
      await install(first);
      reached = await interrupt({ step, kind }, () => deletePackage().catch(() => false));
      await relaunch();
      await settle();
      if (state().live) expectOnly(first);
      await carryOn(first);
      expectOnly(first);
    }
  });
});

const runs = fc.record({
  step: fc.noBias(fc.nat(32)),
  kind: fc.constantFrom('kill', 'kill', 'failure'),
  meanwhile: fc.constantFrom('nothing', 'nothing', 'container moves', 'new version', 'walk'),
});
const schedules = fc.record({
  isUpdate: fc.boolean(),
  runs: fc.array(runs, { minLength: 1, maxLength: 4 }),
});

test(
  `D3: each of ${SCHEDULES} schedules of interruptions ends with one whole package`,
  async () => {
    const follow = async (schedule) => {
      await wipePhone();
      if (schedule.isUpdate) await install(first);
      let served = second;
      for (const run of schedule.runs) {
        if (run.meanwhile === 'container moves') moveContainer();
        if (run.meanwhile === 'new version') served = third;
        network.folder = served.folder;
        const hadMap = !!state().region;
        await relaunch({ held: run.meanwhile === 'walk' });
        const { region } = state();
        if (hadMap) expect(region).not.toBeNull();

        await interrupt(run, async () => {
          await download();
          if (run.meanwhile === 'walk' && region) expect(state().region === region).toBe(true);
          holdPackage(false);
          await settle();
        });
      }
      await carryOn(served);
      expectOnly(served);
    };
    await fc.assert(fc.asyncProperty(schedules, follow), { seed: 3, numRuns: SCHEDULES });
  },
  TIME_LIMIT_MS,
);
