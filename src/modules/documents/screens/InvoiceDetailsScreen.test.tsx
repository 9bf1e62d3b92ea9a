import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildInvoiceDetails } from '../../../../test/factories/documents';
import { buildUser } from '../../../../test/factories/user';

function renderForm({
  invoiceDetails = buildInvoiceDetails(),
  operations,
} = {}) {
  return renderApp({
    route: { name: 'InvoiceDetails' },
    user: buildUser({ invoiceDetails }),
    operations,
  });
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('saves a change and closes without a question', async () => {
  const saveInvoiceDetails = jest.fn();
  await renderForm({ operations: { saveInvoiceDetails } });

  await typeText('Town or city', 'Monza');
  await pressButton('Save');

  await screen.findByText('Invoice details saved');
  await waitFor(() =>
    expect(screen.queryByLabelText('Town or city')).toBeNull(),
  );
  expect(saveInvoiceDetails).toHaveBeenCalledWith(
    expect.objectContaining({
      city: 'Monza',
      invoiceTaxCode: 'RSSGLI90A41F205B',
    }),
  );
});

test('explains a wrong tax code', async () => {
  await renderForm();

  await typeText('Tax code', 'RSSGLI90A41F205A');
  await pressButton('Save');

  expect(await screen.findByText(/^Check the tax code/)).toBeOnTheScreen();
});

test('asks a business for its VAT number', async () => {
  await renderForm({ invoiceDetails: null });

  fireEvent.press(await screen.findByText('Business'));

  expect(await screen.findByLabelText('VAT number')).toBeOnTheScreen();
});

test('asks for no tax code after a country found by another of its names', async () => {
  await renderForm();

  await pressButton('Country, Italy');
  await typeText('Search countries', 'great brit');
  fireEvent.press(await screen.findByRole('radio', { name: 'United Kingdom' }));

  await screen.findByLabelText('Postcode (optional)');
  expect(screen.queryByLabelText('Tax code')).toBeNull();
});

test('keeps the typed text when saving fails', async () => {
  await renderForm();

  await typeText('Town or city', 'Monza');
  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Monza');
});

test('asks before discarding a change', async () => {
  await renderForm();

  await typeText('Town or city', 'Monza');
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
