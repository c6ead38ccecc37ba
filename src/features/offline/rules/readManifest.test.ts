import fc from 'fast-check';
import { CHUNK_BYTES, chunkLength, chunkUrl, FORMAT_VERSION, MAX_PACKAGE_BYTES } from '@region';
import { describeProblem, DownloadProblem } from './problems';
import { MAX_MANIFEST_BYTES, readManifest } from './readManifest';

function manifestOf(bytes: number, version = 'abc123') {
  const chunks = Array.from({ length: Math.ceil(bytes / CHUNK_BYTES) }, (_, chunk) => chunk);
  return {
    formatVersion: FORMAT_VERSION,
    version,
    bytes,
    chunksTotal: chunks.length,
    chunkUrls: chunks.map((chunk) => chunkUrl(version, chunk)),
    chunkSha256: chunks.map(() => 'a'.repeat(64)),
  };
}

const GOOD = manifestOf(CHUNK_BYTES + 1);

/** The manifest, or the kind of problem. Any other error fails the test. */
function outcome(text: string) {
  try {
    return readManifest(text);
  } catch (error) {
    if (error instanceof DownloadProblem) return error.problem.kind;
    throw error;
  }
}

test('the largest manifest fits the size limit, and fields from a later server are ignored', () => {
  const largest = manifestOf(MAX_PACKAGE_BYTES, 'v'.repeat(64));
  const text = JSON.stringify({ ...largest, mirror: 'later' }, null, 2);
  expect(text.length).toBeLessThan(MAX_MANIFEST_BYTES);
  expect(outcome(text)).toEqual(largest);
});

test.each([
  ['a newer format, whatever its fields', { formatVersion: FORMAT_VERSION + 1 }, 'newerFormat'],
  ['an absurd size', { ...GOOD, bytes: 1e15 }, 'tooLarge'],
  ['an absurd count', { ...GOOD, chunksTotal: 1e15 }, 'badManifest'],
  ['a size that its chunks do not make', { ...GOOD, bytes: 5 }, 'badManifest'],
  ['a hash missing', { ...GOOD, chunkSha256: ['a'.repeat(64)] }, 'badManifest'],
  ['a version that is a path', manifestOf(5, '../SQLite'), 'badManifest'],
  ...['https://other.invalid/0', '@other.invalid/0', `${GOOD.chunkUrls[1]}&id=7`].map((url) => [
    `a chunk at ${url}`,
    { ...GOOD, chunkUrls: [GOOD.chunkUrls[0], url] },
    'badManifest',
  ]),
])('a manifest with %s is refused', (_, manifest, kind) => {
  expect(outcome(JSON.stringify(manifest))).toBe(kind);
});

test('nesting as deep as the size limit allows is refused like anything else', () => {
  const depth = MAX_MANIFEST_BYTES / 2;
  expect(outcome('['.repeat(depth) + ']'.repeat(depth))).toBe('badManifest');
});

test('fuzzing: any text gives a message, or a manifest that is safe to act on', () => {
  const text = JSON.stringify(GOOD);
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc
      .tuple(fc.constantFrom(...Object.keys(GOOD)), fc.oneof(fc.jsonValue(), fc.integer()))
      .map(([key, value]) => JSON.stringify({ ...GOOD, [key]: value })),
    fc
      .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
      .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut)),
  );
  const isSafe = (input) => {
    const result = outcome(input);
    if (typeof result === 'string') return describeProblem({ kind: result }).length > 0;
    const lengths = result.chunkSha256.map((_, chunk) => chunkLength(result, chunk));
    return (
      lengths.every((length) => length > 0) &&
      lengths.reduce((sum, length) => sum + length) === result.bytes &&
      result.chunkUrls.every((url) => /^\/package\/chunk\/\d+\?v=[a-z0-9]+$/.test(url))
    );
  };
  fc.assert(fc.property(texts, isSafe), { seed: 7, numRuns: 20_000 });
});

test('the space needed is rounded up and the space free down, so they never look equal', () => {
  expect(describeProblem({ kind: 'storage', neededBytes: 18_010_000, freeBytes: 18_009_000 })).toBe(
    'There is not enough storage. The download needs 18.1 MB free, and the phone has 18.0 MB.',
  );
});
