import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';

import { useTheme } from '@/theme';

import { stackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        primary: colors.primary,
      },
    };
  }, [colors, scheme]);
}

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  return (
    <NavigationContainer
      initialState={initialState}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map(({ name, getComponent, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
