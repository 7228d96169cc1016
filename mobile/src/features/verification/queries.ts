import { userEndpoints } from '@ekraah/core/api/users';
import { vehicleEndpoints } from '@ekraah/core/api/vehicles';
import { verificationEndpoints } from '@ekraah/core/api/verification';
import { invalidateEndpoints, useApiMutation, usePagedQuery } from '../../services';

/** The server derives the user's and each vehicle's state from the documents. */
export const VERIFICATION_ENDPOINTS = [
  verificationEndpoints.listDocuments,
  vehicleEndpoints.listVehicles,
  userEndpoints.getMe,
];

type ErrorHandler = (error: Error) => void;

export function refreshVerification(): Promise<void> {
  return invalidateEndpoints(...VERIFICATION_ENDPOINTS);
}

// The limit on vehicles keeps each of these two lists within its first page.
export function useDocuments() {
  return usePagedQuery(verificationEndpoints.listDocuments, { query: {} });
}

export function useVehicles() {
  return usePagedQuery(vehicleEndpoints.listVehicles, { query: {} });
}

export function useUploadImage() {
  // The photo's slot shows the error, so there is no toast.
  return useApiMutation(verificationEndpoints.uploadImage, { onError: () => undefined });
}

export function useSubmitDocument() {
  // The write settles after the refresh, so the checklist never offers the step that was just done.
  return useApiMutation(verificationEndpoints.submitDocument, { onSuccess: refreshVerification });
}

export function useAddVehicle(onError: ErrorHandler) {
  return useApiMutation(vehicleEndpoints.addVehicle, {
    onError,
    invalidates: [vehicleEndpoints.listVehicles],
  });
}

export function useUpdateVehicle(onError: ErrorHandler) {
  return useApiMutation(vehicleEndpoints.updateVehicle, {
    onError,
    invalidates: VERIFICATION_ENDPOINTS,
  });
}

export function useRemoveVehicle() {
  return useApiMutation(vehicleEndpoints.removeVehicle, { invalidates: VERIFICATION_ENDPOINTS });
}
