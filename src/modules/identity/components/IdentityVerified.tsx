import { formatFullName, type User } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Screen } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { IdentityHeading } from './IdentityHeading';

export function IdentityVerified({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('common:actions.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <IdentityHeading
        icon="shield-checkmark"
        tone="primary"
        title={t('verified.title')}
        message={t('verified.message')}
      />
      <ListGroup>
        <ListRow
          icon="id-card-outline"
          iconVariant="tile"
          title={t('title')}
          subtitle={formatFullName(user)}
        />
        {user.licenceExpiresAt !== null && (
          <ListRow
            icon="car-outline"
            iconVariant="tile"
            title={t('photos.licence.title')}
            subtitle={t('verified.licence', {
              number: user.licenceNumber,
              date: formatLongDate(user.licenceExpiresAt),
            })}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
