export { TabPicker } from './components/TabPicker';
export { TabSheet } from './components/TabSheet';
export { TabStrip } from './components/TabStrip';
export { useTabChoice, type TabChoice } from './hooks/useTabChoice';
export { TabColorsScreen } from './screens/TabColorsScreen';
