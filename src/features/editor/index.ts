export { ItemEditScreen } from './screens/ItemEditScreen';
