import type { Vehicle } from '@ekraah/core/entities';
import { i18n } from './instance';

const SEAT_POSITIONS = [
  'front',
  'rearLeft',
  'rearRight',
  'rearMiddle',
  'thirdRowLeft',
  'thirdRowRight',
] as const;

/** "rear left", for `seatNo` 2. */
export function formatSeatPosition(seatNo: number): string {
  const position = SEAT_POSITIONS[seatNo - 1];
  if (!position) throw new RangeError(`seatNo must be from 1 to 6, received ${seatNo}`);
  return i18n.t(`seats.positions.${position}`);
}

/** "Seat 2" or "Seats 2, 3". */
export function formatSeatNos(seatNos: readonly number[]): string {
  const numbers = [...seatNos].sort((left, right) => left - right).join(', ');
  return i18n.t('seats.numbers', { count: seatNos.length, numbers });
}

/** "1 seat" or "3 seats". */
export function formatSeatCount(count: number): string {
  return i18n.t('seats.count', { count });
}

/** White Honda City */
export function formatVehicle(vehicle: Pick<Vehicle, 'colour' | 'make' | 'model'>): string {
  return `${vehicle.colour} ${vehicle.make} ${vehicle.model}`.trim();
}

/** Pune → Mumbai */
export function formatRoute(from: { label: string }, to: { label: string }): string {
  return `${from.label} → ${to.label}`;
}

/** A purged account has an empty name. */
export function formatPersonName({ name }: { name: string }): string {
  return name || i18n.t('people.formerMember');
}
