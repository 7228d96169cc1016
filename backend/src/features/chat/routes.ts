import { chatEndpoints, chatEvents } from '@ekraah/core/api/chat';
import { defineRoute, defineSocketHandler } from '../../lib/feature';
import { requireChatMember } from './access';
import { getChat, listMessages } from './history';
import { sendMessage } from './send-message';
import { listUnreadCounts, markChatRead } from './unread';

export const chatRoutes = [
  defineRoute(chatEndpoints.getChat, (context, { user, params }) =>
    getChat(context, user.id, params.id),
  ),
  defineRoute(chatEndpoints.listMessages, (context, { user, params, query }) =>
    listMessages(context, user.id, params.id, query),
  ),
  defineRoute(chatEndpoints.markChatRead, (context, { user, params, body }) =>
    markChatRead(context, user.id, params.id, body.sequence),
  ),
  defineRoute(chatEndpoints.getUnreadCounts, async (context, { user }) => ({
    rides: await listUnreadCounts(context, user.id),
  })),
];

export const chatSocketHandlers = [
  defineSocketHandler(chatEvents.joinRide, (context, userId, { rideId }) =>
    requireChatMember(context, userId, rideId),
  ),
  defineSocketHandler(chatEvents.sendMessage, sendMessage),
];
