export type { AppFeature, ScreenProps } from './types';
export { useAppNavigation } from './use-app-navigation';
export { useRefetchOnFocus } from './use-refetch-on-focus';
export { useScreenExit } from './use-screen-exit';
export { useTopRoute } from './use-top-route';
