import {
  formatRouteTitle,
  listClassOffers,
  type Quote,
  VEHICLE_CLASS_SPECS,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge, Banner, Panel, Screen, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { spacing } from '@/theme';

import { useRouteSummary } from '../../hooks/useRouteSummary';
import { MapControls } from '../MapControls';
import { ClassOfferCard } from './ClassOfferCard';
import { QuoteActions } from './QuoteActions';
import { QuoteCountdown } from './QuoteCountdown';
import { RouteMap } from './RouteMap';

interface QuoteOverviewProps {
  quote: Quote;
  onRequote: (quote: Quote) => void;
}

export function QuoteOverview({
  quote,
  onRequote,
}: QuoteOverviewProps): ReactElement {
  const { trip } = quote;
  const { t } = useTranslation('transfer');
  const { formatDateTime } = useFormatters();
  const routeSummary = useRouteSummary(trip);
  const isBooked = quote.bookingId !== null;
  const isExpired = useHasElapsed(quote.expiresAt) && !isBooked;
  const [chosenClass, setChosenClass] = useState(quote.search.preferredClass);
  const offers = listClassOffers(quote);
  const selectedOffer =
    offers.find(offer => offer.vehicleClass === chosenClass) ??
    offers.find(
      offer =>
        trip.luggage <= VEHICLE_CLASS_SPECS[offer.vehicleClass].maxLuggage,
    ) ??
    offers[0];

  return (
    <Screen
      scrollable={false}
      padded={false}
      footer={
        selectedOffer && (
          <QuoteActions
            quote={quote}
            offer={selectedOffer}
            isExpired={isExpired}
            onRequote={onRequote}
          />
        )
      }
    >
      <RouteMap trip={trip} />
      <MapControls />
      <Panel style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          // Disabled offers take no focus, so a keyboard needs the list itself to scroll it.
          tabIndex={isExpired ? 0 : undefined}
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text role="heading" variant="headline">
                {formatRouteTitle(trip)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {`${formatDateTime(quote.pickupAt)} · ${routeSummary}`}
              </Text>
            </View>
            {isBooked && <Badge label={t('quote.booked')} />}
            {isExpired && <Badge tone="warning" label={t('quote.expired')} />}
            {!isBooked && !isExpired && (
              <QuoteCountdown expiresAt={quote.expiresAt} />
            )}
          </View>
          {isExpired && (
            <Banner tone="warning" message={t('quote.expiredMessage')} />
          )}
          <View
            role="radiogroup"
            aria-label={t('form.vehicleClass')}
            style={styles.offers}
          >
            {offers.map(offer => (
              <ClassOfferCard
                key={offer.vehicleClass}
                offer={offer}
                quote={quote}
                selected={!isExpired && offer === selectedOffer}
                disabled={isExpired}
                onPress={() => setChosenClass(offer.vehicleClass)}
              />
            ))}
          </View>
          {!isExpired && (
            <Banner
              tone="success"
              message={t(
                trip.flightId
                  ? 'quote.fixedPriceWithFlight'
                  : 'quote.fixedPrice',
              )}
            />
          )}
        </ScrollView>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0 },
  content: { gap: spacing.md, padding: spacing.gutter },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
  offers: { gap: spacing.sm },
});
