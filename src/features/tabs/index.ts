export { TabColorSheet } from './components/TabColorSheet';
export { TabSheet } from './components/TabSheet';
export { TabStrip } from './components/TabStrip';
