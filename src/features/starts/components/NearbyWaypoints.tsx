import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSettings } from '@features/settings';
import type { RecommendedWaypoint, StartPoint } from '@region';
import { commonStyles, Glyph } from '@shared/components';
import { palette, size } from '@shared/design';
import { compassPoint, initialBearing, toLatLon, type GridPoint } from '@shared/geo';
import { formatHeight, formatRange } from '@shared/units';
import { waypointsNear } from '../rules/ordering';

interface NearbyWaypointsProps {
  start: StartPoint;
  waypoints: readonly RecommendedWaypoint[];
  onShow: (point: GridPoint) => void;
}

export const NearbyWaypoints = memo(function NearbyWaypoints({
  start,
  waypoints,
  onShow,
}: NearbyWaypointsProps) {
  const units = useSettings((settings) => settings.units);
  const nearby = useMemo(() => waypointsNear(start, waypoints), [start, waypoints]);
  return (
    <View style={commonStyles.card}>
      <Text role="heading" variant="titleMedium">
        Recommended waypoints nearby
      </Text>
      {nearby.length === 0 && (
        <Text variant="bodyLarge">
          None is close. In the Planner, hold any path to add your own.
        </Text>
      )}
      {nearby.map(({ waypoint, distanceM }) => {
        const direction = compassPoint(initialBearing(start, toLatLon(waypoint)));
        const height = formatHeight(waypoint.heightM, units);
        const detail = `${formatRange(distanceM, units)} ${direction}, ${waypoint.kind} at ${height}`;
        return (
          <Pressable
            key={waypoint.id}
            role="button"
            aria-label={`${waypoint.name}, ${detail}. Show on map`}
            onPress={() => onShow(waypoint)}
            style={({ pressed }) => [commonStyles.row, styles.row, pressed && commonStyles.pressed]}
          >
            <View style={commonStyles.fill}>
              <Text variant="bodyLarge">{waypoint.name}</Text>
              <Text variant="bodyMedium" style={commonStyles.softText}>
                {detail}
              </Text>
            </View>
            <Glyph name="map-search-outline" color={palette.green} />
          </Pressable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
});
