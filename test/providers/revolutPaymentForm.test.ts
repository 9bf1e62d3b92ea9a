import { createRevolutHarness } from './support/paymentHarnesses';

let harness;
let provider;

beforeEach(async () => {
  harness = await createRevolutHarness();
  provider = harness.provider;
});

afterEach(() => harness.stop());

function renderForm(intentId, overrides) {
  return provider.renderPaymentForm({
    intentId,
    method: 'card',
    shouldSaveCard: false,
    language: 'en',
    theme: 'light',
    pageUrl: 'https://corsia.test/paymentPage?session=a',
    ...overrides,
  });
}

test.each([
  ['card', 'createCardField('],
  ['apple_pay', 'paymentRequest('],
  ['revolut_pay', 'revolutPay.mount('],
])('mounts the widget for %s', async (method, expectedCall) => {
  const { id } = await harness.createIntent();

  expect(await renderForm(id, { method })).toContain(expectedCall);
});

test('saves a card for merchant-initiated deposits', async () => {
  const { id } = await harness.createIntent();

  expect(await renderForm(id, { shouldSaveCard: true })).toContain(
    '&quot;savePaymentMethodFor&quot;:&quot;merchant&quot;',
  );
});

test('frames the challenge of a saved card', async () => {
  const { id } = await harness.payIntent({ cardName: 'challenged' });

  expect(await renderForm(id)).toContain(
    'src="https://bank.test/challenge?a=1&amp;b=2"',
  );
});

test('runs the device check of a saved card in a hidden frame', async () => {
  const { id } = await harness.payIntent({ cardName: 'fingerprinted' });

  expect(await renderForm(id)).toContain(
    'hidden srcdoc="&lt;form id=&quot;device-check&quot;&gt;&lt;/form&gt;"',
  );
});

test('does not reveal the secret key', async () => {
  const { id } = await harness.createIntent();

  expect(await renderForm(id)).not.toContain(harness.options.secretKey);
});
