import { formatCardLabel } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { type IconName, ListGroup, ListRow } from '@/components';

import type { PaymentSelection } from '../hooks/usePaymentChoice';

interface PaymentMethodListProps extends PaymentSelection {
  canPayInPerson: boolean;
}

export function PaymentMethodList({
  cards,
  choice,
  onChange,
  canPayInPerson,
}: PaymentMethodListProps): ReactElement {
  const { t } = useTranslation(['checkout', 'bookings']);

  function renderMethodRow(
    kind: 'apple_pay' | 'revolut_pay' | 'in_person',
    icon: IconName,
  ): ReactElement {
    return (
      <ListRow
        icon={icon}
        iconColor="text"
        title={t(`bookings:paymentMethod.${kind}`)}
        accessory="radio"
        checked={choice.kind === kind}
        onPress={() => onChange({ kind })}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('payment.label')}>
      <ListGroup>
        {cards.map(card => (
          <ListRow
            key={card.id}
            icon="card"
            iconColor="text"
            title={formatCardLabel(card)}
            accessory="radio"
            checked={
              choice.kind === 'saved_card' && choice.savedCardId === card.id
            }
            onPress={() =>
              onChange({ kind: 'saved_card', savedCardId: card.id })
            }
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          iconColor="text"
          title={t('payment.newCard')}
          accessory="radio"
          checked={choice.kind === 'new_card'}
          onPress={() => onChange({ kind: 'new_card', shouldSaveCard: true })}
        />
        {choice.kind === 'new_card' && (
          <ListRow
            icon="bookmark-outline"
            title={t('payment.saveCard')}
            subtitle={t('payment.saveCardHint')}
            accessory="switch"
            checked={choice.shouldSaveCard}
            onPress={() =>
              onChange({ ...choice, shouldSaveCard: !choice.shouldSaveCard })
            }
          />
        )}
        {Platform.OS === 'ios' && renderMethodRow('apple_pay', 'logo-apple')}
        {renderMethodRow('revolut_pay', 'wallet-outline')}
        {canPayInPerson && renderMethodRow('in_person', 'cash-outline')}
      </ListGroup>
    </View>
  );
}
