import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { BottomSheet } from './BottomSheet';

test('closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <BottomSheet isVisible title="Filters" onClose={onClose} />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
