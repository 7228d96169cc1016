export { assertCanJoinRide, createRefusalError } from './eligibility';
export {
  BLOCKED_USER_IDS_SQL,
  loadOccupancy,
  OCCUPANCY_COLUMNS_SQL,
  type Occupancy,
} from './occupancy';
export { labelRouteFit, quoteRide } from './quote-ride';
