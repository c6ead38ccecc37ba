import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSettings } from '@features/settings';
import { ActionButton } from '@shared/components';
import { palette, space } from '@shared/design';
import { formatRange } from '@shared/units';
import type { RecommendedWaypoint } from '@region';
import type { Suggestion } from '../rules/suggestions';
import { PLACE_ICONS } from './placeIcons';

interface NextStopsProps {
  suggestions: readonly Suggestion[];
  onPick: (place: RecommendedWaypoint) => void;
}

/** The recommended waypoints near the end of the route, as a row that scrolls. */
export const NextStops = memo(function NextStops({ suggestions, onPick }: NextStopsProps) {
  const units = useSettings((settings) => settings.units);
  return (
    <ScrollView
      // A new end of the route starts the row again from its best suggestion.
      key={suggestions[0]?.place.id}
      horizontal
      aria-label="Recommended waypoints"
      contentContainerStyle={styles.row}
    >
      {suggestions.map(({ place, distanceM }) => (
        <ActionButton
          key={place.id}
          look="plain"
          colour={palette.greenDark}
          icon={PLACE_ICONS[place.kind]}
          label={`${place.name} · ${formatRange(distanceM, units)}`}
          accessibilityLabel={`Add ${place.name}, ${formatRange(distanceM, units)} away`}
          style={styles.stop}
          onPress={() => onPick(place)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg },
  stop: { backgroundColor: palette.greenTint },
});
