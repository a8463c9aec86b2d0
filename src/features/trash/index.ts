export { TrashScreen } from './screens/TrashScreen';
