import { CenteredPage, Logo, QueryFallback } from '../design-system';
import { FEATURES } from '../features';
import { CurrentUserContext, useCurrentUserQuery, useLanguageSync } from '../services';
import { RootNavigator } from './RootNavigator';

/** Shows the app once the user is known, from the persisted cache or from the server. */
export function SignedInApp() {
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;
  useLanguageSync(user);

  if (!user) {
    return (
      <CenteredPage>
        <QueryFallback query={userQuery} skeleton={<Logo size={72} />} />
      </CenteredPage>
    );
  }

  const gate = FEATURES.find((feature) => feature.gate?.isActive(user))?.gate;
  return (
    <CurrentUserContext value={user}>
      {gate ? <gate.Screen /> : <RootNavigator />}
    </CurrentUserContext>
  );
}
