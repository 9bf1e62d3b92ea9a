import type { GroupRequest } from '@corsia/domain';

import { encodeChanges } from '../../core/database';
import type { BookingListener } from '../../core/feature';

export const markGroupRequestBooked: BookingListener = async (
  { database },
  { previous, current },
) => {
  if (
    current.type === 'rental' ||
    current.status !== 'confirmed' ||
    previous?.status === 'confirmed'
  ) {
    return;
  }
  const requests = await database
    .getCollection('groupRequests')
    .where('answer.quoteId', '==', current.quoteId)
    .get();
  await Promise.all(
    requests.docs.map(({ ref }) =>
      ref.update(encodeChanges<GroupRequest>({ status: 'booked' })),
    ),
  );
};
