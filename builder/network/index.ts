import type { NetworkDraft } from '@region/write';
import type { CuratedWay, Sources } from '../types';
import { isTaggedDangerous, wayKind } from './access';
import { connectedPieces, deadEnds, endKeys, totalLength } from './graph';
import { surveyedGround } from './ground';
import { draftNetwork } from './heights';
import { vertex } from './lines';
import { findPark, type Park } from './park';
import { RulingIndex } from './rulings';
import { absorbBeyondScrambles } from './scrambles';
import { screenPaths, type Finding } from './screen';
import { cutSegments } from './segments';
import { openStretches, usefulStretches } from './select';
import { splitAtJunctions, splitAtPlaces } from './split';
import type { Curation, Stretch } from './types';

/** A summit or car park gets a node on the nearest way, if one passes this close. */
const PLACE_REACH_M = 150;
/** A shorter piece that joins nothing is no walk, and would only catch presses meant for others. */
const SHORTEST_ISLAND_M = 1000;

interface CuratedNetwork {
  draft: NetworkDraft;
  ways: CuratedWay[];
  findings: Finding[];
}

function without(stretches: Stretch[], unwanted: Iterable<Stretch>): Stretch[] {
  const gone = new Set(unwanted);
  return stretches.filter((stretch) => !gone.has(stretch));
}

/** Marks the scrambles, and sets aside what is left out with the paths that lead only to it. */
function applyHazards(stretches: Stretch[], hazards: RulingIndex, placeKeys: ReadonlySet<number>) {
  const open: Stretch[] = [];
  const dangerous: Stretch[] = [];
  for (const { stretch, ruling } of stretches.flatMap((each) => hazards.divide(each))) {
    if (ruling?.use === 'leftOut') dangerous.push(stretch);
    else open.push({ ...stretch, scramble: ruling });
  }
  const approaches = deadEnds(open, (_, tip) => !placeKeys.has(tip), dangerous.flatMap(endKeys));
  return { open: without(open, approaches), closed: [...dangerous, ...approaches] };
}

const isWorthKeeping = (piece: Stretch[], park: Park): boolean =>
  totalLength(piece) >= SHORTEST_ISLAND_M &&
  piece.some(({ scramble, line }) => !scramble && park.holds(vertex(line, 0)));

/** Every highway with its class, for the map. */
function describeWays(kept: Stretch[], unused: Stretch[], hazards: RulingIndex): CuratedWay[] {
  return [
    ...kept.map(({ tags, line, scramble }): CuratedWay => ({
      tags,
      line,
      use: scramble ? 'scramble' : 'walk',
    })),
    ...unused
      .flatMap((stretch) => hazards.divide(stretch))
      .map(({ stretch: { tags, line }, ruling }): CuratedWay => ({
        tags,
        line,
        use: 'leftOut',
        // A corridor along a shore may clip the road behind it.
        isHazard: (ruling !== undefined && wayKind(tags) === 'path') || isTaggedDangerous(tags),
      })),
  ];
}

/** Turns the source's highways into a network that is safe by default. */
export function curateNetwork(
  sources: Sources,
  { rulings, pavements, bikeTrails }: Curation,
): CuratedNetwork {
  const park = findPark(sources);
  const highways = splitAtJunctions(sources.lines.filter(({ tags }) => tags.highway));
  const allowed = openStretches(highways, park, bikeTrails);
  const carParks = [
    ...sources.points.filter(({ tags }) => tags.amenity === 'parking'),
    ...sources.areas
      .filter(({ tags }) => tags.amenity === 'parking')
      .map(({ rings }) => vertex(rings[0], 0)),
  ];
  const parked = splitAtPlaces(allowed, carParks, PLACE_REACH_M);
  const useful = usefulStretches(parked.stretches, parked.keys, new RulingIndex(pavements));
  const topped = splitAtPlaces(useful, sources.hills, PLACE_REACH_M);
  const placeKeys = new Set([...parked.keys, ...topped.keys]);

  const findings = screenPaths(topped.stretches, sources, new RulingIndex(rulings));
  const hazards = new RulingIndex([
    ...rulings.filter(({ use }) => use !== 'walk'),
    ...findings.filter(({ decided }) => !decided).map(({ ruling }) => ruling),
  ]);
  const { open, closed } = applyHazards(topped.stretches, hazards, placeKeys);

  const pieces = connectedPieces(open);
  const kept = pieces.filter((piece) => isWorthKeeping(piece, park)).flatMap(absorbBeyondScrambles);
  const unused = [
    ...without(highways, allowed),
    ...without(parked.stretches, useful),
    ...closed,
    ...pieces.filter((piece) => !isWorthKeeping(piece, park)).flat(),
  ];
  const ground = surveyedGround(sources.terrain, sources.hills);
  return {
    draft: draftNetwork(cutSegments(kept, placeKeys), ground),
    ways: describeWays(kept, unused, hazards),
    findings,
  };
}
