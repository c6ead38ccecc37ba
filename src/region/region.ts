import { aboutSchema, type RegionAbout } from './about';
import { Sections } from './container';
import { Network } from './network/network';
import { placesSchema, type Places } from './places';
import { openTerrain, type Terrain } from './terrain';

/** An open package. It is read-only, and a new package is a new object. */
export interface Region extends Places {
  version: string;
  about: RegionAbout;
  network: Network;
  terrain: Terrain;
}

/** Opens a whole package in place, or throws `PackageFormatError`. */
export function openRegion(bytes: Uint8Array, version: string): Region {
  const sections = new Sections(bytes);
  return {
    version,
    about: sections.json('about', aboutSchema),
    network: new Network(sections),
    terrain: openTerrain(sections),
    ...sections.json('places', placesSchema),
  };
}
