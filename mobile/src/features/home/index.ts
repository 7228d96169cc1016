import type { AppFeature } from '../../navigation';
import { HomeScreen } from './HomeScreen';

export const homeFeature: AppFeature = { tabs: { Home: HomeScreen } };
