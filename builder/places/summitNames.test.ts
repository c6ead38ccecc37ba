import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spokenNames } from './summitNames';

const VILLAGES = [{ name: 'Sampleby', kind: 'village', x: 300_000, y: 500_000 }];

function namesOf(written: [name: string, classes: string][], chosen = new Map()) {
  const hills = written.map(([name, classes], i) => ({
    number: i + 1,
    name,
    classes: classes.split(','),
    x: 300_000 + i * 1000,
    y: 500_000,
  }));
  return spokenNames(hills, chosen, VILLAGES);
}

test('suffixes that walkers do not say are dropped', () => {
  assert.deepEqual(
    namesOf([
      ['Example Pike - High Top', 'W'],
      ['Mock Dodd [Mockdodd]', 'W'],
      ['Fable Fell (Wainwright summit)', 'W'],
    ]),
    ['Example Pike', 'Mock Dodd', 'Fable Fell'],
  );
});

test('a lone Wainwright keeps a shared name, and two are both told apart', () => {
  assert.deepEqual(
    namesOf([
      ['Dodd (East)', 'W'],
      ['Dodd (West)', 'B'],
      ['Dodd [Dodd North Top]', 'B'],
      ['Pike (East)', 'W'],
      ['Pike (West)', 'W'],
    ]),
    ['Dodd', 'Dodd (West)', 'Dodd North Top', 'Pike (East)', 'Pike (West)'],
  );
});

test('namesakes with nothing to tell them by take a nearby place, then a grid reference', () => {
  const [first, second] = namesOf([
    ['The Knott', 'B'],
    ['The Knott', 'B'],
  ]);
  assert.equal(first, 'The Knott (near Sampleby)');
  assert.equal(second, 'The Knott (NY 0100 0000)');
});

test("the curated name wins over the database's", () => {
  const chosen = new Map([[1, 'Sample Old Man']]);
  assert.deepEqual(namesOf([['The Old Man of Sample', 'W']], chosen), ['Sample Old Man']);
});
