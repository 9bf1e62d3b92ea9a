export const transferOperations = {};

export const TRANSFER_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
