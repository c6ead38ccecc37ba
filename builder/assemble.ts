import { Network, Sections } from '@region';
import { encodeNetwork, encodeTerrain, jsonSection, packSections } from '@region/write';
import { buildMap } from './map';
import { curateNetwork } from './network';
import { readCuration } from './network/curation';
import { buildPlaces } from './places';
import { describeBuild, type BuildReport } from './report';
import type { Sources } from './types';

/** Is told of each step as it starts. */
export type Progress = (step: string) => void;

interface BuiltPackage {
  bytes: Uint8Array;
  report: BuildReport;
}

/** Turns the sources into a package's bytes. The same input always gives the same bytes. */
export async function assemblePackage(
  sources: Sources,
  curationFolder: string,
  progress: Progress,
): Promise<BuiltPackage> {
  progress('Curating the network');
  const { draft, ways, findings } = curateNetwork(sources, readCuration(curationFolder));
  const networkSections = encodeNetwork(draft);
  const network = new Network(new Sections(packSections(networkSections)));

  progress('Placing starts, summits and waypoints');
  const places = buildPlaces({ sources, network, curationFolder });

  progress('Drawing the map');
  const bytes = packSections({
    about: jsonSection(sources.about),
    places: jsonSection(places),
    ...networkSections,
    ...encodeTerrain(sources.terrain),
    ...(await buildMap({ sources, ways, places })),
  });
  return { bytes, report: describeBuild({ sources, network, places, findings, bytes }) };
}
