import type { User, VehicleInput } from '../entities';
import type { DocumentType } from './document';

type Identity = Pick<User, 'name' | 'gender'>;

const REGISTERED_FIELDS = ['make', 'model', 'colour', 'plate', 'seatCount', 'fuelType'] as const;

/** The documents that show a detail which differs between `previous` and `next`. */
export function listOutdatedDocumentTypes(previous: Identity, next: Identity): DocumentType[] {
  if (previous.name !== next.name) return ['id', 'licence'];
  return previous.gender === next.gender ? [] : ['id'];
}

/** Whether `changes` alters a detail that is printed on the registration certificate. */
export function isRegistrationOutdated(
  vehicle: VehicleInput,
  changes: Partial<VehicleInput>,
): boolean {
  return REGISTERED_FIELDS.some(
    (field) => changes[field] !== undefined && changes[field] !== vehicle[field],
  );
}
