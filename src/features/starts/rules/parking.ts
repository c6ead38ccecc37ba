import type { StartPoint } from '@region';

const LABELS: Record<StartPoint['parking'], string> = {
  free: 'Free parking',
  pay: 'Pay parking',
  limited: 'Limited parking',
  none: 'No parking',
  unknown: 'Parking unknown',
};

/** The kind with the year of its report, as charges and spaces change: "Pay parking (2018)". */
export function parkingLabel({ parking, parkingYear }: StartPoint): string {
  return parkingYear ? `${LABELS[parking]} (${parkingYear})` : LABELS[parking];
}

/** How far the badge can be trusted. */
export function parkingCaveat({ parking, parkingYear }: StartPoint): string {
  if (parking === 'unknown')
    return 'We have no reliable report, so check the signs when you arrive.';
  const report = parkingYear ? `From a report of ${parkingYear}` : 'From an undated report';
  const meaning =
    parking === 'limited' ? 'Limited means few spaces, and there may be a charge. ' : '';
  return `${meaning}${report}, so check the signs when you arrive.`;
}
