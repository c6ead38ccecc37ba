import { aboutSchema, type RegionAbout } from './about';
import { Sections } from './container';
import { Network } from './network/network';
import { placesSchema, type Places } from './places';
import { openTerrain, type Terrain } from './terrain';
import { openTiles, type Tiles } from './tiles/tiles';

/** An open package. It is read-only, and a new package is a new object. */
export interface Region extends Places {
  version: string;
  about: RegionAbout;
  network: Network;
  terrain: Terrain;
  tiles: Tiles;
}

/** Opens a whole package in place, or throws `PackageFormatError`. */
export function openRegion(bytes: Uint8Array, version: string): Region {
  const sections = new Sections(bytes);
  const about = sections.json('about', aboutSchema);
  return {
    version,
    about,
    network: new Network(sections),
    terrain: openTerrain(sections),
    tiles: openTiles(sections, about.bounds),
    ...sections.json('places', placesSchema),
  };
}
