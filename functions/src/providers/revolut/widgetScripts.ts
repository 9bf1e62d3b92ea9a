// These run in the payment page. `RevolutCheckout` is the global of Revolut's embed.js, which the
// @revolut/checkout package wraps and whose types describe it.

function wrapScript(body: string): string {
  return `
const config = JSON.parse(document.getElementById('widget').dataset.config);
const target = document.getElementById('target');
const displayError = message => { document.getElementById('error').textContent = message; };
const reloadPage = () => location.replace(config.pageUrl);
const createOrder = async () => ({ publicId: config.orderToken });
const loadPayments = () => RevolutCheckout.payments({ publicToken: config.publicToken, locale: config.locale });
const buttonStyle = { height: '52px', radius: 'large', variant: config.theme === 'dark' ? 'light' : 'dark' };
try {${body}
} catch {
  displayError(config.unavailableMessage);
}`;
}

export const WIDGET_SCRIPTS = {
  card: wrapScript(`
  const form = document.querySelector('form');
  const button = form.querySelector('button');
  const resumeEditing = message => { displayError(message); button.disabled = false; };
  const checkout = await RevolutCheckout(config.orderToken);
  const cardField = checkout.createCardField({
    target,
    theme: config.theme,
    locale: config.locale,
    onValidation: errors => resumeEditing(errors.map(error => error.message).join(' ')),
    onCancel: () => resumeEditing(''),
    onSuccess: reloadPage,
    // An invalid name or address starts no payment, so the form keeps what was typed.
    onError: error => (error.type.startsWith('error.invalid-') ? resumeEditing(error.message) : reloadPage()),
  });
  button.disabled = false;
  form.addEventListener('submit', event => {
    event.preventDefault();
    button.disabled = true;
    cardField.submit({
      name: form.elements.cardholder.value,
      email: config.email,
      savePaymentMethodFor: config.savePaymentMethodFor,
    });
  });`),

  apple_pay: wrapScript(`
  const payments = await loadPayments();
  const paymentRequest = payments.paymentRequest(target, {
    amount: config.amount,
    currency: config.currency,
    preferredPaymentMethod: 'applePay',
    buttonStyle,
    createOrder,
    onSuccess: reloadPage,
    onError: reloadPage,
  });
  if ((await paymentRequest.canMakePayment()) === 'applePay') {
    await paymentRequest.render();
  } else {
    displayError(config.unavailableMessage);
  }`),

  revolut_pay: wrapScript(`
  const { revolutPay } = await loadPayments();
  revolutPay.mount(target, {
    totalAmount: config.amount,
    currency: config.currency,
    mobileRedirectUrls: { success: config.pageUrl, failure: config.pageUrl, cancel: config.pageUrl },
    appReturnUrl: config.appReturnUrl,
    buttonStyle,
    createOrder,
  });
  revolutPay.on('payment', reloadPage);`),

  challenge: wrapScript(`
  const payments = await loadPayments();
  payments.pollPaymentState(config.orderToken, { onSuccess: reloadPage, onError: reloadPage });`),

  /** A reload would restart the bank's device check, so the page polls until the server has another step to show. */
  fingerprint: wrapScript(`
  const isFingerprintPending = async () => {
    const html = await (await fetch(config.pageUrl)).text();
    return new DOMParser().parseFromString(html, 'text/html').getElementById('fingerprint') !== null;
  };
  do {
    await new Promise(resolve => setTimeout(resolve, 1500));
  } while (await isFingerprintPending());
  reloadPage();`),
};
