import type { Booking } from '@corsia/domain';
import type { ReactElement } from 'react';

import { useStoredFile } from '@/hooks/useStoredFile';

import { useContract } from '../hooks/useContract';

function ContractDownload({ bookingId }: { bookingId: string }): null {
  useStoredFile(useContract(bookingId).data?.fileId ?? null, 'pdf');
  return null;
}

/** Renders nothing. Stores the contracts of upcoming bookings, so that they open offline. */
export function UpcomingContractsDownload({
  bookings,
}: {
  bookings: Booking[];
}): ReactElement {
  return (
    <>
      {bookings.map(
        ({ id, contractId }) =>
          contractId && <ContractDownload key={id} bookingId={id} />,
      )}
    </>
  );
}
