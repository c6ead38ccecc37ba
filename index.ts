import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTrackingTask } from '@features/navigation';
import { App } from './src/shell/App';

// The system can start the app just to deliver fixes, with no screen, so this cannot wait for one.
defineTrackingTask();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
