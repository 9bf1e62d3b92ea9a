export const identityOperations = {};

export const IDENTITY_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
