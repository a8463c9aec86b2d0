export { CombineScreen } from './screens/CombineScreen';
