import { object, string } from '../schema';
import { defineEndpoint } from './endpoint';

export const supportEndpoints = {
  getSupportContact: defineEndpoint({
    method: 'GET',
    path: '/support-contact',
    summary: 'Get the email address at which users reach support.',
    access: 'public',
    response: object({ email: string().required() }),
  }),
};
