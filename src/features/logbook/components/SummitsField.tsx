import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRegion } from '@features/offline';
import { useSettings } from '@features/settings';
import { ActionButton, ChoiceRow, commonStyles, GlyphButton } from '@shared/components';
import { palette, radius, space } from '@shared/design';
import { formatHeight } from '@shared/units';
import type { LoggedSummit } from '../types';
import { Field } from './Field';
import { SearchPrompt } from './SearchPrompt';

interface SummitsFieldProps {
  summits: LoggedSummit[];
  onChange: (summits: LoggedSummit[]) => void;
}

export const SummitsField = memo(function SummitsField({ summits, onChange }: SummitsFieldProps) {
  const region = useRegion();
  const units = useSettings((settings) => settings.units);
  const [isOpen, setIsOpen] = useState(false);
  const has = (id: string): boolean => summits.some((summit) => summit.id === id);
  const toggle = ({ id, name }: LoggedSummit): void =>
    onChange(has(id) ? summits.filter((summit) => summit.id !== id) : [...summits, { id, name }]);

  return (
    <Field label="Summits reached">
      {summits.length > 0 && (
        <View style={styles.chips}>
          {summits.map((summit) => (
            <View key={summit.id} style={styles.chip}>
              <Text variant="bodyLarge" style={styles.name}>
                {summit.name}
              </Text>
              <GlyphButton
                icon="close"
                label={`Remove ${summit.name}`}
                colour={palette.purple}
                onPress={() => toggle(summit)}
              />
            </View>
          ))}
        </View>
      )}
      <ActionButton
        icon="image-filter-hdr"
        look="outlined"
        label="Choose summits"
        colour={palette.purple}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPrompt
          title={summits.length > 0 ? `Summits reached: ${summits.length}` : 'Summits reached'}
          searchLabel="Search summits"
          items={region?.summits ?? []}
          whenNoItems="The list of summits comes with the map. Download it in Settings, then add them to this entry."
          onClose={() => setIsOpen(false)}
        >
          {(found) =>
            found.map((summit) => (
              <ChoiceRow
                key={summit.id}
                role="checkbox"
                label={summit.name}
                detail={formatHeight(summit.heightM, units)}
                chosen={has(summit.id)}
                colour={palette.purple}
                onPress={() => toggle(summit)}
              />
            ))
          }
        </SearchPrompt>
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  chips: { ...commonStyles.row, flexWrap: 'wrap', marginBottom: space.xs },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.purpleTint,
  },
  name: { flexShrink: 1 },
});
