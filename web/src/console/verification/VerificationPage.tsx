import { checkmarkDoneOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components';
import { QueuePage, TimeAgo } from '../components';
import { useVerificationQueue } from './queries';
import './verification.css';
import { VerificationPanel } from './VerificationPanel';

export function VerificationPage() {
  const { t } = useTranslation('console');
  return (
    <QueuePage
      title={t('verification.title')}
      toolbar={<p className="label">{t('verification.order')}</p>}
      query={useVerificationQueue()}
      toRow={({ userId, name, pendingTypes, queuedAt }) => ({
        to: `/verification/${userId}`,
        leading: <Avatar name={name} />,
        title: name,
        caption: pendingTypes.map((type) => t(`documents.types.${type}`)).join(', '),
        trailing: <TimeAgo at={queuedAt} />,
      })}
      emptyState={{
        icon: checkmarkDoneOutline,
        tone: 'success',
        title: t('verification.empty.title'),
        message: t('verification.empty.message'),
      }}
      Panel={VerificationPanel}
    />
  );
}
