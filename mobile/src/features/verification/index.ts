import type { AppFeature } from '../../navigation';
import { VerificationScreen } from './checklist/VerificationScreen';
import { DocumentScreen } from './documents/DocumentScreen';
import { AddVehicleScreen } from './vehicles/AddVehicleScreen';
import { EditVehicleScreen } from './vehicles/EditVehicleScreen';

export { useVehicles, VERIFICATION_ENDPOINTS } from './queries';

export const verificationFeature: AppFeature = {
  screens: {
    Verification: VerificationScreen,
    Document: DocumentScreen,
    AddVehicle: AddVehicleScreen,
    EditVehicle: EditVehicleScreen,
  },
};
