import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components';

import { tabRoutes } from './routes';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();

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
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
