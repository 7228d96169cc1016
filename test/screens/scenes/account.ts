import { SCENE_TIME } from '../data/seeder';
import { FALLBACK_STATES, listStates, pressButtons } from './scene';

export function listOnboardingScenes({ userWithoutProfile: user }) {
  return [
    { name: 'welcome' },
    ...listStates(
      { name: 'setup-profile', user, screen: 'ProfileSetup' },
      { photo: pressButtons('profile:photo.add') },
    ),
    ...listStates(
      { name: 'setup-phone', user, screen: 'PhoneSetup' },
      {
        errors: pressButtons('profile:phone.sendCode'),
        code: {
          responses: { 'POST /auth/otp': {} },
          steps: [
            { fill: 'profile:phone.label', value: '9812345678' },
            { press: 'profile:phone.sendCode' },
            { waitFor: 'profile:phone.codeSent' },
          ],
        },
      },
    ),
    ...listStates(
      { name: 'setup-contact', user, screen: 'ContactSetup' },
      { errors: pressButtons('common:actions.save') },
    ),
    { name: 'setup-preferences', user, screen: 'Preferences' },
  ];
}

export function listVerificationScenes({ newUser: user, driver, rejectedApplicant, ...data }) {
  return [
    ...listStates(
      { name: 'verification', user: driver, screen: 'Verification' },
      {
        ...FALLBACK_STATES,
        empty: { user },
        'in-review': { user: data.applicant },
        rejected: { user: rejectedApplicant },
      },
    ),
    ...listStates(
      { name: 'document', user, screen: 'Document', params: { type: 'id' } },
      {
        ...FALLBACK_STATES,
        errors: pressButtons('verification:send'),
        approved: { user: driver },
        rejected: { user: rejectedApplicant, params: { type: 'selfie' } },
      },
    ),
    ...listStates(
      { name: 'add-vehicle', user, screen: 'AddVehicle' },
      { errors: pressButtons('common:actions.continue') },
    ),
    {
      name: 'edit-vehicle',
      user: driver,
      screen: 'EditVehicle',
      params: { vehicle: data.secondVehicle },
    },
  ];
}

export function listProfileScenes({ driver: user, rider, newUser, ...data }) {
  const listFallbacks = { ...FALLBACK_STATES, empty: { user: newUser } };

  return [
    ...listStates(
      { name: 'profile', user: rider, screen: 'Profile' },
      {
        strike: { user },
        unverified: { user: newUser },
        suspended: { user: data.suspendedUser },
        'sign-out': pressButtons('profile:signOut.action'),
      },
    ),
    ...listStates(
      { name: 'edit-profile', user: rider, screen: 'EditProfile' },
      {
        discard: {
          steps: [
            { fill: 'profile:details.name', value: 'Mira' },
            { press: 'common:actions.back' },
          ],
        },
      },
    ),
    { name: 'edit-phone', user, screen: 'EditPhone' },
    { name: 'edit-contact', user, screen: 'EditEmergencyContact' },
    { name: 'edit-preferences', user, screen: 'EditPreferences' },
    { name: 'settings', user, screen: 'Settings' },
    { name: 'help', user, screen: 'Help' },
    { name: 'credits', user, screen: 'Credits' },
    { name: 'privacy', user, screen: 'Privacy' },
    ...listStates({ name: 'eco-impact', user, screen: 'EcoImpact' }, listFallbacks),
    ...listStates({ name: 'ratings', user, screen: 'Ratings' }, listFallbacks),
    ...listStates({ name: 'blocked-people', user, screen: 'BlockedPeople' }, listFallbacks),
    ...listStates(
      { name: 'delete-data', user, screen: 'DeleteData' },
      {
        ...listFallbacks,
        'under-way': { user: data.liveTrip.aboard.user },
        confirm: pressButtons('privacy:deletion.title'),
        receipt: {
          responses: { 'POST /me/deletion': { deletionRequestedAt: SCENE_TIME } },
          steps: [
            { press: 'privacy:deletion.title' },
            { press: 'privacy:deletion.confirm' },
            { waitFor: 'privacy:receipt.title' },
          ],
        },
        pending: { user: data.userPendingDeletion },
      },
    ),
  ];
}
