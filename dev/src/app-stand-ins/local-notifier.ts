import { noticeEvents } from '@ekraah/core/api/notices';
import type { Notifier, TokenStore } from '@ekraah/mobile/device';
import { io } from 'socket.io-client';

const NOTICE_EVENT = noticeEvents.noticeCreated.name;

/** Stands in for a push vendor, by listening for notices on a socket of its own. */
export function createLocalNotifier(apiUrl: string, tokenStore: TokenStore): Notifier {
  const socket = io(apiUrl, { transports: ['websocket'], autoConnect: false, forceNew: true });
  return {
    async register() {
      socket.auth = { token: await tokenStore.getToken() };
      socket.disconnect().connect();
    },
    onMessage(handler) {
      socket.on(NOTICE_EVENT, handler);
      return () => void socket.off(NOTICE_EVENT, handler);
    },
  };
}
