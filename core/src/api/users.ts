import { userSchema } from '../entities';
import { defineEndpoint } from './endpoint';

export const userEndpoints = {
  getMe: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user.',
    access: 'signedIn',
    response: userSchema,
  }),
};
