export { ItemSheet } from './components/ItemSheet';
export { useItemReorder } from './hooks/useItemReorder';
