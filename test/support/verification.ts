import { DOCUMENT_SIDES } from '@ekraah/core/verification';
import { requireSuccess } from './api-client';
import { createJpeg } from './images';

export const VEHICLE_INPUT = {
  make: 'Maruti Suzuki',
  model: 'Swift',
  colour: 'Red',
  plate: 'KA 01 AB 1234',
  seatCount: 5,
  fuelType: 'petrol',
  kmPerLitre: 18,
};

export function addVehicle(owner, overrides = {}) {
  return requireSuccess(owner.post('/vehicles', { ...VEHICLE_INPUT, ...overrides }));
}

/** Returns the id of the image. */
export async function uploadDocumentImage(user) {
  return (await requireSuccess(user.uploadFile('/document-images', await createJpeg()))).id;
}

/** Uploads an image for each side, and returns the pending document. */
export async function submitDocument(user, type, vehicleId?) {
  const imageIds = await Promise.all(DOCUMENT_SIDES[type].map(() => uploadDocumentImage(user)));
  return requireSuccess(user.post('/me/documents', { type, vehicleId, imageIds }));
}

/** Submits an ID and a selfie, which puts the user in the review queue. */
export async function submitIdentity(user) {
  return { id: await submitDocument(user, 'id'), selfie: await submitDocument(user, 'selfie') };
}

/** Adds a vehicle and submits all four documents. */
export async function submitDriverDocuments(user) {
  const vehicle = await addVehicle(user);
  return {
    ...(await submitIdentity(user)),
    licence: await submitDocument(user, 'licence'),
    rc: await submitDocument(user, 'rc', vehicle.id),
  };
}

export async function getDocumentStatuses(user) {
  const { items } = await requireSuccess(user.get('/me/documents'));
  return Object.fromEntries(items.map(({ type, status }) => [type, status]));
}
