import type { Booking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useStatusLabel } from '../hooks/useStatusLabel';

const DOT_SIZE = 10;

export function BookingTimeline({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const styles = useStyles();
  const { formatRelativeDateTime } = useFormatters();
  const getStatusLabel = useStatusLabel(booking);
  const lastIndex = booking.statusHistory.length - 1;

  return (
    <Section title={t('timeline.title')}>
      <Card style={styles.card}>
        {booking.statusHistory.map(({ status, changedAt, actor }, index) => (
          <View key={status} accessible style={styles.entry}>
            <View style={styles.rail}>
              <View
                style={[styles.dot, index === lastIndex && styles.currentDot]}
              />
              {index < lastIndex && <View style={styles.line} />}
            </View>
            <View
              style={[styles.texts, index < lastIndex && styles.spacedTexts]}
            >
              <Text variant="bodyMedium">
                {status === 'pending_payment'
                  ? t('timeline.created')
                  : getStatusLabel(status)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`timeline.changedBy.${actor.role}`, {
                  time: formatRelativeDateTime(changedAt),
                })}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  currentDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.md },
}));
