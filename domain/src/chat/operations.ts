export const chatOperations = {};

export const CHAT_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
