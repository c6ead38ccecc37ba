import { memo, useEffect, useState } from 'react';
import type { Region } from '@region';
import type { LiveCamera } from '../hooks/useCamera';
import type { Sheet } from '../rules/sheet';
import type { MapLine } from '../types';
import { FADE_MS, SheetLayer, type Overlays } from './SheetLayer';

interface SheetsProps {
  region: Region;
  camera: LiveCamera;
  sheet: Sheet;
  lines: readonly MapLine[];
  overlays: Overlays;
}

/** After a zoom, keeps the last sheet under the new one until that has faded in. */
export const Sheets = memo(function Sheets({ sheet, overlays, ...shared }: SheetsProps) {
  const [shown, setShown] = useState<{ over: Sheet; under: Sheet | null }>({
    over: sheet,
    under: null,
  });
  if (shown.over !== sheet) {
    setShown({ over: sheet, under: shown.over.frame === sheet.frame ? shown.under : shown.over });
  }
  const { over, under } = shown;
  useEffect(() => {
    if (!under) return;
    const timer = setTimeout(() => setShown((now) => ({ ...now, under: null })), 2 * FADE_MS);
    return () => clearTimeout(timer);
  }, [under]);

  return [
    under && <SheetLayer key={under.frame.id} sheet={under} overlays={null} {...shared} />,
    <SheetLayer key={over.frame.id} sheet={over} overlays={overlays} {...shared} />,
  ];
});
