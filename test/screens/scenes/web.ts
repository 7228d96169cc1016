import { listStates, pressButtons } from './scene';

export function listWebScenes({ reviewer: user, driver, liveTrip }) {
  const fallbackStates = { loading: { network: 'loading' }, error: { network: 'error' } };

  return [
    ...listStates(
      { name: 'console', user, path: '/admin/verification' },
      {
        ...fallbackStates,
        'sign-in': { user: undefined },
        'not-reviewer': { user: driver },
        reject: pressButtons('console:rejection.action'),
        cases: { path: '/admin/cases' },
        empty: {
          path: '/admin/cases',
          responses: { 'GET /review/cases': { items: [], nextCursor: null } },
        },
        incidents: { path: '/admin/incidents' },
        user: { path: `/admin/users/${driver.id}` },
        audit: { path: '/admin/audit' },
      },
    ),
    ...listStates(
      { name: 'shared-trip', path: `/trip/${liveTrip.shareToken}` },
      {
        ...fallbackStates,
        sos: { path: `/trip/${liveTrip.sosToken}` },
        expired: { path: `/trip/${'x'.repeat(liveTrip.shareToken.length)}` },
      },
    ),
  ];
}
