import type { AppFeature } from '../../navigation';
import { ChatScreen } from './screen/ChatScreen';
import { ChatSync } from './ChatSync';

export { ChatButton, ChatIconButton, ChatRow, UnreadChip } from './ChatEntries';

export const chatFeature: AppFeature = { screens: { Chat: ChatScreen }, Background: ChatSync };
