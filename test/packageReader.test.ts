import { spawnSync } from 'node:child_process';

const RUNS = 3000;

test('fuzzing: a damaged package opens or is refused as malformed, in bounded time and memory', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=256', '--import', 'tsx', 'test/fuzzPackageReader.ts', String(RUNS)],
    { encoding: 'utf8', timeout: 55_000 },
  );
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  const { opened, refused, faults, peakMegabytes } = JSON.parse(stdout);
  expect(faults).toEqual([]);
  expect(Math.min(opened, refused)).toBeGreaterThan(RUNS / 10);
  expect(peakMegabytes).toBeLessThan(600);
});
