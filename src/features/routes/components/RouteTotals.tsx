import { memo } from 'react';
import { useSettings } from '@features/settings';
import { FigureRow } from '@shared/components';
import { formatLength, formatEstimate, formatHeight } from '@shared/units';
import type { Totals } from '@walking';

/** A route's four figures, in the walker's units and at their pace. */
export const RouteTotals = memo(function RouteTotals({ totals }: { totals: Totals }) {
  const { units, paceFactor } = useSettings();
  return (
    <FigureRow
      fontSize={17}
      figures={[
        { label: 'Distance', value: formatLength(totals.distanceM, units) },
        { label: 'Ascent', value: formatHeight(totals.ascentM, units) },
        { label: 'Descent', value: formatHeight(totals.descentM, units) },
        { label: 'Walking time', value: formatEstimate(totals.minutes * paceFactor) },
      ]}
    />
  );
});
