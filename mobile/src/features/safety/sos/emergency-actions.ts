import type { User } from '@ekraah/core/entities';
import { formatCoordinates } from '@ekraah/core/geometry';
import { EMERGENCY_NUMBER } from '@ekraah/core/safety';
import { formatVehicle, i18n } from '../../../i18n';
import { getDevice, showToast } from '../../../services';
import { findRecentPosition } from './position';
import type { SosTrip } from './use-sos-press';

export async function callEmergencyNumber(): Promise<void> {
  try {
    await getDevice().dialPhone(EMERGENCY_NUMBER);
  } catch {
    showToast(i18n.t('safety:sos.callFailed'), { kind: 'error' });
  }
}

/** Opens the phone's own SMS composer, which works without mobile data. */
export async function composeEmergencySms(
  { name, emergencyPhone }: User,
  vehicle: SosTrip['vehicle'] | undefined,
): Promise<void> {
  const t = i18n.getFixedT(null, 'safety', 'sms');
  const position = await findRecentPosition();
  const sentences = [t('help', { name })];
  if (vehicle) sentences.push(t('car', { car: formatVehicle(vehicle), plate: vehicle.plate }));
  if (position) sentences.push(t('position', { coordinates: formatCoordinates(position) }));

  const recipients = emergencyPhone ? [emergencyPhone, EMERGENCY_NUMBER] : [EMERGENCY_NUMBER];
  try {
    await getDevice().composeSms(recipients, sentences.join(' '));
  } catch {
    showToast(t('unavailable'), { kind: 'error' });
  }
}
