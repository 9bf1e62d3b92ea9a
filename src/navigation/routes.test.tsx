import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/app/renderApp';
import { buildRenderOptions, ROUTE_CASES } from '../../test/app/routeCases';
import { stackRoutes, tabRoutes } from './routes';

const TAB_NAMES = tabRoutes.map(({ name }) => name);
const STACK_NAMES = stackRoutes.map(({ name }) => name);

test('has a case for every registered route', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(
    [...TAB_NAMES, ...STACK_NAMES].sort(),
  );
});

test.each(TAB_NAMES)('renders the %s tab', async name => {
  const routeCase = ROUTE_CASES[name];

  await renderApp({ ...buildRenderOptions(routeCase), tab: name });

  expect(await screen.findAllByText(routeCase.expectedText)).not.toEqual([]);
});

test.each(STACK_NAMES)('renders the %s screen', async name => {
  const routeCase = ROUTE_CASES[name];

  await renderApp({
    ...buildRenderOptions(routeCase),
    // The cheapest tab to render beneath the screen.
    tab: 'Profile',
    route: { name, params: routeCase.params },
  });

  expect(await screen.findAllByText(routeCase.expectedText)).not.toEqual([]);
});
