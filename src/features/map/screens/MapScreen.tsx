import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RegionGate } from '@features/offline';
import type { Region } from '@region';
import { commonStyles, Glyph, GlyphButton } from '@shared/components';
import { palette, radius, shadow, size, space } from '@shared/design';
import type { GridPoint } from '@shared/geo';
import type { TabProps } from '@shared/screens';
import { FellMap } from '../components/FellMap';
import { MapKey } from '../components/MapKey';
import { PlaceSearch } from '../components/PlaceSearch';
import { PlaceSheet } from '../components/PlaceSheet';
import { WALKING_SCALE } from '../rules/camera';
import type { Found } from '../rules/search';
import { rememberHomeView } from '../store/homeView.store';
import type { FellMapHandle } from '../types';

/** Wide enough to take in a town or most of a lake. */
const BROAD_SCALE = 10;

const scaleFor = ({ kind, place }: Found): number =>
  kind === 'locality' && (place.kind === 'lake' || place.kind === 'town')
    ? BROAD_SCALE
    : WALKING_SCALE;

function PlanButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Plan a route"
      onPress={onPress}
      style={({ pressed }) => [styles.plan, pressed && commonStyles.pressed]}
    >
      <Glyph name="map-marker-path" size={28} color={palette.onColour} />
    </Pressable>
  );
}

function HomeMap({ region, navigation, route }: TabProps<'Map'> & { region: Region }) {
  const map = useRef<FellMapHandle>(null);
  const top = useSafeAreaInsets().top + space.sm;
  const [found, setFound] = useState<Found | { kind: 'point'; place: GridPoint } | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  const detailed = found?.kind === 'start' || found?.kind === 'summit' ? found : null;

  const shown = route.params?.show;
  const [lastShown, setLastShown] = useState<GridPoint>();
  if (shown !== lastShown) {
    setLastShown(shown);
    if (shown) setFound({ kind: 'point', place: shown });
  }
  useEffect(() => {
    if (!shown) return;
    map.current?.showPoint(shown, WALKING_SCALE);
    navigation.setParams({ show: undefined });
  }, [shown, navigation]);

  const open = (place: Found, scale?: number): void => {
    setFound(place);
    map.current?.showPoint(place.place, scale);
  };

  return (
    <View style={commonStyles.fill}>
      <FellMap
        ref={map}
        region={region}
        covered={{ top: top + size.touch, bottom: detailed ? sheetHeight : 0 }}
        highlight={found?.place}
        onRest={rememberHomeView}
        onStartPress={(place) => open({ kind: 'start', place })}
        onSummitPress={(place) => open({ kind: 'summit', place })}
        corner={!detailed && <PlanButton onPress={() => navigation.navigate('Planner')} />}
        buttons={
          !detailed && (
            <>
              <GlyphButton
                floating
                icon="compass-outline"
                label="Summit Compass"
                onPress={() => navigation.navigate('Compass')}
              />
              <GlyphButton
                floating
                icon="book-outline"
                label="Open Logbook"
                onPress={() => navigation.navigate('Logbook')}
              />
              <GlyphButton
                floating
                icon="map-legend"
                label="Map key"
                onPress={() => setIsKeyOpen(true)}
              />
            </>
          )
        }
      />
      {detailed && (
        <PlaceSheet
          region={region}
          found={detailed}
          onHeight={setSheetHeight}
          onClose={() => setFound(null)}
          onDetails={({ id }) => navigation.navigate('StartPoint', { startId: id })}
          onPlan={(request) => {
            setFound(null);
            navigation.navigate('Planner', { request });
          }}
        />
      )}
      <PlaceSearch
        region={region}
        top={top}
        onPick={(place) => open(place, scaleFor(place))}
        onListPress={() => navigation.navigate('StartPoints')}
      />
      {isKeyOpen && <MapKey about={region.about} onDismiss={() => setIsKeyOpen(false)} />}
    </View>
  );
}

export const MapScreen = memo(function MapScreen(props: TabProps<'Map'>) {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="dark" />}
      <RegionGate>
        {(region) => <HomeMap key={region.version} region={region} {...props} />}
      </RegionGate>
    </>
  );
});

const styles = StyleSheet.create({
  plan: {
    width: size.mainButton,
    height: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.green,
    ...shadow.floating,
  },
});
