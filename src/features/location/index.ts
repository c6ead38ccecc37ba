export { LocationButtons } from './components/LocationButtons';
export { PositionReadout } from './components/PositionReadout';
export { useFix, useIsForegroundOnly, useLocationAccess } from './hooks/useFix';
export { useHeading } from './hooks/useHeading';
export { useLocationClock } from './hooks/useLocationClock';
export { requestAlways, requestLocation, startLocation } from './services/permission.service';
export {
  locationNow,
  onTrackedFixes,
  refreshAccess,
  setTracking,
  substituteSource,
} from './services/receiver.service';
export type * from './types';
