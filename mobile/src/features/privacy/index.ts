import type { AppFeature } from '../../navigation';
import { DeleteDataScreen } from './deletion/DeleteDataScreen';
import { DeletionPendingScreen } from './deletion/DeletionPendingScreen';
import { PrivacyScreen } from './PrivacyScreen';

export { DeletionReceipt } from './deletion/DeletionReceipt';

export const privacyFeature: AppFeature = {
  screens: { Privacy: PrivacyScreen, DeleteData: DeleteDataScreen },
  gate: { isActive: (user) => user.deletionRequestedAt !== null, Screen: DeletionPendingScreen },
};
