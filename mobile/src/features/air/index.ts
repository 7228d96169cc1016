import type { AppFeature } from '../../navigation';
import { AirQualityScreen } from './AirQualityScreen';

export { AirChip } from './AirChip';

export const airFeature: AppFeature = { screens: { AirQuality: AirQualityScreen } };
