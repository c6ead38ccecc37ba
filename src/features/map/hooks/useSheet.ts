import { useCallback, useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GridBounds } from '@shared/geo';
import type { Camera, Viewport } from '../rules/camera';
import { hasOutrun, sheetFor, type Sheet } from '../rules/sheet';
import { readCamera, type LiveCamera } from './useCamera';

/** The map is at rest once the camera has been still for this long. */
const REST_MS = 70;
/** A moving map asks for a new sheet no more often than this, however fast it goes. */
const BETWEEN_DRAWS_MS = 250;

/** The sheet to draw. It changes when the map comes to rest or outruns it, and at no other time. */
export function useSheet(
  camera: LiveCamera,
  viewport: Viewport | null,
  region: GridBounds,
  onRest: (camera: Camera) => void,
): { sheet: Sheet | null; drawFor: (camera: Camera) => void } {
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const drawn = useSharedValue<Sheet | null>(null);
  const stillness = useSharedValue(0);
  const askedAt = useSharedValue(-Infinity);

  const drawFor = useCallback(
    (view: Camera, isMoving = false) => {
      if (viewport) setSheet((previous) => sheetFor(view, viewport, region, previous, isMoving));
    },
    [viewport, region],
  );
  useEffect(() => drawn.set(sheet), [drawn, sheet]);

  const rest = useCallback(
    (view: Camera) => {
      drawFor(view);
      onRest(view);
    },
    [drawFor, onRest],
  );

  const isDrawing = sheet !== null;
  useAnimatedReaction(
    () => readCamera(camera),
    (view) => {
      if (!viewport || !isDrawing) return;
      stillness.set(0);
      stillness.set(
        withTiming(1, { duration: REST_MS, reduceMotion: ReduceMotion.Never }, (isFinished) => {
          if (isFinished) scheduleOnRN(rest, view);
        }),
      );
      const current = drawn.get();
      const now = performance.now();
      if (!current || !camera.isSteered.get() || now - askedAt.get() < BETWEEN_DRAWS_MS) return;
      if (hasOutrun(current, view, viewport, region)) {
        askedAt.set(now);
        scheduleOnRN(drawFor, view, true);
      }
    },
  );

  return { sheet, drawFor };
}
