import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonStyles } from '@shared/components';
import { palette, space } from '@shared/design';
import { compassPoint } from '@shared/geo';
import { formatHeight, formatRange, type Units } from '@shared/units';
import { isUnderfoot } from '../rules/dial';
import { describeBearing, formatBearing, type Sighting } from '../rules/sightings';

interface SightingRowProps {
  sighting: Sighting;
  units: Units;
  onPress: (sighting: Sighting) => void;
}

export const SightingRow = memo(function SightingRow({
  sighting,
  units,
  onPress,
}: SightingRowProps) {
  const { summit, distanceM, bearing } = sighting;
  const isHere = isUnderfoot(sighting);
  const figures = `${formatHeight(summit.heightM, units)} high, ${formatRange(distanceM, units)} away`;
  return (
    <Pressable
      role="button"
      aria-label={`${summit.name}, ${figures}, ${isHere ? 'here' : describeBearing(bearing)}`}
      onPress={() => onPress(sighting)}
      style={({ pressed }) => [commonStyles.card, styles.row, pressed && commonStyles.pressed]}
    >
      <View style={commonStyles.fill}>
        <Text variant="titleMedium">{summit.name}</Text>
        <Text variant="bodyMedium" style={commonStyles.softText}>
          {figures}
        </Text>
      </View>
      <View style={styles.bearing}>
        <Text variant="titleLarge" style={styles.degrees}>
          {isHere ? 'Here' : formatBearing(bearing)}
        </Text>
        {!isHere && (
          <Text variant="bodySmall" style={commonStyles.softText}>
            {compassPoint(bearing)}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  bearing: { alignItems: 'flex-end' },
  degrees: { color: palette.green },
});
