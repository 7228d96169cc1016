import { publicProfileSchema } from '../entities';
import { createPageSchema, object, pageQuerySchema, timestampSchema } from '../schema';
import { defineEndpoint } from './endpoint';

export const blockEndpoints = {
  listBlocks: defineEndpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the people whom the caller has blocked, newest first.',
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(
      object({ person: publicProfileSchema, createdAt: timestampSchema.required() }),
    ),
  }),
  blockUser: defineEndpoint({
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: 'Stop being matched with a person. They are not told, and existing bookings stand.',
    access: 'signedIn',
  }),
  unblockUser: defineEndpoint({
    method: 'DELETE',
    path: '/me/blocks/:userId',
    summary: "Remove the caller's block on a person.",
    access: 'signedIn',
  }),
};
