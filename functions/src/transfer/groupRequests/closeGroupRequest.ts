import type { GroupRequest, ParsedInput } from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { requireData } from '../../core/database';
import { withdrawAnswer } from './withdrawAnswer';

export function closeGroupRequest(
  context: ServerContext,
  { groupRequestId }: ParsedInput<'closeGroupRequest'>,
): Promise<GroupRequest> {
  const reference = context.database.getReference(
    'groupRequests',
    groupRequestId,
  );
  return context.database.runTransaction(async transaction => {
    const request = requireData(await transaction.get(reference));
    await withdrawAnswer(context, transaction, request);
    const closedRequest: GroupRequest = { ...request, status: 'closed' };
    transaction.set(reference, closedRequest);
    return closedRequest;
  });
}
