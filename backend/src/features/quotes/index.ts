export { assertCanJoinRide, createRefusalError } from './eligibility';
export {
  BLOCKED_USER_IDS_SQL,
  loadOccupancies,
  loadOccupancy,
  OCCUPANCY_SQL,
  toOccupancy,
  type Occupancy,
  type OccupancyRow,
} from './occupancy';
export { labelRouteFit, quoteRide } from './quote-ride';
