import { ACCOUNT_ERROR_CODES } from '../account';
import { BOOKING_ERROR_CODES } from '../booking';
import { CATALOGUE_ERROR_CODES } from '../catalogue';
import { CHAT_ERROR_CODES } from '../chat';
import { CLUB_ERROR_CODES } from '../club';
import { DOCUMENTS_ERROR_CODES } from '../documents';
import { FILES_ERROR_CODES } from '../files';
import { IDENTITY_ERROR_CODES } from '../identity';
import { RENTAL_ERROR_CODES } from '../rental';
import { SUBSCRIPTION_ERROR_CODES } from '../subscription';
import { TRANSFER_ERROR_CODES } from '../transfer';
import { WALLET_ERROR_CODES } from '../wallet';

const COMMON_ERROR_CODES = {
  customer: [
    'forbidden',
    'invalid_input',
    'not_found',
    'offline',
    'required',
    'server_unreachable',
    'too_long',
    'too_short',
    'unauthenticated',
    'unknown',
  ],
  agent: [],
} as const;

const ERROR_CODE_GROUPS = [
  COMMON_ERROR_CODES,
  ACCOUNT_ERROR_CODES,
  BOOKING_ERROR_CODES,
  CATALOGUE_ERROR_CODES,
  CHAT_ERROR_CODES,
  CLUB_ERROR_CODES,
  DOCUMENTS_ERROR_CODES,
  FILES_ERROR_CODES,
  IDENTITY_ERROR_CODES,
  RENTAL_ERROR_CODES,
  SUBSCRIPTION_ERROR_CODES,
  TRANSFER_ERROR_CODES,
  WALLET_ERROR_CODES,
] as const;

type ErrorCodeGroup = (typeof ERROR_CODE_GROUPS)[number];
export type ErrorCode = ErrorCodeGroup['customer' | 'agent'][number];

/** The codes that the app must translate. */
export const CUSTOMER_ERROR_CODES = ERROR_CODE_GROUPS.flatMap<ErrorCode>(
  group => group.customer,
);
/** The codes that only `agentApi` returns. */
export const AGENT_ERROR_CODES = ERROR_CODE_GROUPS.flatMap<ErrorCode>(
  group => group.agent,
);

const ERROR_CODES = new Set<unknown>([
  ...CUSTOMER_ERROR_CODES,
  ...AGENT_ERROR_CODES,
]);

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.has(value);
}
