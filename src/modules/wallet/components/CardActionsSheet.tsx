import { formatCardLabel, isCardExpired, type SavedCard } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  RequestError,
  showToast,
  Text,
} from '@/components';
import { useOperation } from '@/hooks/useOperation';
import { useServerClock } from '@/hooks/useServerClock';

interface CardActionsSheetProps {
  card: SavedCard;
  /** Called after the closing animation. */
  onHidden: () => void;
}

/** The deletion is confirmed in this same sheet, because iOS cannot present a second one over it. */
export function CardActionsSheet({
  card,
  onHidden,
}: CardActionsSheetProps): ReactElement {
  const { t } = useTranslation('wallet');
  const clock = useServerClock();
  const defaultChange = useOperation('setDefaultCard');
  const deletion = useOperation('deleteSavedCard');
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const target = { savedCardId: card.id };
  const error = isConfirmingDeletion ? deletion.error : defaultChange.error;
  const canBecomeDefault =
    !card.isDefault && !isCardExpired(card, clock.getNowMs());

  function closeSheet(): void {
    setIsVisible(false);
  }

  function finishAction(message: string): void {
    closeSheet();
    showToast(message, 'success');
  }

  const confirmationButtons = (
    <>
      <Button
        label={t('deleteCard')}
        variant="destructive"
        busy={deletion.isPending}
        onPress={() =>
          deletion.mutate(target, {
            onSuccess: () => finishAction(t('cardDeleted')),
          })
        }
      />
      <Button
        label={t('keepCard')}
        disabled={deletion.isPending}
        onPress={closeSheet}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      onHidden={onHidden}
      title={isConfirmingDeletion ? t('deleteTitle') : formatCardLabel(card)}
      footer={isConfirmingDeletion && confirmationButtons}
    >
      {isConfirmingDeletion ? (
        <Text color="textSecondary">
          {t('deleteMessage', { card: formatCardLabel(card) })}
        </Text>
      ) : (
        <ListGroup>
          {canBecomeDefault && (
            <ListRow
              icon="flash-outline"
              title={t('makeDefault')}
              accessory="none"
              busy={defaultChange.isPending}
              onPress={() =>
                defaultChange.mutate(target, {
                  onSuccess: () => finishAction(t('defaultChanged')),
                })
              }
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('deleteCard')}
            destructive
            disabled={defaultChange.isPending}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </ListGroup>
      )}
      <RequestError error={error} />
    </BottomSheet>
  );
}
