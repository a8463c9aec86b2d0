export { indexAt, spanAt, type Span, type Track } from './dragGesture';
export { OrderRow } from './OrderRow';
export { LiftedRow, ReorderSlot } from './ReorderParts';
export { useReorder } from './useReorder';
