import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { LAST_CHUNK_BYTES, publishEdition, scratchFolder } from '../test/packageVersions';
import { createServer } from './createServer';

async function serve(t) {
  const root = scratchFolder();
  const folder = path.join(root, '.region');
  const server = await createServer({ packageFolder: folder, diagnosticsFolder: root });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close().then(() => rmSync(root, { recursive: true })));
  return { folder, get: (address, headers = {}) => fetch(url + address, { headers }) };
}

const bodyOf = async (response) => Buffer.from(await response.arrayBuffer());

test('the manifest lists immutable chunks that add up to the package', async (t) => {
  const { folder, get } = await serve(t);
  const { manifest, bytes } = publishEdition(folder, 1, 2);
  const response = await get('/package/manifest');
  assert.equal(response.headers.get('cache-control'), 'public, max-age=0');
  assert.deepEqual(await response.json(), manifest);

  const chunks = await Promise.all(manifest.chunkUrls.map((url) => get(url)));
  for (const { headers } of chunks) {
    assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
    assert.equal(headers.get('set-cookie'), null);
  }
  assert.deepEqual(Buffer.concat(await Promise.all(chunks.map(bodyOf))), bytes);
});

test('a chunk is served by range, and a range past its end is refused', async (t) => {
  const { folder, get } = await serve(t);
  const { manifest, bytes } = publishEdition(folder, 1, 2);
  const last = manifest.chunkUrls.at(-1);
  const rest = await get(last, { range: 'bytes=400-' });
  assert.equal(rest.status, 206);
  assert.equal(rest.headers.get('content-range'), 'bytes 400-999/1000');
  assert.deepEqual(await bodyOf(rest), bytes.subarray(400 - LAST_CHUNK_BYTES));

  const past = await get(last, { range: 'bytes=1000-' });
  assert.equal(past.status, 416);
  assert.equal(past.headers.get('content-range'), 'bytes */1000');
  assert.equal(past.headers.get('cache-control'), 'no-store');
});

test('a new version is served at once, and an old address never gives its bytes', async (t) => {
  const { folder, get } = await serve(t);
  const first = publishEdition(folder, 1, 2).manifest;
  const { manifest: second, bytes } = publishEdition(folder, 2, 2);
  assert.equal((await (await get('/package/manifest')).json()).version, second.version);

  const unversioned = await get(`/package/chunk/${second.chunksTotal - 1}`);
  assert.equal(unversioned.headers.get('cache-control'), 'public, max-age=0');
  assert.deepEqual(await bodyOf(unversioned), bytes.subarray(-LAST_CHUNK_BYTES));

  rmSync(path.join(folder, first.version), { recursive: true, force: true });
  assert.equal((await get(first.chunkUrls[1])).status, 404);
});

test('a bad address gets an error that no cache keeps and that names no path', async (t) => {
  const { folder, get } = await serve(t);
  assert.equal((await get('/package/manifest')).status, 503);
  assert.equal((await get('/package/chunk/0')).status, 503);
  const { version } = publishEdition(folder, 1, 2).manifest;
  for (const [address, status] of [
    [`/package/chunk/99?v=${version}`, 404],
    ['/package/chunk/0?v=withdrawn', 404],
    ['/package/chunk/-1', 400],
    ['/package/chunk/01', 400],
    ['/package/chunk/one', 400],
    ['/package/chunk/0?v=..', 400],
    [`/package/chunk/0?v=${version}&v=${version}`, 400],
    ['/package/chunk/..%2Fmanifest.json', 400],
    ['/manifest.json', 404],
  ]) {
    const response = await get(address);
    assert.equal(response.status, status, address);
    assert.equal(response.headers.get('cache-control'), 'no-store', address);
    assert.ok(!(await response.json()).error.includes(tmpdir()), address);
  }
});
