import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { showKeyboard } from '../../../test/app/keyboard';
import { renderWithProviders } from '../../../test/app/renderApp';
import { Button } from '../Button/Button';
import { BottomSheet } from './BottomSheet';

function FilterSheet({ onHidden }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet
        isVisible={isVisible}
        title="Filters"
        onClose={() => setIsVisible(false)}
        onHidden={onHidden}
      />
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <BottomSheet isVisible title="Filters" onClose={onClose} />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onHidden once after it has closed', async () => {
  const onHidden = jest.fn();
  await renderWithProviders(<FilterSheet onHidden={onHidden} />);
  pressButton('Open');

  pressButton('Close');

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('dismisses an open keyboard as it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWithProviders(<FilterSheet />);
  await showKeyboard();

  pressButton('Open');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
