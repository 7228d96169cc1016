export { importRegion } from './import-region';
export { listRegions, removeRegion } from './regions';
