export { BalancesScreen } from './screens/BalancesScreen';
