import { reviewUserEndpoints } from '@ekraah/core/api/review-users';
import { formatPhone } from '@ekraah/core/phone';
import { searchOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../api/client';
import { Avatar, Pill } from '../../components';
import { usePagedQuery } from '../api-hooks';
import { QueuePage, useQueueFilter } from '../components';
import { UserPanel } from './UserPanel';
import './users.css';
import { UserSearchField } from './UserSearchField';

const { searchUsers } = reviewUserEndpoints;

export function UsersPage() {
  const { t } = useTranslation('console');
  const [searchText, setSearchText] = useQueueFilter('/users', '');
  const query = usePagedQuery([searchUsers.path, searchText], (cursor) =>
    callApi(searchUsers, { query: { q: searchText, cursor } }),
  );
  return (
    <QueuePage
      title={t('users.title')}
      toolbar={
        <>
          <UserSearchField onSearch={setSearchText} />
          <p className="label">{t(searchText ? 'users.matches' : 'users.newest')}</p>
        </>
      }
      query={query}
      toRow={({ id, name, phone, email, suspendedAt }) => ({
        to: `/users/${id}`,
        leading: <Avatar name={name} />,
        title: name,
        caption: phone ? formatPhone(phone) : (email ?? ''),
        trailing: suspendedAt && <Pill tone="danger">{t('users.suspended')}</Pill>,
      })}
      emptyState={{
        icon: searchOutline,
        tone: 'neutral',
        title: t('users.empty.title'),
        message: t('users.empty.message'),
      }}
      Panel={UserPanel}
    />
  );
}
