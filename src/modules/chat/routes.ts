import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { ChatScreen } from './screens/ChatScreen';

export type ChatParamList = object;

export const chatRoutes: ModuleRoutes<ChatParamList> = {
  tab: {
    name: 'Chat',
    icon: 'chatbubble-ellipses-outline',
    activeIcon: 'chatbubble-ellipses',
    getComponent: () => ChatScreen,
  },
  screens: [],
};
