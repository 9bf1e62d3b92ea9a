/** What the fake identity service does with a customer's next check. */
export const IDENTITY_OUTCOMES = [
  'verify',
  'verify_without_licence',
  'reject',
  'wait_for_agent',
] as const;
export type IdentityOutcome = (typeof IDENTITY_OUTCOMES)[number];

export const DEFAULT_IDENTITY_OUTCOME: IdentityOutcome = 'verify';

export const FAKE_REJECT_REASONS = {
  en: 'The photo of your document is blurred.',
  it: 'La foto del documento è sfocata.',
};
