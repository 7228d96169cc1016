export {
  assertRideDriver,
  getRide,
  listRideMemberIds,
  lockRide,
  requireRideMember,
} from './access';
export { toRide } from './serializers';
export { assertNoScheduleConflict } from './schedule-conflicts';
