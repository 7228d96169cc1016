import type { Feature } from '../../lib/feature';
import { userRoutes } from './routes';

export {
  assertAccountActive,
  assertCanReviewUser,
  assertCanTravel,
  assertReviewer,
  isReviewer,
  lockUser,
  lockUsers,
} from './account-state';
export { loadOwnUser, PUBLIC_PROFILE_SELECT, toPublicProfile } from './serializers';

export const usersFeature: Feature = { routes: userRoutes };
