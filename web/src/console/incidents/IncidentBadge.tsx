import type { SosIncident } from '@ekraah/core/api/safety';
import { shieldCheckmarkOutline, warning } from 'ionicons/icons';
import { IconBadge } from '../../components';

export function IncidentBadge({ status }: Pick<SosIncident, 'status'>) {
  return status === 'open' ? (
    <IconBadge icon={warning} tone="danger" />
  ) : (
    <IconBadge icon={shieldCheckmarkOutline} tone="success" />
  );
}
