import { memo, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { useSettings } from '@features/settings';
import type { RecommendedWaypoint, Region, StartPoint } from '@region';
import { ActionButton, commonStyles, Glyph, Prompt } from '@shared/components';
import { palette, size } from '@shared/design';
import { nameSearch } from '@shared/search';
import { formatHeight } from '@shared/units';
import { isOnScramble } from '../rules/suggestions';
import { placeIcon } from './placeIcons';

const MOST_MATCHES = 20;

type Place = StartPoint | RecommendedWaypoint;

interface PlaceFinderProps {
  region: Region;
  onPick: (place: Place) => void;
  onDismiss: () => void;
}

/** Adds any fell, tarn, pass or start by name, however far off, and with no need to see the map. */
export const PlaceFinder = memo(function PlaceFinder({
  region,
  onPick,
  onDismiss,
}: PlaceFinderProps) {
  const units = useSettings((settings) => settings.units);
  const [query, setQuery] = useState('');
  const search = useMemo(() => {
    const ranked = [...region.waypoints].sort((a, b) => a.rank - b.rank);
    return nameSearch<Place>([...ranked, ...region.startPoints], ({ name }) => name);
  }, [region]);
  const isAsked = query.trim() !== '';
  const matches = isAsked ? search(query).slice(0, MOST_MATCHES) : [];

  return (
    <Prompt
      title="Add a place"
      onDismiss={onDismiss}
      actions={<ActionButton look="plain" label="Cancel" onPress={onDismiss} />}
    >
      <TextInput
        mode="outlined"
        label="Fell, tarn, pass or start"
        aria-label="Fell, tarn, pass or start"
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.matches}>
        {matches.map((place) => (
          <Pressable
            key={place.id}
            role="button"
            style={({ pressed }) => [
              commonStyles.row,
              styles.match,
              pressed && commonStyles.pressed,
            ]}
            onPress={() => onPick(place)}
          >
            <Glyph
              name={
                'kind' in place ? placeIcon(place, isOnScramble(region.network, place)) : 'parking'
              }
              size={20}
              color={palette.green}
            />
            <Text variant="bodyLarge" style={commonStyles.fill}>
              {place.name}
            </Text>
            <Text style={commonStyles.softText}>
              {isOnScramble(region.network, place) && 'Scramble, '}
              {'kind' in place ? formatHeight(place.heightM, units) : place.area}
            </Text>
          </Pressable>
        ))}
        {isAsked && matches.length === 0 && (
          <Text style={commonStyles.softText}>
            Nothing has that name. Press and hold a path on the map instead.
          </Text>
        )}
      </View>
    </Prompt>
  );
});

const styles = StyleSheet.create({
  // Holds the field still while the first few matches come and go.
  matches: { minHeight: size.touch * 4 },
  match: { minHeight: size.touch },
});
