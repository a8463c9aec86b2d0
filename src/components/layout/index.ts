export { ButtonRow } from './ButtonRow';
export { Dialog } from './Dialog';
export { OverlayHost } from './OverlayHost';
export { BarPage, Frame, Page, PageBody, PageFoot } from './Page';
export { Sheet } from './Sheet';
export { TitledCard } from './TitledCard';
export { Split } from './Split';
