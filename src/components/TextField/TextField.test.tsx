import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { showKeyboard } from '../../../test/app/keyboard';
import { renderWithProviders } from '../../../test/app/renderApp';
import { TextField } from './TextField';
import { FormScrollViewContext } from './useScrollAboveKeyboard';

/** Renders a field in a scroll view that ends at y = 400 and is scrolled by 50. */
async function renderScrollableField({ fieldBottom }) {
  const scrollView = {
    scrollTo: jest.fn(),
    getNativeScrollRef: () => ({
      scrollTop: 50,
      getBoundingClientRect: () => ({ bottom: 400 }),
    }),
  };
  View.prototype.getBoundingClientRect = () => ({ bottom: fieldBottom });
  await renderWithProviders(
    <FormScrollViewContext value={{ current: scrollView }}>
      <TextField label="City" />
    </FormScrollViewContext>,
  );
  return scrollView;
}

function focusField() {
  fireEvent(screen.getByLabelText('City'), 'focus');
}

test('scrolls a focused field above the keyboard', async () => {
  const scrollView = await renderScrollableField({ fieldBottom: 500 });
  focusField();

  await showKeyboard();

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 166 });
});

test('does not scroll to a focused field that is visible', async () => {
  const scrollView = await renderScrollableField({ fieldBottom: 300 });
  focusField();

  await showKeyboard();

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field without focus', async () => {
  const scrollView = await renderScrollableField({ fieldBottom: 500 });

  await showKeyboard();

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('announces its error', async () => {
  await renderWithProviders(<TextField label="City" error="Enter a city." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a city.',
  );
});
