export { PresetsScreen } from './screens/PresetsScreen';
export { SettingsHomeScreen } from './screens/SettingsHomeScreen';
