import type { OwnVehicle } from '@ekraah/core/entities';
import type { DocumentType } from '@ekraah/core/verification';

export type VerificationParams = {
  Verification: undefined;
  /** `vehicleId` is for a registration. */
  Document: { type: DocumentType; vehicleId?: string };
  AddVehicle: undefined;
  EditVehicle: { vehicle: OwnVehicle };
};
