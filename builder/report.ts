import type { Network, Places } from '@region';
import { gridReference } from '@shared/geo';
import type { Finding } from './network/screen';
import type { Sources } from './types';
import { walkableFrom } from './places/walkNodes';

interface Build {
  sources: Sources;
  network: Network;
  places: Places;
  findings: Finding[];
  bytes: Uint8Array;
}

/** The nodes that can be reached from a starting point without a scramble. */
function walkableNodes(network: Network, { startPoints }: Places): Set<number> {
  return walkableFrom(
    network,
    startPoints.flatMap(({ nodeId }) => network.findNode(nodeId) ?? []),
  );
}

function describeFinding({ concern, points, grade, pathName, ruling, decided }: Finding) {
  const { x, y } = points[points.length >> 1];
  return {
    concern,
    gridReference: gridReference({ x, y }, 8),
    at: `${Math.round(x)} ${Math.round(y)}`,
    gradePercent: Math.round(grade * 100),
    pathName,
    decided,
    use: ruling.use,
    name: ruling.name,
    reason: ruling.reason,
  };
}

/** What `report.json` holds. */
export function describeBuild({ sources, network, places, findings, bytes }: Build) {
  const walkable = walkableNodes(network, places);
  const wainwrights = places.summits.filter(({ list }) => list === 'wainwright');
  const unreachable = wainwrights.filter(
    ({ nodeId }) => !walkable.has((nodeId ? network.findNode(nodeId) : null) ?? -1),
  );
  const networkCm = network.arrays.segmentFlat.reduce((sum, flatCm) => sum + flatCm, 0);
  return {
    sample: sources.about.sample,
    bytes: bytes.length,
    networkKm: Math.round(networkCm / 1e4) / 10,
    nodes: network.header.nodes,
    segments: network.header.segments,
    startPoints: places.startPoints.length,
    startPointsWithParking: places.startPoints.filter(({ parking }) => parking !== 'unknown')
      .length,
    summits: places.summits.length,
    waypoints: places.waypoints.length,
    wainwrightsReachable: wainwrights.length - unreachable.length,
    wainwrightsUnreachable: unreachable.map(({ name }) => name),
    scrambles: network.header.scrambles.map(({ name }) => name).sort(),
    undecidedPaths: findings.filter(({ decided }) => !decided).length,
    screenedPaths: findings.map(describeFinding),
  };
}

export type BuildReport = ReturnType<typeof describeBuild>;
