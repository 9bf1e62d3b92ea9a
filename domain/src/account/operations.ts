export const accountOperations = {};

export const ACCOUNT_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
