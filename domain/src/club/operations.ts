export const clubOperations = {};

export const CLUB_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
