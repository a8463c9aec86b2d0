export { LogRow } from './components/LogRow';
export { withItems, type LoggedEntry } from './hooks/useLog';
export { UpdateLogScreen } from './screens/UpdateLogScreen';
