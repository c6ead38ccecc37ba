export { ParkingBadge } from './components/ParkingBadge';
export { StartPointScreen } from './screens/StartPointScreen';
export { StartPointsScreen } from './screens/StartPointsScreen';
