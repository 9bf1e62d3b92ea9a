import { getFileDownloadPath } from '@corsia/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import {
  buildIssuedInvoice,
  buildReceipt,
} from '../../../../test/factories/documents';
import { buildUser } from '../../../../test/factories/user';
import { createFakeDevice } from '../../../../test/fakes/device';

function renderInvoice(invoice) {
  const device = createFakeDevice();
  device.fileStorage.serveDownload(getFileDownloadPath('invoice-file'), '%PDF');
  return renderApp({
    route: { name: 'Invoice', params: { invoiceId: invoice.id } },
    user: buildUser(),
    snapshots: { subscribeToInvoice: invoice },
    device,
  });
}

test('shares the PDF under its number', async () => {
  const { device } = await renderInvoice(buildIssuedInvoice());
  const shareFile = jest.spyOn(device.share, 'shareFile');

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'Corsia-2027-000001.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('says when sharing fails', async () => {
  const { device } = await renderInvoice(buildIssuedInvoice());
  jest
    .spyOn(device.share, 'shareFile')
    .mockRejectedValue(new Error('no activity'));

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(
    await screen.findByText(/couldn't open the share sheet/),
  ).toBeOnTheScreen();
});

test('leads from a receipt to the invoice details', async () => {
  await renderInvoice(buildReceipt());

  fireEvent.press(
    await screen.findByRole('button', { name: 'Add invoice details' }),
  );

  expect(await screen.findByLabelText('Tax code')).toBeOnTheScreen();
});

test('says that a queued invoice is being prepared', async () => {
  await renderInvoice(
    buildIssuedInvoice({ status: 'queued', pdfFileId: null }),
  );

  expect(
    await screen.findByText("We're preparing your invoice"),
  ).toBeOnTheScreen();
});

test('does not offer to share an unreadable file', async () => {
  await renderInvoice(buildIssuedInvoice());
  await screen.findByRole('button', { name: 'Share' });

  fireEvent(screen.getByTestId('pdf-viewer'), 'error', new Error('truncated'));

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
