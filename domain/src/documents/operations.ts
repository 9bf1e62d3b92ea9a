export const documentsOperations = {};

export const DOCUMENTS_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
