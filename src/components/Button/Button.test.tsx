import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { Button } from './Button';

test.each([
  [{}, 1],
  [{ busy: true }, 0],
  [{ disabled: true }, 0],
])(
  'with %j, a press calls onPress %i time(s)',
  async (props, expectedCallCount) => {
    const onPress = jest.fn();
    await renderWithProviders(
      <Button label="Book" onPress={onPress} {...props} />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Book' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
