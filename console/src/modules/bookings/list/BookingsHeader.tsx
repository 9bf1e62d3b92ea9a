import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader, PageTabs } from '../../../components/Page';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';

export function BookingsHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const nowMs = useNow();
  const tabs = [
    { path: '/bookings/today', label: t('bookings.today.title') },
    { path: '/bookings/all', label: t('bookings.all.title') },
  ];

  return (
    <PageHeader
      title={t('bookings.title')}
      accessory={<PageTabs label={t('bookings.title')} tabs={tabs} />}
      actions={
        <span className="secondary numeric">
          {t('common.italyTime', { time: formatDateTime(nowMs) })}
        </span>
      }
    />
  );
}
