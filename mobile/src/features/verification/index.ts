import type { AppFeature } from '../../navigation';
import { VerificationScreen } from './checklist/VerificationScreen';
import { DecisionListener } from './DecisionListener';
import { DocumentScreen } from './documents/DocumentScreen';
import { AddVehicleScreen } from './vehicles/AddVehicleScreen';
import { EditVehicleScreen } from './vehicles/EditVehicleScreen';

export { useVehicles } from './queries';

export const verificationFeature: AppFeature = {
  screens: {
    Verification: VerificationScreen,
    Document: DocumentScreen,
    AddVehicle: AddVehicleScreen,
    EditVehicle: EditVehicleScreen,
  },
  Background: DecisionListener,
};
