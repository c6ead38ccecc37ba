export { CompassScreen } from './screens/CompassScreen';
