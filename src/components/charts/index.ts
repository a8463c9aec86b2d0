export { Drawing } from './Drawing';
export { barPath, wedgePath, type Outline } from './shapes';
