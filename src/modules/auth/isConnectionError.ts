import { hasErrorCode } from '@corsia/domain';

/** True when the same request may succeed if it is sent again. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'server_unreachable', 'code_not_sent');
}
