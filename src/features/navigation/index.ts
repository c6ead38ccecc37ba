export { UnloggedWalks } from './components/UnloggedWalks';
export { WalkBar } from './components/WalkBar';
export { NavigateScreen } from './screens/NavigateScreen';
export { defineTrackingTask, restoreWalk } from './services/walk.service';
