import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import { shieldCheckmark, warning } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components';
import { formatTime } from '../i18n/format';

export function SosNotice({ name, sos }: { name: string; sos: NonNullable<SharedTrip['sos']> }) {
  const { t } = useTranslation('trip');
  const { state } = sos;
  const isActive = state === 'active';
  const values = { name, time: formatTime(sos.at) };
  return (
    <div className="trip-sos row" data-state={state} role="alert">
      <Icon icon={isActive ? warning : shieldCheckmark} />
      <div className="row-text">
        <h2>{t(`sos.${state}.title`, values)}</h2>
        <p>
          {t(`sos.${state}.message`, values)}{' '}
          {isActive && t(sos.takenAt ? 'sos.supportResponding' : 'sos.supportAlerted')}
        </p>
      </div>
    </div>
  );
}
