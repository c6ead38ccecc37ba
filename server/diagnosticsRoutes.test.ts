import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { DIAGNOSTIC_EVENTS } from '@shared/diagnosticReport';
import { scratchFolder } from '../test/packageVersions';
import { createServer } from './createServer';
import { MAX_REPORT_BYTES, MAX_REPORTS_PER_MINUTE } from './diagnosticsRoutes';
import { MAX_BYTES_PER_DAY } from './reportStore';

const REPORT = {
  appVersion: '1.0.0',
  platform: 'ios',
  event: 'launch',
  t: '2026-07-01T09:00:00.000Z',
};

async function serve(t, options = {}) {
  const folder = scratchFolder();
  const server = await createServer({
    packageFolder: folder,
    diagnosticsFolder: folder,
    ...options,
  });
  t.after(() => server.close().then(() => fs.rmSync(folder, { recursive: true, force: true })));
  const files = () => fs.readdirSync(folder).map((name) => path.join(folder, name));
  return {
    folder,
    files,
    stored: () =>
      files()
        .map((file) => fs.readFileSync(file, 'utf8'))
        .join('\n'),
    post: (body, { headers, remoteAddress } = {}) =>
      server.inject({
        method: 'POST',
        url: '/diagnostics',
        headers: { 'content-type': 'application/json', ...headers },
        payload: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
        remoteAddress,
      }),
  };
}

test('a report is stored as its four fields, with no address or header', async (t) => {
  const { post, stored } = await serve(t);
  const headers = { 'user-agent': 'Phone/1', cookie: 'id=7', 'x-forwarded-for': '192.0.2.9' };
  const response = await post(REPORT, { headers, remoteAddress: '192.0.2.1' });
  assert.equal(response.statusCode, 204);
  assert.equal(response.headers['set-cookie'], undefined);
  assert.equal(stored(), JSON.stringify(REPORT));
});

test('any other shape, type or size is refused and not stored', async (t) => {
  const { post, stored } = await serve(t);
  for (const body of [
    { ...REPORT, lat: 54.45 },
    { ...REPORT, t: undefined },
    { ...REPORT, event: 'Cannot read Test loop' },
    { ...REPORT, appVersion: '1.0.0-alices-phone' },
    { ...REPORT, appVersion: '1.0.0\n' },
    { ...REPORT, platform: 'iPhone 15' },
    { ...REPORT, t: '2026-07-01T09:17:03.000Z' },
    { ...REPORT, t: '2026-02-30T09:00:00.000Z' },
    [REPORT],
    'null',
    '',
    '{"appVersion":',
    `{"__proto__":{},${JSON.stringify(REPORT).slice(1)}`,
  ]) {
    const response = await post(body);
    assert.equal(response.statusCode, 400, JSON.stringify(body));
    assert.ok(response.json().error);
  }
  assert.equal((await post(JSON.stringify(REPORT).padEnd(MAX_REPORT_BYTES + 1))).statusCode, 413);
  assert.equal((await post(REPORT, { headers: { 'content-type': 'text/plain' } })).statusCode, 415);
  assert.equal(stored(), '');
});

test('one caller is limited by the minute, whatever address it claims', async (t) => {
  const { post } = await serve(t);
  for (let sent = 0; sent < MAX_REPORTS_PER_MINUTE; sent++) {
    assert.equal((await post(REPORT)).statusCode, 204);
  }
  const refused = await post(REPORT, { headers: { 'x-forwarded-for': '192.0.2.9' } });
  assert.equal(refused.statusCode, 429);
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await post(REPORT, { remoteAddress: '192.0.2.1' })).statusCode, 204);
});

test('the addresses of one IPv6 network share a limit', async (t) => {
  const { post } = await serve(t);
  const from = (host) => post(REPORT, { remoteAddress: `2001:db8::${host}` });
  for (let sent = 1; sent <= MAX_REPORTS_PER_MINUTE; sent++) await from(sent);
  assert.equal((await from('ffff')).statusCode, 429);
});

test('behind a trusted proxy, each caller has its own limit', async (t) => {
  const { post } = await serve(t, { trustedProxies: '127.0.0.1' });
  const from = (address) => post(REPORT, { headers: { 'x-forwarded-for': address } });
  for (let sent = 0; sent < MAX_REPORTS_PER_MINUTE; sent++) await from('192.0.2.1');
  assert.equal((await from('192.0.2.1')).statusCode, 429);
  assert.equal((await from('192.0.2.2')).statusCode, 204);
});

test('a full day is refused, and a failed write logs nothing about the caller', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const { post, files } = await serve(t);
  await post(REPORT);
  const [file] = files();
  fs.truncateSync(file, MAX_BYTES_PER_DAY);
  assert.equal((await post(REPORT)).statusCode, 429);

  fs.rmSync(file);
  fs.mkdirSync(file);
  const log = t.mock.method(console, 'error', () => {});
  const response = await post(REPORT, { remoteAddress: '192.0.2.1' });
  assert.deepEqual(
    [response.statusCode, response.json()],
    [500, { error: 'Internal Server Error' }],
  );
  assert.deepEqual(
    log.mock.calls.map((call) => call.arguments),
    [['The server failed: EISDIR']],
  );
});

test('fuzzing: a body is stored in the fixed shape or refused', { timeout: 60_000 }, async (t) => {
  const { post, stored } = await serve(t);
  const text = JSON.stringify(REPORT);
  const bodies = fc.oneof(
    fc.uint8Array({ maxLength: 400 }).map((bytes) => Buffer.from(bytes)),
    fc.json(),
    fc
      .tuple(fc.constantFrom(...Object.keys(REPORT), 'id'), fc.jsonValue())
      .map(([key, value]) => ({ ...REPORT, [key]: value })),
    fc
      .tuple(fc.nat(text.length), fc.nat(2), fc.string({ maxLength: 2 }))
      .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut)),
  );
  let accepted = 0;
  for (const [index, body] of fc.sample(bodies, { seed: 4, numRuns: 3000 }).entries()) {
    const { statusCode } = await post(body, { remoteAddress: `192.0.2.${index % 200}` });
    assert.ok([204, 400, 413].includes(statusCode), `${statusCode} for ${JSON.stringify(body)}`);
    if (statusCode === 204) accepted += 1;
  }
  const shape = new RegExp(
    `^{"appVersion":"[\\d.]{5,11}","platform":"ios","event":"(${DIAGNOSTIC_EVENTS.join('|')})",` +
      '"t":"[\\d-]{10}T\\d\\d:00:00.000Z"}$',
  );
  const lines = stored().split('\n');
  assert.equal(lines.length, accepted);
  lines.forEach((line) => assert.match(line, shape));
  assert.ok(process.memoryUsage().heapUsed < 300e6);
});

test('the command counts by day, version and event, past a line cut short', async (t) => {
  const { post, folder, files } = await serve(t);
  await post(REPORT);
  fs.appendFileSync(files()[0], '\n{"appVers');
  await post({ ...REPORT, platform: 'android', t: '2026-07-01T23:00:00.000Z' });
  await post({ ...REPORT, t: '2026-06-30T23:00:00.000Z' });
  await post({ ...REPORT, appVersion: '1.1.0', event: 'crash_render' });
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/countDiagnostics.ts'],
    { env: { ...process.env, DIAGNOSTICS_FOLDER: folder }, encoding: 'utf8' },
  );
  assert.deepEqual(stdout.trim().split('\n'), [
    'day\tversion\tevent\tcount',
    '2026-06-30\t1.0.0\tlaunch\t1',
    '2026-07-01\t1.0.0\tlaunch\t2',
    '2026-07-01\t1.1.0\tcrash_render\t1',
  ]);
  assert.match(stderr, /left out: 1/);
});
