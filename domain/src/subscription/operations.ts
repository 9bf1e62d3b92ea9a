export const subscriptionOperations = {};

export const SUBSCRIPTION_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
