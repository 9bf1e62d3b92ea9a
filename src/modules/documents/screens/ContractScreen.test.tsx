import { getFileDownloadPath } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import { buildContract } from '../../../../test/factories/documents';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';
import { createFakeDevice } from '../../../../test/fakes/device';

function renderContract({
  contract = buildContract(),
  booking = buildRentalBooking(),
  operations,
} = {}) {
  const device = createFakeDevice();
  for (const fileId of ['contract-file', 'reissued-file']) {
    device.fileStorage.serveDownload(getFileDownloadPath(fileId), '%PDF');
  }
  return renderApp({
    route: { name: 'Contract', params: { bookingId: booking.id } },
    user: buildUser(),
    snapshots: { subscribeToContract: contract, subscribeToBooking: booking },
    operations,
    device,
  });
}

const findAcceptButton = () =>
  screen.findByRole('button', { name: 'I accept' });

async function scrollToEnd() {
  fireEvent(await screen.findByTestId('pdf-viewer'), 'endReached');
}

test('disables I accept before the end of the document', async () => {
  await renderContract();

  expect(await findAcceptButton()).toBeDisabled();
});

test('signs the document that was read, and shows the time', async () => {
  const signContract = jest.fn(() => buildContract({ signedAt: NOW_MS }));
  await renderContract({ operations: { signContract } });
  await scrollToEnd();

  fireEvent.press(await findAcceptButton());

  await screen.findByText('Signed on 11 January 2027 at 09:00');
  expect(signContract).toHaveBeenCalledWith({
    bookingId: 'booking-1',
    expectedSha256: 'a'.repeat(64),
  });
});

test('requires a reissued contract to be read again', async () => {
  const { services } = await renderContract();
  await scrollToEnd();

  act(() =>
    services.publish(
      'subscribeToContract',
      buildContract({ fileId: 'reissued-file' }),
    ),
  );

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'I accept' })).toBeDisabled(),
  );
});

test('lets the customer try again after a failed signature', async () => {
  await renderContract();
  await scrollToEnd();

  fireEvent.press(await findAcceptButton());

  await screen.findByRole('alert');
  expect(await findAcceptButton()).toBeEnabled();
});

test('says offline that signing needs a connection', async () => {
  const { device } = await renderContract();
  await scrollToEnd();

  act(() => device.network.setOnline(false));

  expect(
    await screen.findByText("You're offline. Reconnect to sign."),
  ).toBeOnTheScreen();
});

test.each([
  ['a cancelled booking', { status: 'cancelled' }, /nothing to sign/],
  [
    'a signature on paper',
    { handover: { isContractSignedOnPaper: true } },
    /on paper at the desk/,
  ],
])(
  'explains why there is nothing to accept after %s',
  async (_case, overrides, expectedText) => {
    await renderContract({ booking: buildRentalBooking(overrides) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('says that a contract is being prepared', async () => {
  await renderContract({ contract: null });

  expect(
    await screen.findByText("We're preparing your contract"),
  ).toBeOnTheScreen();
});

test('shows a fresh download of an unreadable file after Retry', async () => {
  const { device } = await renderContract();
  fireEvent(
    await screen.findByTestId('pdf-viewer'),
    'error',
    new Error('truncated'),
  );
  const { downloadFile } = device.fileStorage;
  let finishDownload;
  const download = new Promise(resolve => (finishDownload = resolve));
  jest
    .spyOn(device.fileStorage, 'downloadFile')
    .mockImplementation(request => download.then(() => downloadFile(request)));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByRole('progressbar');
  finishDownload();

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

test('offers no signature for an unreadable file', async () => {
  await renderContract();
  await findAcceptButton();

  fireEvent(screen.getByTestId('pdf-viewer'), 'error', new Error('truncated'));

  expect(screen.queryByRole('button', { name: 'I accept' })).toBeNull();
});
