import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { Text } from '../Text/Text';
import { ErrorBoundary } from './ErrorBoundary';

test('mounts its children again on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
