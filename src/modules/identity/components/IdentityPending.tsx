import { isChatOpen, MINUTE_MS } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, Screen } from '@/components';
import { useNow } from '@/hooks/useNow';

import { REVIEW_HOURS } from '../reviewHours';
import { IdentityHeading } from './IdentityHeading';

/** `vehicleModel` is the car of the checkout that waits for the decision. */
export function IdentityPending({
  vehicleModel,
}: {
  vehicleModel: string | null;
}): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const navigation = useNavigation();
  const isReviewOpen = isChatOpen(useNow(MINUTE_MS));

  const footer =
    vehicleModel === null ? (
      <Button
        label={t('common:actions.done')}
        onPress={() => navigation.goBack()}
      />
    ) : (
      <Button
        variant="tonal"
        label={t('pending.goHome')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
        }
      />
    );

  return (
    <Screen title={t('title')} footer={footer}>
      <IdentityHeading
        icon="hourglass-outline"
        tone="warning"
        title={t('pending.title')}
        message={t('pending.message', REVIEW_HOURS)}
      />
      {!isReviewOpen && (
        <Banner
          tone="warning"
          icon="moon-outline"
          message={t('pending.afterHours', REVIEW_HOURS)}
        />
      )}
      <ListGroup>
        <ListRow
          icon="checkmark-done-outline"
          iconVariant="tile"
          title={t('pending.receivedTitle')}
          subtitle={t('pending.receivedMessage')}
        />
        <ListRow
          icon="mail-outline"
          iconVariant="tile"
          title={t('pending.noticeTitle')}
          subtitle={t('pending.noticeMessage')}
        />
        {vehicleModel !== null && (
          <ListRow
            icon="car-outline"
            iconVariant="tile"
            title={t('pending.checkoutTitle', { vehicleModel })}
            subtitle={t('pending.checkoutMessage')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
