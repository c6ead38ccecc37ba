import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { SAMPLE_FOLDER } from '../test/regions';
import { startServer } from './startServer';

beforeEach(() => {
  Object.assign(process.env, { REGION_PACKAGE: SAMPLE_FOLDER, HOST: '', PORT: '0' });
});

test('it listens on loopback unless told otherwise, and names a port in use', async (t) => {
  const { server, url } = await startServer();
  t.after(() => server.close());
  assert.deepEqual(
    server.addresses().map(({ address }) => address),
    ['127.0.0.1'],
  );
  assert.equal((await fetch(`${url}/package/manifest`)).status, 200);

  process.env.PORT = new URL(url).port;
  await assert.rejects(startServer(), /is in use\. Set PORT/);
});

test('a bad port or a missing package stops it with a message', async () => {
  process.env.PORT = 'eighty';
  await assert.rejects(startServer(), /PORT must be a number/);
  Object.assign(process.env, { PORT: '0', REGION_PACKAGE: '.cache/no-such-package' });
  await assert.rejects(startServer(), /There is no package/);
});
