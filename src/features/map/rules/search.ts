import type { Locality, Places, StartPoint, Summit } from '@region';
import { nameSearch } from '@shared/search';
import { oncePer } from '@shared/oncePer';

export type Found =
  | { kind: 'start'; place: StartPoint }
  | { kind: 'summit'; place: Summit }
  | { kind: 'locality'; place: Locality };

/** Among equally good matches, Wainwrights come first and minor tops last. */
export const placeSearch = oncePer(({ startPoints, summits, localities }: Places) => {
  const fells = (areWainwrights: boolean): Found[] =>
    summits
      .filter(({ list }) => (list === 'wainwright') === areWainwrights)
      .map((place) => ({ kind: 'summit', place }));
  return nameSearch<Found>(
    [
      ...fells(true),
      ...localities.map((place): Found => ({ kind: 'locality', place })),
      ...startPoints.map((place): Found => ({ kind: 'start', place })),
      ...fells(false),
    ],
    ({ place }) => place.name,
  );
});
