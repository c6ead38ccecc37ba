export { SettingsScreen } from './screens/SettingsScreen';
export { changeSettings, restoreSettings, useSettings } from './store/settings.store';
