export { EntryEditScreen } from './screens/EntryEditScreen';
export { ItemHistoryScreen } from './screens/ItemHistoryScreen';
