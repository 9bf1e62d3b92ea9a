import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../test/app/renderApp';
import { createFakeDevice } from '../../test/fakes/device';
import storedFiles from '../../test/fixtures/storage-1.0.0.json';

/** No listener reports, so the app shows only what release 1.0.0 stored. */
async function launchOffline(tab) {
  const device = createFakeDevice();
  device.network.setOnline(false);
  for (const [path, content] of Object.entries(storedFiles)) {
    await device.fileStorage.writeText(path, JSON.stringify(content));
  }
  await renderApp({ tab, device, userId: 'customer-1' });
}

describe('on the files of release 1.0.0', () => {
  test.each([
    ['Home', 'the next trip', /Piazza del Duomo/],
    ['Chat', 'a reply', 'Your driver will wait in the Arrivals hall.'],
    ['Chat', 'a queued message', 'We have landed.'],
    ['Profile', 'the saved card', 'Visa •••• 4242'],
  ])('%s shows %s', async (tab, _description, text) => {
    await launchOffline(tab);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test.each(['K7M2QX', 'P4X9TB'])('booking %s opens', async reference => {
    await launchOffline('Bookings');

    await userEvent.press(await screen.findByText(new RegExp(reference)));

    expect(
      await screen.findByRole('heading', { name: new RegExp(reference) }),
    ).toBeOnTheScreen();
  });
});
