import type { User } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import type { IdentityState } from '../identityState';
import { IdentityHeading } from './IdentityHeading';

export interface ChecklistHeadingProps {
  state: Exclude<IdentityState, 'pending' | 'verified'>;
  user: User;
  /** The car of the checkout that waits for the decision. */
  vehicleModel: string | null;
}

const ICON_PROPS_BY_STATE = {
  not_started: { icon: 'shield-checkmark', tone: 'primary' },
  rejected: { icon: 'alert-circle', tone: 'error' },
  licence_missing: { icon: 'shield-checkmark', tone: 'primary' },
  licence_rejected: { icon: 'alert-circle', tone: 'error' },
  licence_expiring: { icon: 'calendar', tone: 'warning' },
} as const;

export function ChecklistHeading({
  state,
  user,
  vehicleModel,
}: ChecklistHeadingProps): ReactElement {
  const { t } = useTranslation('identity');
  const { formatLongDate } = useFormatters();
  const rejectReason = user.identityRejectReason;
  const sentences = [
    t(`checklist.${state}.message`, {
      date:
        user.licenceExpiresAt === null
          ? ''
          : formatLongDate(user.licenceExpiresAt),
    }),
    ...(vehicleModel === null
      ? []
      : [t('checklist.selectionKept', { vehicleModel })]),
  ];

  return (
    <>
      <IdentityHeading
        {...ICON_PROPS_BY_STATE[state]}
        title={t(`checklist.${state}.title`)}
        message={sentences.join(' ')}
      />
      {rejectReason !== null && <Banner tone="error" message={rejectReason} />}
    </>
  );
}
