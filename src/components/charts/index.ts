export { Drawing } from './Drawing';
export { barPath, type Outline } from './shapes';
