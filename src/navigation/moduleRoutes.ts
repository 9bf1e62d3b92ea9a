import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '@/components';

interface LazyRoute<Name> {
  name: Name;
  /** Metro inlines imports, so a screen's module is evaluated when this is first called. */
  getComponent: () => ComponentType<never>;
}

export interface TabRoute extends LazyRoute<
  'Home' | 'Bookings' | 'Club' | 'Chat' | 'Profile'
> {
  icon: IconName;
  activeIcon: IconName;
}

export interface StackRoute<Name> extends LazyRoute<Name> {
  options?: NativeStackNavigationOptions;
}

/** What a feature module adds to the navigators. */
export interface ModuleRoutes<ParamList = object> {
  tab?: TabRoute;
  screens: StackRoute<keyof ParamList>[];
}
