import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { ChatScreen } from './screens/ChatScreen';

export const chatRoutes: ModuleRoutes = {
  tab: {
    name: 'Chat',
    icon: 'chatbubble-ellipses-outline',
    activeIcon: 'chatbubble-ellipses',
    getComponent: () => ChatScreen,
  },
  screens: [],
};
