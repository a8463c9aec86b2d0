export { ButtonRow } from './ButtonRow';
export { ChipRow } from './ChipRow';
export { Dialog } from './Dialog';
export { OverlayHost } from './OverlayHost';
export { BarPage, Frame, Page, PageBody, PageFoot } from './Page';
export { Sheet } from './Sheet';
export { TitledCard } from './TitledCard';
