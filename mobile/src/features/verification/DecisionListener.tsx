import { noticeEvents } from '@ekraah/core/api/notices';
import { useSocketConnect, useSocketEvent } from '../../services';
import { refreshVerification } from './queries';

/** Refreshes the verification state when a reviewer decides, whichever screen is open. */
export function DecisionListener() {
  useSocketEvent(noticeEvents.noticeCreated, ({ kind }) => {
    if (kind === 'verification_approved' || kind === 'verification_rejected') {
      void refreshVerification();
    }
  });
  // A notice that was sent while the socket was disconnected is not delivered again.
  useSocketConnect(() => void refreshVerification());
  return null;
}
