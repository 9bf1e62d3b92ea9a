import type { AddressSuggestion, ParsedInput } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { suggestAddresses } from './addresses/addressIndex';

export function searchAddresses(
  _context: ServerContext,
  { query }: ParsedInput<'searchAddresses'>,
): Promise<AddressSuggestion[]> {
  return suggestAddresses(query);
}
