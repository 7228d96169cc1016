import type { AppFeature } from '../../navigation';
import { InboxScreen } from './InboxScreen';
import { NoticeListener } from './NoticeListener';

export { InboxButton } from './InboxButton';

export const inboxFeature: AppFeature = {
  screens: { Inbox: InboxScreen },
  Background: NoticeListener,
};
