import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import { formatCoordinates } from '@ekraah/core/geometry';
import { createTranslator, type Language } from '@ekraah/core/i18n';
import { toIndiaTime } from '@ekraah/core/time';
import { describeCar } from './serializers';

const translate = createTranslator({
  en: {
    alert: 'SOS: {{name}} needs help. Car: {{car}}. Call them, or call 112.',
    position: 'Last position: {{coordinates}} ({{time}})',
  },
  hi: {
    alert: 'SOS: {{name}} को मदद चाहिए। कार: {{car}}। उन्हें या 112 पर कॉल करें।',
    position: 'आख़िरी लोकेशन: {{coordinates}} ({{time}})',
  },
});

/** Plain text for a browser that has not run the page's script. Empty without an active SOS. */
export function describeActiveSos({ name, vehicle, sos }: SharedTrip, language: Language): string {
  if (sos?.state !== 'active') return '';
  const alert = translate(language, 'alert', { name, car: describeCar(vehicle) });
  if (!sos.position) return alert;

  const coordinates = formatCoordinates(sos.position);
  const time = toIndiaTime(sos.position.at).toFormat('d MMM, h:mm a', { locale: `${language}-IN` });
  return `${alert} ${translate(language, 'position', { coordinates, time })}`;
}
