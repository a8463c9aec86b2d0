export { TotalCard } from './components/TotalCard';
