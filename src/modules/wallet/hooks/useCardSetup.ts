import type { SavedCard } from '@corsia/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';

export interface CardSetup {
  /** For `PaymentPageSheet`. */
  pageUrl: string | null;
  isStarting: boolean;
  startSetup: () => void;
  closePage: () => void;
}

/** Opens the payment page to save a card, and closes it when `cards` gains that card. */
export function useCardSetup(cards: readonly SavedCard[]): CardSetup {
  const { t } = useTranslation('wallet');
  const language = useActiveLanguage();
  const getErrorMessage = useErrorMessage();
  const { data, isPending, mutate, reset } = useOperation('startCardSetup');
  const [initialCardIds, setInitialCardIds] = useState<string[]>([]);
  const isCardSaved =
    data !== undefined && cards.some(({ id }) => !initialCardIds.includes(id));

  useEffect(() => {
    if (isCardSaved) {
      reset();
      showToast(t('cardSaved'), 'success');
    }
  }, [isCardSaved, reset, t]);

  function startSetup(): void {
    setInitialCardIds(cards.map(({ id }) => id));
    mutate(
      { language },
      { onError: error => showToast(getErrorMessage(error), 'error') },
    );
  }

  return {
    pageUrl: data?.paymentPageUrl ?? null,
    isStarting: isPending,
    startSetup,
    closePage: reset,
  };
}
