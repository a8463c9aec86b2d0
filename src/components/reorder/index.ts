export { indexAt, spanAt, type Span, type Track } from './dragGesture';
export { LiftedRow, ReorderSlot } from './ReorderParts';
export { useReorder, type Reorder } from './useReorder';
export { OrderRow } from './OrderRow';
