import type {
  SubscriptionRequest,
  SubscriptionRequestStatus,
} from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import type { BadgeTone } from '@/components';

const STATUS_TONES: Record<SubscriptionRequestStatus, BadgeTone> = {
  requested: 'neutral',
  quoted: 'warning',
  accepted: 'success',
  declined: 'neutral',
};

interface RequestDescription {
  title: string;
  badge: { label: string; tone: BadgeTone };
}

export function useRequestDescription({
  category,
  months,
  status,
}: SubscriptionRequest): RequestDescription {
  const { t } = useTranslation(['subscription', 'common']);
  return {
    title: `${t(`common:vehicle.category.${category}`)} · ${t('months', { count: months })}`,
    badge: { label: t(`status.${status}`), tone: STATUS_TONES[status] },
  };
}
