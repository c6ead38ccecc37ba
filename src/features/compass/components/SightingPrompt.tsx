import { memo } from 'react';
import { SummitDetails } from '@features/map';
import { ActionButton, FigureRow, Prompt } from '@shared/components';
import { formatRange, type Units } from '@shared/units';
import { isUnderfoot } from '../rules/dial';
import { describeBearing, type Sighting } from '../rules/sightings';

interface SightingPromptProps {
  sighting: Sighting;
  units: Units;
  onShowOnMap: () => void;
  onClose: () => void;
}

export const SightingPrompt = memo(function SightingPrompt({
  sighting,
  units,
  onShowOnMap,
  onClose,
}: SightingPromptProps) {
  const bearing = isUnderfoot(sighting) ? 'Here' : describeBearing(sighting.bearing);
  return (
    <Prompt
      title="Summit"
      onDismiss={onClose}
      actions={
        <>
          <ActionButton look="plain" label="Show on map" onPress={onShowOnMap} />
          <ActionButton label="Close" onPress={onClose} />
        </>
      }
    >
      <SummitDetails summit={sighting.summit} />
      <FigureRow
        figures={[
          { label: 'Distance', value: formatRange(sighting.distanceM, units) },
          { label: 'Bearing', value: bearing },
        ]}
      />
    </Prompt>
  );
});
