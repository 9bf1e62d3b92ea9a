import { hasErrorCode, type Quote } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RequestNotice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { homeActions } from '@/store/home.slice';
import { useAppDispatch } from '@/store/hooks';

import { useQuoteRequest } from '../../hooks/useQuoteRequest';

interface RequoteButtonProps {
  quote: Quote;
  onRequote: (quote: Quote) => void;
}

/** Prices the same search again. When its time has come too near, the button leads back to the form. */
export function RequoteButton({
  quote,
  onRequote,
}: RequoteButtonProps): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { requestQuote, isPending, error } = useQuoteRequest(onRequote);

  function openForm(): void {
    dispatch(homeActions.setSegment(quote.search.mode));
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <RequestNotice error={error} />
      {hasErrorCode(error, 'pickup_too_soon') ? (
        <Button
          icon="time-outline"
          label={t('quote.chooseAnotherTime')}
          onPress={openForm}
        />
      ) : (
        <Button
          icon="refresh"
          label={t('quote.requote')}
          busy={isPending}
          disabled={!isOnline}
          onPress={() => requestQuote(quote.search)}
        />
      )}
    </>
  );
}
