import { DEV_REVIEWER_EMAIL } from '@ekraah/dev/api/endpoints';
import { createApiClient, requireSuccess } from './api-client';

/** Controls a running dev backend through its /dev routes. */
export function createDevClient(url) {
  const anonymous = createApiClient(url);

  /** Returns an API client that also has the user's `id`, `token`, `user` and `vehicleId`. */
  async function createUser(profile = {}) {
    const account = await requireSuccess(
      anonymous.post('/dev/users', { name: 'Meera Iyer', ...profile }),
    );
    return { ...createApiClient(url, account.token), ...account, id: account.user.id };
  }

  async function getTime() {
    return new Date((await requireSuccess(anonymous.get('/dev/clock'))).now);
  }

  /** Stops the clock at `now`, and resolves once everything due has run. */
  function setClock(now) {
    return requireSuccess(anonymous.post('/dev/clock', { now }));
  }

  return {
    url,
    anonymous,
    createUser,
    createDriver: (profile = {}) =>
      createUser({ name: 'Arjun Deshmukh', verified: 'driver', ...profile }),
    createReviewer: (profile = {}) =>
      createUser({ name: 'Farah Sheikh', email: DEV_REVIEWER_EMAIL, ...profile }),
    getTime,
    setClock,
    advanceClock: async (milliseconds) =>
      setClock(new Date((await getTime()).getTime() + milliseconds)),
    setPaymentBehaviour: (behaviour) => requireSuccess(anonymous.post('/dev/payments', behaviour)),
    setFaults: (faults) => requireSuccess(anonymous.post('/dev/faults', faults)),
    listGatewayOrders: async () => (await requireSuccess(anonymous.get('/dev/payments'))).items,

    /** The text of each SMS sent to `phone`, oldest first. */
    async listSmsTexts(phone) {
      const { items } = await requireSuccess(anonymous.get('/dev/sms'));
      return items.filter((sms) => sms.to === phone).map((sms) => sms.text);
    },

    /** Signs in through the real Google route. A new `sub` gives a user with no profile. */
    async signIn(claims) {
      const { idToken } = await requireSuccess(
        anonymous.post('/dev/id-token', {
          email: `${claims.sub}@example.com`,
          name: 'Neha Joshi',
          ...claims,
        }),
      );
      const account = await requireSuccess(anonymous.post('/auth/google', { idToken }));
      return { ...createApiClient(url, account.token), ...account, id: account.user.id };
    },
  };
}
