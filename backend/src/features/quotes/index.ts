export { assertCanJoinRide } from './eligibility';
export { labelRouteFit, quoteRide } from './quote-ride';
