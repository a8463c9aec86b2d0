export { PeriodPicker } from './components/PeriodPicker';
export { YearlyHistoryScreen } from './screens/YearlyHistoryScreen';
