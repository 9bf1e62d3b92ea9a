import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { Text } from '../Text/Text';
import { QueryContent } from './QueryContent';

function renderQuery(query) {
  return renderWithProviders(
    <QueryContent
      query={{ data: undefined, error: null, ...query }}
      skeleton={<Text>Skeleton</Text>}
    >
      {data => <Text>{data}</Text>}
    </QueryContent>,
  );
}

test('shows the skeleton while loading', async () => {
  await renderQuery({});

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('keeps showing data after a failed refresh', async () => {
  await renderQuery({ data: 'Cached', error: new Error('timeout') });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('refetches on Retry after an error', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: new Error('timeout'), refetch });

  fireEvent.press(screen.getByText('Retry'));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows the offline state when there is no data', async () => {
  const { device } = await renderQuery({});

  act(() => device.network.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
