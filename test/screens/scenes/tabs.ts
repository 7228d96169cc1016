import { FALLBACK_STATES, listStates, pressButtons } from './scene';

export function listHomeScenes({ rider: user, driver, newUser, liveTrip, savedCommute }) {
  const listFallbacks = { ...FALLBACK_STATES, empty: { user: newUser } };
  const openPeriod = (period) => ({ steps: [{ press: `trips:periods.${period}`, role: 'tab' }] });

  return [
    ...listStates(
      { name: 'home', user, screen: 'Home' },
      { ...listFallbacks, driver: { user: driver }, 'under-way': { user: liveTrip.aboard.user } },
    ),
    { name: 'air-quality', user, screen: 'AirQuality' },
    ...listStates(
      { name: 'inbox', user, screen: 'Inbox' },
      { ...listFallbacks, driver: { user: driver } },
    ),
    ...listStates(
      { name: 'trips', user, screen: 'Trips' },
      {
        ...listFallbacks,
        driver: { user: driver },
        decline: { user: driver, ...pressButtons('trips:request.decline') },
        past: openPeriod('past'),
        cancelled: openPeriod('cancelled'),
      },
    ),
    ...listStates(
      { name: 'commutes', user, screen: 'Commutes' },
      {
        ...listFallbacks,
        'place-errors': pressButtons('places:saved.add.other', 'common:actions.save'),
        'place-picker': pressButtons('places:saved.add.other', 'places:choose'),
      },
    ),
    ...listStates(
      { name: 'add-commute', user: newUser, screen: 'AddCommute' },
      { errors: pressButtons('commutes:form.save') },
    ),
    ...listStates(
      { name: 'edit-commute', user, screen: 'EditCommute', params: { commute: savedCommute } },
      { remove: pressButtons('common:actions.remove') },
    ),
  ];
}

export function listWalletScenes({ rider, driver: user, newUser, walletEntry }) {
  return [
    ...listStates(
      { name: 'wallet', user, screen: 'Wallet' },
      { ...FALLBACK_STATES, rider: { user: rider }, empty: { user: newUser } },
    ),
    ...listStates(
      { name: 'receipt', user: rider, screen: 'Receipt', params: { entryId: walletEntry.id } },
      FALLBACK_STATES,
    ),
    ...listStates({ name: 'payout-account', user, screen: 'PayoutAccount' }, FALLBACK_STATES),
    ...listStates(
      { name: 'bank-details', user, screen: 'EditPayoutAccount' },
      {
        errors: pressButtons('wallet:accountForm.sendCode'),
        code: {
          responses: { 'POST /me/bank-account/otp': { phone: user.user.phone } },
          steps: [
            { fill: 'wallet:accountForm.accountNumber', value: '50100123456789' },
            { fill: 'wallet:accountForm.repeatedNumber', value: '50100123456789' },
            { fill: 'wallet:accountForm.ifsc', value: 'HDFC0000007' },
            { press: 'wallet:accountForm.sendCode' },
            { waitFor: 'wallet:accountCode.title' },
          ],
        },
      },
    ),
  ];
}
