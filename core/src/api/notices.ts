import { noticeSchema } from '../entities';
import {
  array,
  createPageSchema,
  idSchema,
  MAX_PAGE_SIZE,
  number,
  object,
  pageQuerySchema,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { defineSocketEvent } from './socket-event';

/** `unreadCount` stops here, so that counting takes constant time. */
export const MAX_UNREAD_COUNT = 100;

export const noticeEndpoints = {
  listNotices: defineEndpoint({
    method: 'GET',
    path: '/me/notices',
    summary: "List the user's notices, newest first, with the number that are unread.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema).shape({ unreadCount: number().integer().required() }),
  }),
  markNoticesRead: defineEndpoint({
    method: 'POST',
    path: '/me/notices/read',
    summary: "Mark some of the user's notices as read, or all of them if `ids` is absent.",
    access: 'signedIn',
    body: object({ ids: array(idSchema.required()).max(MAX_PAGE_SIZE) }),
  }),
};

export const noticeEvents = {
  noticeCreated: defineSocketEvent({
    name: 'notice:new',
    summary: 'A notice was created for this user.',
    payload: noticeSchema,
  }),
};
