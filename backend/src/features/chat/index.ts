import type { Feature } from '../../lib/feature';
import { chatRoutes, chatSocketHandlers } from './routes';

export { sendMessage } from './send-message';

export const chatFeature: Feature = { routes: chatRoutes, socketHandlers: chatSocketHandlers };
