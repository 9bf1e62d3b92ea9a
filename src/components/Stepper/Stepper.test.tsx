import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { Stepper } from './Stepper';

test('announces its new value', async () => {
  await renderWithProviders(
    <Stepper label="Bags" value={2} min={0} max={8} onChange={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole('button', { name: /^Increase/ }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3');
});
