import { NavigationContainer } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import { startAppRuntime } from '@/providers/startAppRuntime';

import { createFakeClock } from '../factories/time';
import { createFakeDevice } from '../fakes/device';
import { createFakeServices } from './fakeServices';

// The first render of a screen also loads its modules, which takes longer than the default of 1 s.
configure({ asyncUtilTimeout: 10_000 });

// React Query otherwise notifies from a timer, so a test could act on a screen that has not updated yet.
notifyManager.setScheduler(queueMicrotask);

const runtimes = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) {
    runtime.stop();
    runtime.queryClient.clear();
  }
});

async function renderInRuntime(
  element,
  {
    user,
    userId = user?.id,
    snapshots,
    operations,
    clock = createFakeClock(),
    actions = [],
    device = createFakeDevice(),
  },
) {
  const services = createFakeServices({
    userId,
    snapshots: { ...(user && { subscribeToUser: user }), ...snapshots },
    operations,
  });
  const runtime = await startAppRuntime({ services, device, clock });
  runtimes.push(runtime);
  actions.forEach(action => runtime.store.dispatch(action));

  render(
    <SafeAreaProvider>
      <AppProviders runtime={runtime}>
        {element}
        <ToastHost />
      </AppProviders>
    </SafeAreaProvider>,
  );
  // React Query delivers the first snapshots in a timer of 0 ms.
  await act(() => setTimeout(0));
  return {
    services,
    device,
    clock,
    store: runtime.store,
    queryClient: runtime.queryClient,
  };
}

/**
 * Renders the whole app on fakes, with `route` (`{ name, params }`) open above the tabs.
 * `user` signs that customer in; `userId` does so without a profile snapshot. `actions` are dispatched first.
 * For `snapshots` and `operations`, see `createFakeServices`.
 */
export function renderApp({ tab, route, ...options } = {}) {
  const tabsRoute = { name: 'Tabs', params: tab && { screen: tab } };
  return renderInRuntime(
    <RootNavigator
      initialState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }}
    />,
    options,
  );
}

/** Renders one component with the app's providers. Takes the options of `renderApp`. */
export function renderWithProviders(element, options = {}) {
  return renderInRuntime(
    <NavigationContainer>{element}</NavigationContainer>,
    options,
  );
}
