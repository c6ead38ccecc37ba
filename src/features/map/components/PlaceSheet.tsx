import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSettings } from '@features/settings';
import { ParkingBadge } from '@features/starts';
import type { Region, StartPoint, Summit } from '@region';
import { ActionButton, commonStyles, GlyphButton } from '@shared/components';
import { palette, radius, shadow, size, space } from '@shared/design';
import type { PlannerRequest } from '@shared/screens';
import { formatHeight } from '@shared/units';
import type { Found } from '../rules/search';
import { SummitDetails } from './SummitDetails';

interface Actions {
  onPlan: (request: PlannerRequest) => void;
  onDetails: (start: StartPoint) => void;
}

function StartBody({ start, onPlan, onDetails }: Actions & { start: StartPoint }) {
  const units = useSettings((settings) => settings.units);
  return (
    <>
      <View style={styles.besideClose}>
        <Text role="heading" variant="titleLarge">
          {start.name}
        </Text>
        <Text variant="bodyLarge" style={commonStyles.softText}>
          {start.area} · {formatHeight(start.elevationM, units)}
        </Text>
      </View>
      <ParkingBadge start={start} />
      <View style={styles.actions}>
        <ActionButton look="outlined" label="Details" onPress={() => onDetails(start)} />
        <ActionButton
          icon="map-marker-path"
          label="Plan from here"
          onPress={() => onPlan({ startId: start.id })}
          style={styles.main}
        />
      </View>
    </>
  );
}

function SummitBody({ summit, region, onPlan }: Actions & { summit: Summit; region: Region }) {
  return (
    <>
      <View style={styles.besideClose}>
        <SummitDetails summit={summit} />
      </View>
      {region.waypoints.some(({ id }) => id === summit.id) ? (
        <ActionButton
          icon="map-marker-plus"
          label="Add to route"
          onPress={() => onPlan({ waypointId: summit.id })}
        />
      ) : (
        <Text variant="bodyMedium" style={commonStyles.softText}>
          {summit.nodeId
            ? 'To include this top, press and hold on it in the Planner.'
            : 'No mapped path reaches this top, so a route cannot include it.'}
        </Text>
      )}
    </>
  );
}

interface PlaceSheetProps extends Actions {
  region: Region;
  found: Exclude<Found, { kind: 'locality' }>;
  onHeight: (height: number) => void;
  onClose: () => void;
}

const HANDLE_HEIGHT = 24;

/** The details of a tapped pin or summit. It shows while it is mounted. */
export const PlaceSheet = memo(function PlaceSheet({
  region,
  found,
  onHeight,
  onClose,
  ...actions
}: PlaceSheetProps) {
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      // Otherwise a screen reader takes the whole sheet for one slider.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Backing}
      handleComponent={Handle}
    >
      <BottomSheetView>
        <View
          style={[commonStyles.column, styles.body]}
          onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + HANDLE_HEIGHT)}
        >
          {found.kind === 'start' ? (
            <StartBody start={found.place} {...actions} />
          ) : (
            <SummitBody summit={found.place} region={region} {...actions} />
          )}
          <GlyphButton icon="close" label="Close" onPress={onClose} style={styles.close} />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
});

function Backing() {
  return <View style={styles.backing} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backing: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    marginVertical: (HANDLE_HEIGHT - space.xs) / 2,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  body: { paddingTop: space.sm },
  besideClose: { paddingRight: size.touch - space.sm },
  close: { position: 'absolute', top: 0, right: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
