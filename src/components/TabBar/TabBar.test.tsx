import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { showKeyboard } from '../../../test/app/keyboard';
import { renderApp } from '../../../test/app/renderApp';

test('hides while the keyboard is open on Android only', async () => {
  await renderApp({ tab: 'Chat' });

  await showKeyboard();

  expect(screen.queryAllByRole('tab')).toHaveLength(
    Platform.select({ ios: 5, android: 0 }),
  );
});
