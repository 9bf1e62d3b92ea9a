import { findRewardRefusal, type Reward, type User } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Button, Card, ConfirmSheet, showToast } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';

import { usePointsLabel } from '../hooks/usePointsLabel';

interface RedeemButtonProps {
  reward: Reward;
  user: User;
}

export function RedeemButton({
  reward,
  user,
}: RedeemButtonProps): ReactElement {
  const { t } = useTranslation('club');
  const { formatPrice, getLocalizedText } = useFormatters();
  const getPointsLabel = usePointsLabel();
  const isOnline = useIsOnline();
  const redemption = useOperation('redeemReward');
  const [requestId, renewRequestId] = useRequestId();
  const [isConfirming, setIsConfirming] = useState(false);
  // Set on opening, because the live balance falls while the sheet is still visible.
  const [remainingPoints, setRemainingPoints] = useState(0);
  const title = getLocalizedText(reward.title);

  function openSheet(): void {
    redemption.reset();
    setRemainingPoints(user.pointsBalance - reward.costPoints);
    setIsConfirming(true);
  }

  function finishRedemption(): void {
    renewRequestId();
    setIsConfirming(false);
    showToast(
      t('redeem.done', { price: formatPrice(reward.valueCents) }),
      'success',
    );
  }

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        label={t('redeem.action')}
        aria-label={`${t('redeem.action')}: ${title}`}
        disabled={!isOnline || findRewardRefusal(reward, user) !== null}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={t('redeem.message', { price: formatPrice(reward.valueCents) })}
        confirmLabel={t('redeem.confirm', {
          points: getPointsLabel(reward.costPoints),
        })}
        busy={redemption.isPending}
        error={redemption.error}
        onConfirm={() =>
          redemption.mutate(
            { requestId, rewardId: reward.id },
            { onSuccess: finishRedemption },
          )
        }
        onClose={() => setIsConfirming(false)}
      >
        <Card>
          <AmountRow
            label={t('redeem.cost')}
            value={getPointsLabel(reward.costPoints)}
          />
          <AmountRow
            variant="total"
            label={t('redeem.remaining')}
            value={getPointsLabel(remainingPoints)}
          />
        </Card>
      </ConfirmSheet>
    </>
  );
}
