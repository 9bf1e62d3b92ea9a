import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components';
import { useUnreadReplyCount } from '@/modules/chat/hooks/useUnreadReplyCount';

import { tabRoutes } from './routes';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const MAX_BADGE_COUNT = 9;

function formatBadge(count: number): string | undefined {
  if (count === 0) {
    return undefined;
  }
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const chatBadge = formatBadge(useUnreadReplyCount());

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabRoutes.map(({ name, getComponent, icon, activeIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={{
            title: t(`tabs.${name.toLowerCase() as Lowercase<typeof name>}`),
            tabBarIcon: createTabIcon(activeIcon, icon),
            tabBarBadge: name === 'Chat' ? chatBadge : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
