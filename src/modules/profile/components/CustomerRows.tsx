import {
  formatCardLabel,
  isProfileComplete,
  MINUTE_MS,
  type User,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeTone, ListGroup, ListRow } from '@/components';
import { useNow } from '@/hooks/useNow';
import {
  getIdentityState,
  type IdentityState,
} from '@/modules/identity/identityState';
import { useSavedCards } from '@/modules/wallet/hooks/useSavedCards';

const BADGE_TONES: Record<IdentityState, BadgeTone> = {
  not_started: 'neutral',
  pending: 'warning',
  rejected: 'error',
  licence_missing: 'neutral',
  licence_rejected: 'error',
  licence_expiring: 'warning',
  verified: 'success',
};

export function CustomerRows({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'identity']);
  const navigation = useNavigation();
  const identityState = getIdentityState(user, useNow(MINUTE_MS));
  const defaultCard = useSavedCards().data?.[0];
  const { invoiceDetails } = user;

  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('identity:title')}
        badge={{
          label: t(`identity:badge.${identityState}`),
          tone: BADGE_TONES[identityState],
        }}
        onPress={() =>
          navigation.navigate(isProfileComplete(user) ? 'Identity' : 'Account')
        }
      />
      <ListRow
        icon="card-outline"
        title={t('savedCards')}
        value={defaultCard && formatCardLabel(defaultCard)}
        onPress={() => navigation.navigate('SavedCards')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('invoiceDetails.title')}
        value={t(`invoiceDetails.${invoiceDetails?.buyerType ?? 'missing'}`)}
        onPress={() => navigation.navigate('InvoiceDetails')}
      />
    </ListGroup>
  );
}
