import { KeyRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useOperation } from '../../../hooks/useOperation';

function ReadOnlyField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        className="control"
        readOnly
        value={value}
        onFocus={event => event.target.select()}
      />
    </label>
  );
}

export function DriverAccessButton({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessage();
  const {
    data: access,
    isPending,
    mutate,
    reset,
  } = useOperation('getDriverAccess');

  return (
    <>
      <Button
        variant="ghost"
        icon={KeyRound}
        isBusy={isPending}
        onClick={() =>
          mutate(
            { bookingId },
            { onError: error => toast.error(getErrorMessage(error)) },
          )
        }
      >
        {t('bookings.driverAccess.title')}
      </Button>
      {access && (
        <Dialog
          title={t('bookings.driverAccess.title')}
          description={t('bookings.driverAccess.description')}
          onRequestClose={reset}
        >
          <div className="dialog-body">
            <ReadOnlyField label="URL" value={access.url} />
            <ReadOnlyField
              label={t('bookings.driverAccess.bookingId')}
              value={bookingId}
            />
            <ReadOnlyField label="Token" value={access.token} />
          </div>
          <footer className="dialog-footer">
            <Button onClick={reset}>{t('common.close')}</Button>
          </footer>
        </Dialog>
      )}
    </>
  );
}
