import {
  ApiError,
  assertPickupInBookingWindow,
  type GroupRequest,
  type ParsedInput,
  planTrip,
} from '@corsia/domain';

import {
  assertProfileComplete,
  copyCustomerContact,
} from '../../account/customerContact';
import type { CustomerContext } from '../../core/context';
import { createIfAbsent } from '../../core/createIfAbsent';
import { requireData } from '../../core/database';
import { consumeHourlyLimit, type HourlyLimit } from '../../core/rateLimit';
import { resolveSearch } from '../addresses/resolveSearch';

const GROUP_REQUEST_LIMIT: HourlyLimit = {
  name: 'submitGroupRequest',
  maxRequestCount: 10,
  errorCode: 'group_request_limit_reached',
};

export async function submitGroupRequest(
  context: CustomerContext,
  input: ParsedInput<'submitGroupRequest'>,
): Promise<GroupRequest> {
  const { clock, database, settings, user } = context;
  assertProfileComplete(user);
  const { search, groupReason } = await resolveSearch(input.search);
  if (!groupReason) {
    throw new ApiError(
      'invalid_input',
      'search has an instant price; call createQuote',
      { field: 'search' },
    );
  }
  const nowMs = clock.getNowMs();
  const { trip, pickupAt } = planTrip(search, settings.seller.phone);
  assertPickupInBookingWindow(pickupAt, nowMs);
  await consumeHourlyLimit(context, GROUP_REQUEST_LIMIT, user.id);

  const request: GroupRequest = {
    id: `${user.id}_${input.requestId}`,
    userId: user.id,
    customer: copyCustomerContact(user),
    reason: groupReason,
    search,
    trip,
    pickupAt,
    note: input.note,
    status: 'requested',
    answer: null,
    createdAt: nowMs,
  };
  const reference = database.getReference('groupRequests', request.id);
  await createIfAbsent(reference, request);
  return requireData(await reference.get());
}
