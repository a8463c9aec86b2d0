export { HelpScreen } from './screens/HelpScreen';
