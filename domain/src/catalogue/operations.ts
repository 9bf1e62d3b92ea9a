export const catalogueOperations = {};

export const CATALOGUE_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
