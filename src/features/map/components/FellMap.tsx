import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { PositionReadout } from '@features/location';
import type { Region } from '@region';
import { palette, radius, size } from '@shared/design';
import { centreOf, isWithin, type GridBounds, type GridPoint } from '@shared/geo';
import { useAim, type Aim } from '../hooks/useAim';
import { useCamera } from '../hooks/useCamera';
import { useLocate } from '../hooks/useLocate';
import type { GestureListeners } from '../hooks/useMapGestures';
import { useSheet } from '../hooks/useSheet';
import { useSteady } from '../hooks/useSteady';
import { centredOn, openOffset, scaleToFit, zoomAbout, type Viewport } from '../rules/camera';
import { homeView } from '../store/homeView.store';
import type { FellMapProps } from '../types';
import { Margins } from './Margins';
import { Overview } from './Overview';
import { Pegged } from './Pegged';
import type { Tapped } from './Pins';
import { Sheets } from './Sheets';
import { Surface } from './Surface';
import { Walker } from './Walker';

const NONE = [] as const;
/** A browser sends its click a moment after the pointer lifts. */
const CLICK_LAG_MS = 50;

const fitting =
  (bounds: GridBounds): Aim =>
  (_, viewport) =>
    centredOn(centreOf(bounds), scaleToFit(bounds, viewport), viewport);

function openingAim(region: Region, bounds: GridBounds | undefined): Aim {
  if (bounds) return fitting(bounds);
  const { minX, minY, maxX, maxY } = region.about.bounds;
  const home = homeView(region);
  return (_, { width, height }) =>
    home ?? {
      ...centreOf(region.about.bounds),
      scale: Math.min((maxX - minX) / width, (maxY - minY) / height),
    };
}

function useViewport({ top, bottom } = { top: 0, bottom: 0 }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser gives a hidden tab no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }, []);
  const viewport = useMemo<Viewport | null>(
    () => (width > 0 ? { width, height, top, bottom } : null),
    [width, height, top, bottom],
  );
  return { viewport, onLayout };
}

/** The map that every screen uses. It fills its parent. */
export const FellMap = memo(function FellMap({ ref, ...props }: FellMapProps) {
  const { region, covered, lines = NONE, markers = NONE, highlight, follow = false } = props;
  const { bounds } = region.about;
  const { viewport, onLayout } = useViewport(covered);
  const camera = useCamera();
  const { sheet, drawFor } = useSheet(camera, viewport, bounds, useSteady(props.onRest));
  const [opening] = useState(() => openingAim(region, props.initialBounds));
  const { aim, nudge, release } = useAim(camera, viewport, bounds, opening, drawFor);
  // While a gesture has the map, a new fix must not move it. Nor is the gesture a tap on a pin,
  // though a pin moves with a dragged map, so that in a browser the drag ends as a click on it.
  const isSeized = useRef(false);
  const aimIfFree = useSteady((at: Aim) => isSeized.current || aim(at));
  const { position, locate } = useLocate(bounds, useIsFocused(), aimIfFree, props);
  const [isReadingOut, setIsReadingOut] = useState(false);

  const showPoint = useCallback(
    (point: GridPoint, scale?: number) =>
      aim((now, room) => centredOn(point, scale ?? now.scale, room)),
    [aim],
  );
  useImperativeHandle(ref, () => ({ showPoint, showBounds: (shown) => aim(fitting(shown)) }), [
    aim,
    showPoint,
  ]);
  const zoom = useSteady((factor: number) =>
    nudge((now, room) =>
      zoomAbout(now, bounds, room, factor, {
        x: room.width / 2,
        y: room.height / 2 + openOffset(room),
      }),
    ),
  );

  const listeners: GestureListeners = {
    onSeize: useSteady((isDrag: boolean) => {
      isSeized.current = true;
      release();
      if (isDrag && follow) props.onFollowChange?.(false);
    }),
    onLift: useSteady(() => {
      if (isSeized.current) setTimeout(() => (isSeized.current = false), CLICK_LAG_MS);
    }),
    onLongPress: useSteady(props.onLongPress),
  };
  const onPress = useSteady((tapped: Tapped) => {
    if (isSeized.current) return;
    if (tapped.kind === 'marker') props.onMarkerPress?.(tapped.marker.id);
    if (tapped.kind === 'start') props.onStartPress?.(tapped.start);
    if (tapped.kind === 'summit') props.onSummitPress?.(tapped.summit);
    if (tapped.kind === 'cluster') {
      nudge((now, room) =>
        centredOn(tapped.point, Math.min(tapped.openScale, now.scale / 2), room),
      );
    }
  });
  const readOut = useSteady(() => setIsReadingOut(!isSeized.current));

  const hasStarts = !!props.onStartPress;
  const areSummitsLive = !!props.onSummitPress;
  const areMarkersLive = !!props.onMarkerPress;
  const overlays = useMemo(
    () => ({ markers, hasStarts, areSummitsLive, areMarkersLive, onPress }),
    [markers, hasStarts, areSummitsLive, areMarkersLive, onPress],
  );

  return (
    <View testID="map-room" style={styles.room} onLayout={onLayout}>
      {viewport && sheet && (
        <Surface camera={camera} viewport={viewport} bounds={bounds} listeners={listeners}>
          <Overview region={region} camera={camera} />
          <Sheets region={region} camera={camera} sheet={sheet} lines={lines} overlays={overlays} />
          {highlight && (
            <Pegged camera={camera} point={highlight} size={size.touch}>
              <View testID="map-highlight" style={styles.highlight} />
            </Pegged>
          )}
          {position && <Walker camera={camera} position={position} onPress={readOut} />}
        </Surface>
      )}
      <Margins
        about={region.about}
        top={covered?.top ?? 0}
        bottom={covered?.bottom ?? 0}
        scale={sheet?.frame.scale ?? null}
        isFollowing={follow}
        onZoom={zoom}
        onLocate={locate}
        buttons={props.buttons}
        corner={props.corner}
      />
      {isReadingOut && (
        <PositionReadout
          heightAt={(point) => (isWithin(point, bounds) ? region.terrain.heightAt(point) : null)}
          onDismiss={() => setIsReadingOut(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: palette.divider },
  highlight: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    backgroundColor: `${palette.purple}45`,
    pointerEvents: 'none',
  },
});
