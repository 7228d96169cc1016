import type { User } from '@ekraah/core/entities';
import { EMERGENCY_NUMBER } from '@ekraah/core/safety';
import { formatVehicle, i18n } from '../../../i18n';
import { getDevice, showToast } from '../../../services';
import { findRecentPosition } from './position';
import type { SosTrip } from './use-sos-press';

/** Five decimal places are about a metre. */
const COORDINATE_DECIMALS = 5;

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
  if (position) {
    const lat = position.lat.toFixed(COORDINATE_DECIMALS);
    const lng = position.lng.toFixed(COORDINATE_DECIMALS);
    sentences.push(t('position', { lat, lng }));
  }

  const recipients = emergencyPhone ? [emergencyPhone, EMERGENCY_NUMBER] : [EMERGENCY_NUMBER];
  try {
    await getDevice().composeSms(recipients, sentences.join(' '));
  } catch {
    showToast(t('unavailable'), { kind: 'error' });
  }
}
