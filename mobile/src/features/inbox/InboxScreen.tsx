import type { Notice } from '@ekraah/core/entities';
import { isPendingRequest } from '@ekraah/core/rides';
import { toIndiaDate } from '@ekraah/core/time';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SectionLabel,
  SkeletonList,
} from '../../design-system';
import { formatDay } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useNow } from '../../services';
import { RequestCard, useSeatRequests } from '../trips';
import { NoticeCard } from './NoticeCard';
import { markNoticesRead, useMarkAllRead, useNotices, useUnreadCount } from './queries';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('inbox');
  const now = useNow();
  const noticesQuery = useNotices();
  const unreadCount = useUnreadCount();
  const { data: requests } = useSeatRequests();
  const notices = noticesQuery.data;

  // Notices stay highlighted while the inbox is open, and count as read once it closes.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void markNoticesRead(notices ?? [])),
    [navigation, notices],
  );

  const renderNotice = useCallback(
    (notice: Notice, previousNotice: Notice | undefined) => {
      const startsDay =
        !previousNotice || toIndiaDate(previousNotice.at) !== toIndiaDate(notice.at);
      const request =
        notice.kind === 'request_received' &&
        requests?.find(({ booking }) => booking.id === notice.bookingId);
      return (
        <>
          {startsDay && <SectionLabel title={formatDay(notice.at, now)} />}
          {request && isPendingRequest(request.booking, now) ? (
            // The list recycles its cells, and the key keeps one request's state from another.
            <RequestCard key={notice.id} request={request} />
          ) : (
            <NoticeCard notice={notice} />
          )}
        </>
      );
    },
    [now, requests],
  );

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { unreadCount }) : undefined}
      headerRight={unreadCount > 0 && <MarkAllReadButton />}
      isScrollable={false}
    >
      <PagedList
        query={noticesQuery}
        getKey={(notice) => notice.id}
        renderItem={renderNotice}
        skeleton={<SkeletonList shape="row" count={5} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('FindRide') }}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation('inbox');
  const markAllRead = useMarkAllRead();
  return (
    <IconButton
      icon="checkmark-done"
      color="accent"
      label={t('markAllRead')}
      isDisabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate({ body: {} })}
    />
  );
}
