export { HomeScreenCard } from './components/HomeScreenCard';
export { WidgetsScreen } from './screens/WidgetsScreen';
