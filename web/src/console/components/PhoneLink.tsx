import { formatPhone } from '@ekraah/core/phone';
import { callOutline } from 'ionicons/icons';
import { Icon } from '../../components';

export function PhoneLink({ phone }: { phone: string }) {
  return (
    <a className="phone-link" href={`tel:${phone}`}>
      <Icon icon={callOutline} />
      {formatPhone(phone)}
    </a>
  );
}
