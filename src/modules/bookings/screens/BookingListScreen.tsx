import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
} from '@/components';
import { useUserId } from '@/hooks/useUserId';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { BookingListItem } from '../components/BookingListItem';
import { BookingListSkeleton } from '../components/BookingListSkeleton';
import { usePastBookings, useUpcomingBookings } from '../hooks/useBookingLists';

const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

export function BookingListScreen({
  navigation,
}: TabScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const userId = useUserId();
  const [period, setPeriod] = useState<Period>('upcoming');
  const queries = { upcoming: useUpcomingBookings(), past: usePastBookings() };
  const startBooking = {
    label: t('list.startBooking'),
    onPress: () => navigation.navigate('Home'),
  };

  if (!userId) {
    return (
      <Screen largeTitle={t('list.title')}>
        <EmptyState
          illustrationKey="city-car-mint"
          title={t('list.empty.any.title')}
          message={t('list.guestMessage')}
          action={startBooking}
        >
          <Button
            variant="plain"
            label={t('common:actions.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const hasNoBookings = PERIODS.every(name => queries[name].data?.length === 0);
  const emptyKey = hasNoBookings ? 'any' : period;

  return (
    <Screen largeTitle={t('list.title')} scrollable={false} padded={false}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('list.title')}
          options={PERIODS.map(value => ({ value, label: t(`list.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <PagedList
        key={period}
        query={queries[period]}
        skeleton={<BookingListSkeleton />}
        renderItem={booking => <BookingListItem booking={booking} />}
        emptyState={
          <EmptyState
            illustrationKey="city-car-mint"
            title={t(`list.empty.${emptyKey}.title`)}
            message={t(`list.empty.${emptyKey}.message`)}
            action={startBooking}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
