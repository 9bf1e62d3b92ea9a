import { describeChatCard } from './describeChatCard';

const subject = { bookingId: 'booking-1', reference: 'K7M2QX' };
const confirmation = {
  ...subject,
  kind: 'booking_confirmed',
  pickupAt: Date.parse('2027-07-05T08:00Z'),
};

test('gives the pickup in Italy time in English', () => {
  expect(describeChatCard(confirmation, 'en').body).toBe(
    'You’re all set. Pickup is on Monday 5 July at 10:00, Italy time.',
  );
});

test('gives the pickup in Italy time in Italian', () => {
  expect(describeChatCard(confirmation, 'it').body).toBe(
    'È tutto pronto. Ti aspettiamo lunedì 5 luglio alle 10:00, ora italiana.',
  );
});

test('calls a cancellation without a fee free', () => {
  expect(
    describeChatCard(
      { ...subject, kind: 'booking_cancelled', feeCents: 0 },
      'en',
    ).body,
  ).toBe('Your booking has been cancelled free of charge.');
});

test('names the fee of a late cancellation', () => {
  expect(
    describeChatCard(
      { ...subject, kind: 'booking_cancelled', feeCents: 6_000 },
      'en',
    ).body,
  ).toBe(
    'Your booking has been cancelled, with a late cancellation fee of €60.00.',
  );
});
