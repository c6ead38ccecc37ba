import { Accelerometer, Magnetometer } from 'expo-sensors';
import geomagnetism from 'geomagnetism';
import { Platform } from 'react-native';
import type { LatLon } from '@shared/geo';
import { scaled, smoothed, trueHeading, type EarthField, type Vector } from '../rules/heading';
import type { HeadingSource } from '../types';

const READING_MS = 100;
/** A phone that lacks either sensor accepts the listener and stays silent. */
const ABSENT_AFTER_MS = 2000;
/** With no fix. The declination varies by under half a degree across the Lake District. */
const MID_LAKES: LatLon = { lat: 54.5, lon: -3.1 };

function earthField({ lat, lon }: LatLon): EarthField {
  // Past its five years the model drifts slowly, which is better than no compass.
  const model = geomagnetism.model(new Date(), { allowOutOfBoundsModel: true });
  const { decl, incl, f } = model.point([lat, lon]);
  return { declination: decl, dip: incl, microtesla: f / 1000 };
}

export const headingSource: HeadingSource = {
  watch(onHeading, position) {
    let skyward: Vector | null = null;
    let field: Vector | null = null;
    let earth = earthField(MID_LAKES);
    let isEarthLocal = false;
    const silence = setTimeout(() => onHeading({ status: 'absent' }), ABSENT_AFTER_MS);
    Accelerometer.setUpdateInterval(READING_MS);
    Magnetometer.setUpdateInterval(READING_MS);
    const subscriptions = [
      Accelerometer.addListener((reading) => {
        // At rest, iOS reports gravity and Android the push against it.
        skyward = smoothed(skyward, scaled(reading, Platform.OS === 'ios' ? -1 : 1));
      }),
      Magnetometer.addListener((reading) => {
        field = smoothed(field, reading);
        if (!skyward) return;
        const here = isEarthLocal ? null : position();
        if (here) {
          earth = earthField(here);
          isEarthLocal = true;
        }
        clearTimeout(silence);
        onHeading(trueHeading(field, skyward, earth));
      }),
    ];
    return () => {
      clearTimeout(silence);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
