import type { AppFeature } from '../../navigation';
import { SosScreen } from './sos/SosScreen';
import { SosSync } from './sos/SosSync';

export { EmergencyContactRow } from './EmergencyContactRow';
export { ShareTripButton, ShareTripRow } from './share/ShareTripControls';
export { SosButton } from './sos/SosButton';
export { SosCard } from './sos/SosCard';
export { useHasActiveSos } from './sos/use-has-active-sos';

export const safetyFeature: AppFeature = { screens: { Sos: SosScreen }, Background: SosSync };
