import type { Region, Summit } from '@region';
import { oncePer } from '@shared/oncePer';
import type { Plan } from '@walking';

export interface SummitOnRoute {
  summit: Summit;
  /** Horizontal distance from the start. */
  alongM: number;
}

const summitsByNode = oncePer(
  ({ summits, network }: Region): Map<number | null, Summit> =>
    new Map(
      // Where two tops share a node, the more prominent comes last and wins.
      [...summits]
        .sort((a, b) => a.dropM - b.dropM)
        .map((summit) => [summit.nodeId ? network.findNode(summit.nodeId) : null, summit]),
    ),
);

/** The summits that a plan's legs reach, whether or not they are waypoints, in walking order. */
export function summitsOnRoute({ region, legs }: Plan): SummitOnRoute[] {
  const { network } = region;
  const byNode = summitsByNode(region);
  const reached: SummitOnRoute[] = [];
  let alongM = 0;
  for (const stride of legs.flatMap((leg) => leg?.strides ?? [])) {
    alongM += network.arrays.segmentFlat[stride >> 1] / 100;
    const summit = byNode.get(network.strideEnd(stride));
    if (summit) reached.push({ summit, alongM });
  }
  return reached;
}

/** "Scafell Pike from Lake Head": the highest summit reached, or else the furthest waypoint. */
export function suggestName(plan: Plan): string {
  const [start, ...others] = plan.waypoints;
  const [highest] = summitsOnRoute(plan).sort((a, b) => b.summit.heightM - a.summit.heightM);
  const goal =
    highest?.summit.name ?? others.filter(({ nodeId }) => nodeId !== start.nodeId).pop()?.label;
  return `${goal} from ${start.label.replace(/ \(.*\)$/, '')}`;
}
