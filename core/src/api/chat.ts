import { getMessageLength, MAX_MESSAGE_LENGTH } from '../chat';
import { publicProfileSchema } from '../entities';
import {
  array,
  createFieldTest,
  createPageSchema,
  idSchema,
  namedPointSchema,
  number,
  numberSchema,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { defineSocketEvent } from './socket-event';

const MAX_SEQUENCE = 2 ** 31 - 1;

export const sequenceSchema = numberSchema.integer().min(0).max(MAX_SEQUENCE);

const messageSchema = object({
  id: idSchema.required(),
  rideId: idSchema.required(),
  senderId: idSchema.required(),
  /** The first name only. */
  senderName: string().defined(),
  clientId: idSchema.required(),
  /** Counts from 1 within a ride, so that a client can tell when it has missed a message. */
  sequence: sequenceSchema.required(),
  text: string().required(),
  sentAt: timestampSchema.required(),
});
export type Message = InferType<typeof messageSchema>;

const newMessageSchema = object({
  rideId: idSchema.required(),
  clientId: idSchema.required(),
  /** Stored and delivered exactly as sent. */
  text: string()
    .required()
    .test(createFieldTest('required', (text: string) => text.trim() !== ''))
    .test(
      createFieldTest('too_long', (text: string) => getMessageLength(text) <= MAX_MESSAGE_LENGTH),
    ),
});
export type NewMessage = InferType<typeof newMessageSchema>;

const chatSchema = object({
  rideId: idSchema.required(),
  driverId: idSchema.required(),
  origin: namedPointSchema,
  destination: namedPointSchema,
  departAt: timestampSchema.required(),
  /** The driver comes first. */
  members: array(publicProfileSchema).required(),
  /** Null until the ride is completed or cancelled. */
  readOnlyAt: timestampSchema.nullable().defined(),
});
export type Chat = InferType<typeof chatSchema>;

const unreadCountSchema = object({
  rideId: idSchema.required(),
  unreadCount: number().integer().required(),
});
export type UnreadCount = InferType<typeof unreadCountSchema>;

export const chatEndpoints = {
  getChat: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/chat',
    summary: "Get the members of a ride's chat, and the time at which it becomes read-only.",
    access: 'rideMember',
    response: chatSchema,
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/messages',
    summary: "List a ride's messages, newest first, optionally only those after a sequence number.",
    access: 'rideMember',
    query: pageQuerySchema.shape({ afterSequence: sequenceSchema }),
    response: createPageSchema(messageSchema),
  }),
  markChatRead: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/chat/read',
    summary: "Mark a ride's messages as read, up to and including a sequence number.",
    access: 'rideMember',
    body: object({ sequence: sequenceSchema.required() }),
  }),
  getUnreadCounts: defineEndpoint({
    method: 'GET',
    path: '/me/unread-messages',
    summary: "Count the unread messages of the caller's upcoming rides and those of the past week.",
    access: 'signedIn',
    response: object({ rides: array(unreadCountSchema).required() }),
  }),
};

export const chatEvents = {
  joinRide: defineSocketEvent({
    name: 'ride:join',
    summary: "Check that the user receives a ride's events. They go to every socket of a member.",
    access: 'rideMember',
    payload: object({ rideId: idSchema.required() }),
  }),
  sendMessage: defineSocketEvent({
    name: 'chat:send',
    summary: 'Post a message. A repeated `clientId` is acknowledged, but stored only once.',
    access: 'rideMember',
    payload: newMessageSchema,
  }),
  messageCreated: defineSocketEvent({
    name: 'chat:message',
    summary:
      "A message was posted in a ride of which the user is a member, the user's own included.",
    payload: messageSchema,
  }),
};
