import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody } from '../../../components/Page';
import { useLiveList } from '../../../hooks/useLiveList';
import { useNow } from '../../../hooks/useNow';
import { createDayQuery } from '../queries';
import { BookingsHeader } from './BookingsHeader';
import { BookingTablePanel } from './BookingTablePanel';
import { useBookingsNeedingAttention } from './useBookingsNeedingAttention';

export function TodayPage(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const needingAttention = useBookingsNeedingAttention();
  const pickups = useLiveList(createDayQuery('pickupAt', nowMs));
  const returns = useLiveList(createDayQuery('returnAt', nowMs));

  return (
    <>
      <BookingsHeader />
      <PageBody>
        <BookingTablePanel
          title={t('bookings.today.attention')}
          list={needingAttention}
          shownEvent="next"
          empty={
            <p className="panel-note">{t('bookings.today.noAttention')}</p>
          }
        />
        <BookingTablePanel
          title={t('bookings.today.pickups')}
          list={pickups}
          shownEvent="pickup"
          empty={<p className="panel-note">{t('bookings.today.noPickups')}</p>}
        />
        <BookingTablePanel
          title={t('bookings.today.returns')}
          list={returns}
          shownEvent="return"
          empty={<p className="panel-note">{t('bookings.today.noReturns')}</p>}
        />
      </PageBody>
    </>
  );
}
