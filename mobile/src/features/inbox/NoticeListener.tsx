import { noticeEvents } from '@ekraah/core/api/notices';
import type { Notice } from '@ekraah/core/entities';
import { describeNotice } from '@ekraah/core/notices';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useTopRoute } from '../../navigation';
import {
  getPlatform,
  invalidateEndpoints,
  showToast,
  useSettings,
  useSocketConnect,
  useSocketEvent,
} from '../../services';
import { listAffectedEndpoints } from './affected-endpoints';
import { NoticeTracker } from './notice-tracker';
import { openNotice } from './open-notice';
import { markNoticesRead, refreshNotices, useLatestNotices } from './queries';

/** Receives notices from the socket, the notifier and polling, whichever screen is open. */
export function NoticeListener() {
  const [tracker] = useState(() => new NoticeTracker());
  const latestNotices = useLatestNotices();
  const announceNotices = useAnnounceNotices();

  function handleNewNotices(notices: Notice[]): void {
    void invalidateEndpoints(
      ...new Set(notices.flatMap(({ kind }) => listAffectedEndpoints(kind))),
    );
    announceNotices(notices.filter(({ readAt }) => readAt === null));
  }

  function handlePush(notice: Notice): void {
    const newNotices = tracker.trackPushed([notice]);
    if (newNotices.length > 0) void refreshNotices();
    handleNewNotices(newNotices);
  }

  useSocketEvent(noticeEvents.noticeCreated, handlePush);
  // A notice that was sent while the socket was disconnected is not pushed again.
  useSocketConnect(() => void refreshNotices());
  useNotifier(handlePush);

  const handlePoll = useEffectEvent((notices: Notice[]) =>
    handleNewNotices(tracker.trackPolled(notices)),
  );
  useEffect(() => {
    if (latestNotices) handlePoll(latestNotices);
  }, [latestNotices]);

  return null;
}

function useNotifier(handler: (notice: Notice) => void): void {
  const handleMessage = useEffectEvent(handler);

  useEffect(() => {
    const { notifier } = getPlatform();
    // If registration fails, the socket and polling still deliver every notice.
    void Promise.allSettled([notifier?.register()]);
    return notifier?.onMessage((notice) => handleMessage(notice));
  }, []);
}

function useAnnounceNotices(): (notices: Notice[]) => void {
  const { t } = useTranslation('inbox');
  const { language } = useSettings();
  const navigation = useAppNavigation();
  const { name: routeName, params = {} } = useTopRoute() ?? {};

  /** A rider who is paying sees the outcome on the screen itself. */
  function isAlreadyOnScreen({ kind, bookingId }: Notice): boolean {
    if (kind !== 'booking_confirmed' && kind !== 'payment_failed') return false;
    const isSameBooking = 'bookingId' in params && params.bookingId === bookingId;
    return routeName === 'Payment' || (routeName === 'BookingDetail' && isSameBooking);
  }

  return (notices) => {
    void markNoticesRead(notices.filter(isAlreadyOnScreen));
    const [newest, ...others] = notices.filter((notice) => !isAlreadyOnScreen(notice));
    if (!newest) return;

    const { title, body } = describeNotice(newest, language);
    const content =
      others.length === 0
        ? { detail: body, onPress: () => openNotice(navigation, newest) }
        : {
            detail: t('moreNotices', { count: others.length }),
            onPress: () => navigation.navigate('Inbox'),
          };
    showToast(title, { kind: 'info', ...content });
  };
}
