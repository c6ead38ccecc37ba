import { useMemo } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GridBounds, GridPoint } from '@shared/geo';
import { confine, panRange, pointAt, zoomAbout, type Viewport } from '../rules/camera';
import { glideCamera, haltCamera, placeCamera, readCamera, type LiveCamera } from './useCamera';

/** These run on the JavaScript thread, and should keep their identity between renders. */
export interface GestureListeners {
  /** A touch has become a gesture of the map's, which is a drag if one finger is moving it. */
  onSeize: (isDrag: boolean) => void;
  /** The last finger has lifted. */
  onLift: () => void;
  onLongPress: (point: GridPoint) => void;
}

const LONG_PRESS_MS = 450;
/** How far a finger, perhaps in a glove, may wander before it is dragging. */
const SLOP = 10;
/** In pixels a second. A slower lift is a stop, not a throw. */
const LEAST_FLING = 150;
/** A browser reports the last speed that it saw, however long the finger has rested since. */
const STOPPED_MS = 100;
const DECELERATION = 0.996;

function clockMs(): number {
  'worklet';
  return performance.now();
}

export function useMapGestures(
  camera: LiveCamera,
  viewport: Viewport,
  region: GridBounds,
  { onSeize, onLift, onLongPress }: GestureListeners,
): ComposedGesture {
  const hasPinched = useSharedValue(false);
  const movedAt = useSharedValue(0);
  const focus = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .minDistance(SLOP)
      .averageTouches(true)
      .onBegin(() => {
        'worklet';
        hasPinched.set(false);
        if (camera.isSteered.get()) haltCamera(camera);
      })
      .onStart(({ numberOfPointers }) => {
        'worklet';
        camera.isSteered.set(true);
        scheduleOnRN(onSeize, numberOfPointers < 2);
      })
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { x, y, scale } = readCamera(camera);
        movedAt.set(clockMs());
        const dragged = { x: x - changeX * scale, y: y + changeY * scale, scale };
        placeCamera(camera, confine(dragged, region, viewport));
      })
      .onEnd(({ velocityX, velocityY }) => {
        'worklet';
        const hasStopped = clockMs() - movedAt.get() > STOPPED_MS;
        if (hasPinched.get() || hasStopped || Math.hypot(velocityX, velocityY) < LEAST_FLING)
          return;
        const scale = camera.scale.get();
        const range = panRange(region, viewport, scale);
        // A decay stops at a fixed low speed, so it runs in pixels and is scaled to metres.
        const coast = { deceleration: DECELERATION, velocityFactor: scale };
        camera.x.set(withDecay({ ...coast, velocity: -velocityX, clamp: range.x }));
        camera.y.set(withDecay({ ...coast, velocity: velocityY, clamp: range.y }));
      })
      .onFinalize(() => {
        'worklet';
        scheduleOnRN(onLift);
      });

    // A pinch's own focal point is counted from the window in a browser, and from the view on a phone.
    const trackFocus = ({ allTouches: [a, b] }: GestureTouchEvent): void => {
      'worklet';
      if (a && b) focus.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
    };
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onTouchesDown(trackFocus)
      .onTouchesMove(trackFocus)
      .onStart(() => {
        'worklet';
        hasPinched.set(true);
        camera.isSteered.set(true);
        scheduleOnRN(onSeize, false);
      })
      .onChange(({ scaleChange }) => {
        'worklet';
        placeCamera(
          camera,
          zoomAbout(readCamera(camera), region, viewport, scaleChange, focus.get()),
        );
      });

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(3 * SLOP)
      .onEnd(({ x, y }, isSuccess) => {
        'worklet';
        if (!isSuccess) return;
        scheduleOnRN(onSeize, false);
        scheduleOnRN(onLift);
        glideCamera(camera, zoomAbout(readCamera(camera), region, viewport, 2, { x, y }));
      });

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .minDuration(LONG_PRESS_MS)
      .maxDistance(SLOP)
      .onStart(({ x, y }) => {
        'worklet';
        scheduleOnRN(onSeize, false);
        scheduleOnRN(onLongPress, pointAt(readCamera(camera), viewport, x, y));
      });

    return Gesture.Simultaneous(pan, pinch, doubleTap, longPress);
  }, [camera, viewport, region, hasPinched, movedAt, focus, onSeize, onLift, onLongPress]);
}
