export { createSeries } from './create-series';
