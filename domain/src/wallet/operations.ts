export const walletOperations = {};

export const WALLET_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
