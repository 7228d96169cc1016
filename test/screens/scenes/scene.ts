const TAB_NAMES = ['Home', 'Trips', 'Wallet', 'Profile'];

/** Texts are i18next keys, so that a step works in each language. */
type Step =
  | { press: string; role?: string }
  | { pressText: string }
  | { fill: string; value: string }
  | { waitFor: string };

/** One screen or sheet in one state. Opening it must not change what another scene shows. */
export interface Scene {
  name: string;
  /** Omitted for a signed-out scene. */
  user?: { token: string };
  /** The app's route, with its `params`. */
  screen?: string;
  params?: object;
  /** The address of a web page, in place of `screen`. */
  path?: string;
  steps?: Step[];
  network?: 'loading' | 'error' | 'offline';
  /** Bodies that replace the backend's, keyed as in `POST /bookings`. */
  responses?: Record<string, object>;
  location?: { lat: number; lng: number } | 'denied';
}

/** Returns `base`, followed by a copy with the overrides of each of `states`. */
export function listStates(base: Scene, states: Record<string, Partial<Scene>> = {}): Scene[] {
  return [
    base,
    ...Object.entries(states).map(([state, overrides]) => ({
      ...base,
      ...overrides,
      name: `${base.name}.${state}`,
    })),
  ];
}

/** The states of a screen whose data has not loaded. */
export const FALLBACK_STATES: Record<string, Partial<Scene>> = {
  loading: { network: 'loading' },
  error: { network: 'error', steps: [{ waitFor: 'common:states.errorTitle' }] },
  offline: { network: 'offline', steps: [{ waitFor: 'common:states.offlineTitle' }] },
};

/** The state that pressing these buttons leads to. */
export function pressButtons(...keys: string[]) {
  return { steps: keys.map((key) => ({ press: key })) };
}

export function getNavigationState({ screen, params, user }) {
  if (!screen) return undefined;
  if (TAB_NAMES.includes(screen)) return { routes: [{ name: 'Tabs', params: { screen } }] };
  // A screen underneath gives the header its back button, and these two make no requests.
  const previousScreen = user.user.profileComplete ? 'Credits' : 'ProfileSetup';
  return { routes: [{ name: previousScreen }, { name: screen, params }] };
}
