import {
  CHAT_CLOSING_HOUR,
  CHAT_OPENING_HOUR,
  GROUP_QUOTE_VALIDITY_HOURS,
  type GroupRequestReason,
  isAirportArrival,
  isProfileComplete,
  MAX_INSTANT_QUOTE_PASSENGERS,
  transferOperations,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  IconLabel,
  type IconName,
  RequestNotice,
  RouteStops,
  Screen,
  Text,
  TextField,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useUserId } from '@/hooks/useUserId';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectTransferDraft,
  transferFormActions,
} from '@/store/transferForm.slice';

import { usePartySummary } from '../hooks/usePartySummary';

const REASON_ICONS: Record<GroupRequestReason, IconName> = {
  large_group: 'people',
  sea_crossing: 'boat',
  car_free_venice: 'boat',
  abroad: 'earth',
};

export function GroupRequestScreen({
  navigation,
  route,
}: RootScreenProps<'GroupRequest'>): ReactElement {
  const { search, reason } = route.params;
  const { t } = useTranslation(['transfer', 'common']);
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isSignedIn = useUserId() !== null;
  const user = useCurrentUser().data;
  const partySummary = usePartySummary(search);
  const note = useAppSelector(selectTransferDraft).groupRequestNote;
  const [requestId] = useRequestId();
  const submission = useOperation('submitGroupRequest');
  const validateInput = useFormValidator(
    transferOperations.submitGroupRequest.inputSchema,
  );
  const input = { requestId, search, note };
  const noteError = validateInput(input).note;

  function setNote(groupRequestNote: string): void {
    dispatch(transferFormActions.updateDraft({ groupRequestNote }));
  }

  function sendRequest(): void {
    if (!isSignedIn || (user && !isProfileComplete(user))) {
      navigation.navigate('SignIn');
    } else {
      submission.mutate(input, { onSuccess: () => setNote('') });
    }
  }

  if (submission.isSuccess) {
    return (
      <Screen
        title={t('group.title')}
        footer={
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('group.openChat')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Chat' })}
          />
        }
      >
        <EmptyState
          illustrationKey="minibus-white"
          title={t('group.sentTitle')}
          message={t('group.sentMessage', {
            openingHour: CHAT_OPENING_HOUR,
            closingHour: CHAT_CLOSING_HOUR,
            hourCount: GROUP_QUOTE_VALIDITY_HOURS,
          })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('group.title')}
      footer={
        <>
          <RequestNotice error={submission.error} />
          <Button
            label={t(isSignedIn ? 'group.send' : 'group.signInToSend')}
            busy={submission.isPending}
            disabled={!isOnline || noteError !== undefined}
            onPress={sendRequest}
          />
        </>
      }
    >
      <Card variant="inverse">
        <Icon name={REASON_ICONS[reason]} size={28} color="accent" />
        <Text role="heading" variant="title" color="onInverse">
          {t(`group.reasons.${reason}.title`)}
        </Text>
        <Text color="onInverseSecondary">
          {t(`group.reasons.${reason}.message`, {
            limit: MAX_INSTANT_QUOTE_PASSENGERS,
          })}
        </Text>
      </Card>
      <Card>
        <RouteStops
          origin={{ title: search.pickup.label }}
          destination={{ title: search.dropOff.label }}
        />
        <Divider />
        <IconLabel
          icon={
            isAirportArrival(search) ? 'airplane-outline' : 'calendar-outline'
          }
          label={[formatDateTime(search.scheduledAt), search.flightNumber]
            .filter(Boolean)
            .join(' · ')}
        />
        <IconLabel icon="people-outline" label={partySummary} />
        {search.eventName && (
          <IconLabel icon="sparkles-outline" label={search.eventName} />
        )}
      </Card>
      <TextField
        multiline
        label={t('group.note')}
        placeholder={t('group.notePlaceholder')}
        hint={t('group.noObligation')}
        value={note}
        error={noteError}
        onChangeText={setNote}
      />
    </Screen>
  );
}
