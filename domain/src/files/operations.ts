export const filesOperations = {};

export const FILES_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
