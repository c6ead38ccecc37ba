import { memo, useMemo, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSettings } from '@features/settings';
import type { Locality, Region } from '@region';
import { commonStyles, Glyph, GlyphButton, type GlyphName } from '@shared/components';
import { font, palette, radius, shadow, size, space } from '@shared/design';
import { foldName } from '@shared/search';
import { formatHeight, type Units } from '@shared/units';
import { placeSearch, type Found } from '../rules/search';

const MOST_RESULTS = 20;

const LOCALITIES: Record<Locality['kind'], { icon: GlyphName; detail: string }> = {
  town: { icon: 'home-group', detail: 'Town' },
  village: { icon: 'home-group', detail: 'Village' },
  hamlet: { icon: 'home-outline', detail: 'Hamlet' },
  lake: { icon: 'waves', detail: 'Lake' },
  tarn: { icon: 'waves', detail: 'Tarn' },
  pass: { icon: 'sign-direction', detail: 'Pass' },
};

function describe({ kind, place }: Found, units: Units): { icon: GlyphName; detail: string } {
  if (kind === 'start') return { icon: 'flag-variant', detail: `Start point, ${place.area}` };
  if (kind === 'locality') return LOCALITIES[place.kind];
  return { icon: 'image-filter-hdr', detail: `Fell, ${formatHeight(place.heightM, units)}` };
}

function Result({ found, onPress }: { found: Found; onPress: () => void }) {
  const { icon, detail } = describe(
    found,
    useSettings((settings) => settings.units),
  );
  return (
    <Pressable
      role="button"
      aria-label={`${found.place.name}. ${detail}`}
      onPress={onPress}
      style={({ pressed }) => [commonStyles.row, styles.result, pressed && styles.pressed]}
    >
      <Glyph name={icon} color={palette.inkSoft} />
      <View style={commonStyles.fill}>
        <Text variant="titleMedium">{found.place.name}</Text>
        <Text variant="bodyMedium" style={commonStyles.softText}>
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}

interface PlaceSearchProps {
  region: Region;
  top: number;
  onPick: (found: Found) => void;
  onListPress: () => void;
}

/** The floating search bar, with its results and the button that leads to the list of starts. */
export const PlaceSearch = memo(function PlaceSearch({
  region,
  top,
  onPick,
  onListPress,
}: PlaceSearchProps) {
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => (foldName(query) ? placeSearch(region)(query).slice(0, MOST_RESULTS) : null),
    [region, query],
  );
  const pick = (found: Found): void => {
    Keyboard.dismiss();
    setQuery('');
    onPick(found);
  };
  return (
    <View style={[styles.search, { top }]}>
      <View style={[commonStyles.row, styles.row]}>
        <View style={[styles.card, styles.field]}>
          <Glyph name="magnify" color={palette.inkSoft} />
          <TextInput
            aria-label="Search the map"
            placeholder="Fell, tarn, village or start"
            placeholderTextColor={palette.inkSoft}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => results?.[0] && pick(results[0])}
            autoCorrect={false}
            returnKeyType="search"
            maxFontSizeMultiplier={1.5}
            style={styles.input}
          />
          {query !== '' && (
            <GlyphButton icon="close" label="Clear search" onPress={() => setQuery('')} />
          )}
        </View>
        <GlyphButton
          floating
          icon="format-list-bulleted"
          label="Start Points"
          onPress={onListPress}
        />
      </View>
      {results && (
        <View style={[styles.card, styles.results]}>
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            {results.map((found) => (
              <Result
                key={`${found.kind} ${found.place.id}`}
                found={found}
                onPress={() => pick(found)}
              />
            ))}
            {results.length === 0 && (
              <Text role="status" variant="bodyLarge" style={styles.nothing}>
                Nothing on the map has that name. Try a part of it.
              </Text>
            )}
          </ScrollView>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  search: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    maxWidth: size.column,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  row: { pointerEvents: 'box-none' },
  card: { borderRadius: radius.lg, backgroundColor: palette.surface, ...shadow.floating },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: size.touch,
    borderRadius: radius.lg,
    paddingHorizontal: space.xs,
    fontFamily: font.regular,
    fontSize: 16,
    color: palette.ink,
  },
  results: { flexShrink: 1, overflow: 'hidden' },
  result: {
    minHeight: size.mainButton,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  pressed: { backgroundColor: palette.divider },
  nothing: { padding: space.lg },
});
