import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { gridDistance } from '@shared/geo';
import { foldName, nameSearch } from '@shared/search';
import { planProblem, planRoute, waypointNear } from '@walking';
import { hasRealFells, realRegion } from '../../test/regions';
import { CURATION_FOLDER } from '../build';
import { readStartList } from './lists';

const named = (places, wanted: string) => places.find(({ name }) => name === wanted);
const namesWhere = (places, isSo) => places.filter(isSo).map(({ name }) => name);

describe('the list of real starts', () => {
  const { rows } = readStartList(path.join(CURATION_FOLDER, 'starts.csv'));

  test('has more than 150, each with a source', () => {
    assert.ok(rows.length > 150);
    assert.deepEqual(
      namesWhere(rows, ({ source }) => !/^https?:/.test(source ?? '')),
      [],
    );
  });

  test('has at least three in every valley', () => {
    const count = (area: string): number => rows.filter((row) => row.area === area).length;
    assert.deepEqual(
      namesWhere(rows, ({ area }) => count(area) < 3),
      [],
    );
  });

  test('has no hotel, pub or school, and no two starts in one spot', () => {
    const isDoubled = (row) =>
      rows.some((other) => other !== row && gridDistance(row, other) < 100);
    assert.deepEqual(
      namesWhere(rows, ({ name }) => /\b(hotel|inn|arms|school)\b/i.test(name)),
      [],
    );
    assert.deepEqual(namesWhere(rows, isDoubled), []);
  });
});

describe('the real places', { skip: !hasRealFells }, () => {
  const nodeOf = ({ nodeId }) => realRegion().network.findNode(nodeId);
  const offsetM = (place) => gridDistance(place, realRegion().network.nodePoint(nodeOf(place)));

  test('each start is within 80 m of its node', () => {
    assert.deepEqual(
      namesWhere(realRegion().startPoints, (start) => offsetM(start) > 80),
      [],
    );
  });

  test('no old or undated report shows as free', () => {
    const isDoubtful = ({ parking, parkingYear }) => parking === 'free' && !(parkingYear >= 2017);
    assert.deepEqual(namesWhere(realRegion().startPoints, isDoubtful), []);
  });

  test('the usual start for Scafell Pike is found by either of its names', () => {
    const search = nameSearch(realRegion().startPoints, ({ name }) => name);
    for (const query of ['Wasdale National Trust', 'lake head']) {
      assert.equal(search(query)[0].id, 'lake-head-wasdale-national-trust');
    }
  });

  test('all 214 Wainwrights have a node within 100 m, and a waypoint of rank 1', () => {
    const { summits, waypoints } = realRegion();
    const wainwrights = summits.filter(({ list }) => list === 'wainwright');
    const isOffered = ({ id }) => waypoints.some((one) => one.id === id && one.rank === 1);
    assert.equal(wainwrights.length, 214);
    assert.deepEqual(
      namesWhere(wainwrights, (fell) => !isOffered(fell) || offsetM(fell) > 100),
      [],
    );
  });

  test('summits go by the names that walkers say, under the ids that logbooks hold', () => {
    const ids = [
      'Scafell Pike',
      'Blencathra',
      'Cat Bells',
      'Coniston Old Man',
      'Red Pike (Wasdale)',
    ].map((name) => named(realRegion().summits, name)?.id);
    assert.deepEqual(ids, ['hill-2359', 'hill-2320', 'hill-2490', 'hill-2634', 'hill-2378']);
    const isRaw = ({ name }) => /[[\]]| - |nameless|Wainwright/.test(name);
    assert.deepEqual(namesWhere(realRegion().summits, isRaw), []);
  });

  test('no two starts, summits or waypoints share a name or an id', () => {
    const { startPoints, summits, waypoints } = realRegion();
    for (const places of [startPoints, summits, waypoints]) {
      assert.equal(new Set(places.map(({ name }) => foldName(name))).size, places.length);
      assert.equal(new Set(places.map(({ id }) => id)).size, places.length);
    }
  });

  test('only the two edges stand on a scramble, each on its own', () => {
    const { network, startPoints, waypoints } = realRegion();
    const onScrambles = [...startPoints, ...waypoints].flatMap((place) =>
      network
        .scramblesAt(nodeOf(place))
        .map((number) => [place.name, network.scramble(number).name]),
    );
    assert.deepEqual(onScrambles, [
      ['Striding Edge', 'Striding Edge'],
      ['Swirral Edge', 'Swirral Edge'],
    ]);
  });

  test('the router joins every start and waypoint to the next', () => {
    const region = realRegion();
    const places = [...region.startPoints, ...region.waypoints];
    const stop = (place) => waypointNear(region.network, region.network.nodePoint(nodeOf(place)));
    const isCutOff = (place, i) => {
      const before = places.at(i - 1);
      if (before.nodeId === place.nodeId) return false;
      return planProblem(planRoute(region, [stop(before), stop(place)])) !== null;
    };
    assert.deepEqual(namesWhere(places, isCutOff), []);
  });

  test('each pass is on its col: the ground rises on two sides and falls on two', () => {
    const { terrain, waypoints } = realRegion();
    const isCol = ({ x, y }): boolean =>
      [150, 300, 500].some((metres) => {
        const isHigher = Array.from({ length: 24 }, (_, i) => {
          const angle = (i * Math.PI) / 12;
          const around = { x: x + metres * Math.sin(angle), y: y + metres * Math.cos(angle) };
          return terrain.heightAt(around) > terrain.heightAt({ x, y });
        });
        return isHigher.filter((higher, i) => higher !== isHigher.at(i - 1)).length >= 4;
      });
    const passes = waypoints.filter(({ kind }) => kind === 'pass');
    assert.deepEqual(
      namesWhere(passes, (pass) => !isCol(pass)),
      [],
    );
    for (const name of [
      'Sty Head',
      'Esk Hause',
      'Black Sail Pass',
      'Nan Bield Pass',
      'Sticks Pass',
    ]) {
      assert.equal(named(passes, name)?.rank, 1, name);
    }
  });

  test('the lakes are lakes, and no river is', () => {
    const lakes = namesWhere(realRegion().localities, ({ kind }) => kind === 'lake');
    for (const name of ['Windermere', 'Ullswater', 'Wast Water', 'Buttermere', 'Rydal Water']) {
      assert.ok(lakes.includes(name), name);
    }
    assert.deepEqual(
      lakes.filter((name) => /River|Ehen|Leven/.test(name)),
      [],
    );
  });
});
