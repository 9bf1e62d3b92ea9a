import { randomUUID } from 'node:crypto';

import { getEarliestStartMonth } from '@corsia/domain';

import { buildSubscriptionTerms } from '../../factories/subscription';
import { getButton } from './accountSteps';
import { startRide } from './transferSteps';

/** Steps of the Club tab, Book again and the subscription form, in the phone's language. */
export function createClubSteps(page, t) {
  const getSlider = () =>
    page.getByRole('slider', { name: t('subscription:form.duration') });

  return {
    openClub: () =>
      page.getByRole('tab', { name: t('common:tabs.club') }).click(),
    getRedeemButton: () =>
      page
        .getByRole('button', {
          name: new RegExp(`^${t('club:redeem.action')}:`),
        })
        .first(),
    confirmRedemption: () =>
      getButton(
        page,
        t('club:redeem.confirm', {
          points: t('club:points', { count: 900, points: '900' }),
        }),
      ).click(),
    openSubscriptionForm: () =>
      page.getByRole('tab', { name: t('home:segments.subscription') }).click(),
    requestQuote: () => getButton(page, t('subscription:form.submit')).click(),
    async dragSliderToEnd() {
      const { width, height } = await getSlider().boundingBox();
      await getSlider().dragTo(getSlider(), {
        targetPosition: { x: width - 1, y: height / 2 },
      });
    },
    getBookAgainContinueButton: () =>
      page.getByRole('button', {
        name: new RegExp(`^${t('bookAgain:continue', { price: '' })}`),
      }),
  };
}

export function handOverRental(agent, booking, overrides = {}) {
  return agent.callApi('handOverRental', {
    bookingId: booking.id,
    expectedRevision: booking.revision,
    odometerKm: 10_000,
    depositMethod: 'desk',
    isContractSignedOnPaper: true,
    ...overrides,
  });
}

export async function completeRental(agent, booking) {
  const { revision } = await handOverRental(agent, booking);
  await agent.callApi('returnRental', {
    bookingId: booking.id,
    expectedRevision: revision,
    odometerKm: 10_100,
    charges: [],
  });
}

export async function completeRide(agent, booking) {
  const { advanceTo } = await startRide(agent, booking);
  for (const status of ['arrived', 'in_progress', 'completed']) {
    await advanceTo(status);
  }
}

export function requestSubscription(customer, overrides = {}) {
  return customer.callApi('submitSubscriptionRequest', {
    requestId: randomUUID(),
    ...buildSubscriptionTerms({
      startMonth: getEarliestStartMonth(Date.now()),
      ...overrides,
    }),
  });
}

export function quoteSubscription(agent, request, monthlyFeeCents) {
  return agent.callApi('answerSubscriptionRequest', {
    subscriptionRequestId: request.id,
    monthlyFeeCents,
  });
}
