import type { NetworkDraft } from '@region/write';
import type { CuratedWay, Sources } from '../types';
import { connectedPieces, deadEnds, endKeys, totalLength } from './graph';
import { surveyedGround } from './ground';
import { draftNetwork } from './heights';
import { RulingIndex } from './rulings';
import { absorbBeyondScrambles } from './scrambles';
import { screenPaths, type Finding } from './screen';
import { cutSegments } from './segments';
import { openStretches, usefulStretches } from './select';
import { splitAtJunctions, splitAtPlaces } from './split';
import type { Ruling, Stretch } from './types';

/** A summit or car park gets a node on the nearest way, if one passes this close. */
const PLACE_REACH_M = 150;
/** A shorter piece that joins nothing is no walk, and would only catch presses meant for others. */
const SHORTEST_ISLAND_M = 1000;

export interface CuratedNetwork {
  draft: NetworkDraft;
  ways: CuratedWay[];
  findings: Finding[];
}

/** Marks the scrambles, and sets aside what is left out with the paths that lead only to it. */
function applyHazards(stretches: Stretch[], hazards: Ruling[], placeKeys: ReadonlySet<number>) {
  const index = new RulingIndex(hazards);
  const open: Stretch[] = [];
  const dangerous: Stretch[] = [];
  for (const { stretch, ruling } of stretches.flatMap((each) => index.divide(each))) {
    if (ruling?.use === 'leftOut') dangerous.push(stretch);
    else open.push({ ...stretch, scramble: ruling });
  }
  const approaches = deadEnds(open, (_, tip) => !placeKeys.has(tip), dangerous.flatMap(endKeys));
  return { open: without(open, approaches), dangerous, approaches };
}

function without(stretches: Stretch[], unwanted: Iterable<Stretch>): Stretch[] {
  const gone = new Set(unwanted);
  return stretches.filter((stretch) => !gone.has(stretch));
}

/** Turns the source's highways into the network that is safe by default. */
export function curateNetwork(sources: Sources, rulings: readonly Ruling[]): CuratedNetwork {
  const highways = splitAtJunctions(sources.lines.filter(({ tags }) => tags.highway));
  const allowed = openStretches(highways, sources);
  const carParks = sources.points.filter(({ tags }) => tags.amenity === 'parking');
  const parked = splitAtPlaces(allowed, carParks, PLACE_REACH_M);
  const useful = usefulStretches(parked.stretches, parked.keys);
  const topped = splitAtPlaces(useful, sources.hills, PLACE_REACH_M);
  const placeKeys = new Set([...parked.keys, ...topped.keys]);

  const findings = screenPaths(topped.stretches, sources, new RulingIndex(rulings));
  const hazards = [
    ...rulings.filter(({ use }) => use !== 'walk'),
    ...findings.filter(({ decided }) => !decided).map(({ ruling }) => ruling),
  ];
  const { open, dangerous, approaches } = applyHazards(topped.stretches, hazards, placeKeys);

  const kept: Stretch[][] = [];
  const islands: Stretch[][] = [];
  for (const piece of connectedPieces(open)) {
    const isWanted =
      totalLength(piece) >= SHORTEST_ISLAND_M && piece.some((each) => !each.scramble);
    if (isWanted) kept.push(absorbBeyondScrambles(piece));
    else islands.push(piece);
  }

  const unused = [without(highways, allowed), without(parked.stretches, useful), ...islands];
  const way = ({ tags, line }: Stretch, use: CuratedWay['use']): CuratedWay => ({
    tags,
    line,
    use,
  });
  return {
    draft: draftNetwork(
      cutSegments(kept.flat(), placeKeys),
      surveyedGround(sources.terrain, sources.hills),
    ),
    ways: [
      ...kept.flat().map((stretch) => way(stretch, stretch.scramble ? 'scramble' : 'walk')),
      ...[...unused.flat(), ...approaches].map((stretch) => way(stretch, 'leftOut')),
      ...dangerous.map((stretch) => ({ ...way(stretch, 'leftOut'), isHazard: true })),
    ],
    findings,
  };
}
