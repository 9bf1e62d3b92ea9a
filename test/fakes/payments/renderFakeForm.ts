import type { PaymentFormRequest } from '../../../functions/src/providers/paymentProvider';
import type { FakeIntent } from './store';

export function renderFakeForm(
  intent: FakeIntent,
  request: PaymentFormRequest,
): string {
  return `<p>${intent.id} ${request.method}</p>`;
}
