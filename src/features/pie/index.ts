export { PieScreen } from './screens/PieScreen';
