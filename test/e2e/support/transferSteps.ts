import { expect } from '@playwright/test';

import { FAKE_DRIVER, postDriverPosition } from '../../../dev/fakes/fakeDriver';

/** Steps of the transfer flow, in the phone's language. */
export function createTransferSteps(page, t) {
  const getButton = key =>
    page.getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) });
  const getSearchBox = () =>
    page.getByRole('textbox', { name: t('transfer:address.searchLabel') });

  async function chooseAddress(field, query, title) {
    await getButton(`transfer:address.${field}`).click();
    await getSearchBox().fill(query);
    await page
      .getByRole('button', { name: new RegExp(`^${title}`) })
      .first()
      .click();
    await expect(getSearchBox()).toBeHidden();
  }

  return {
    getButton,
    getSearchBox,
    chooseAddress,
    getOffers: () =>
      page
        .getByRole('radiogroup', { name: t('transfer:form.vehicleClass') })
        .getByRole('radio'),
    getContinueButton: () =>
      page.getByRole('button', {
        name: new RegExp(
          `^${t('transfer:quote.continue', { vehicleClass: '.+', price: '.+' })}`,
        ),
      }),
    openForm: mode =>
      page.getByRole('tab', { name: t(`home:segments.${mode}`) }).click(),
    chooseAirportRoute: async () => {
      await chooseAddress('pickup', 'mxp', 'Milano Malpensa');
      await chooseAddress('dropOff', 'duomo milano', 'Piazza del Duomo');
    },
    enterFlightNumber: async flightNumber => {
      await getButton('transfer:flightField.label').click();
      await page
        .getByRole('textbox', { name: t('transfer:flightField.inputLabel') })
        .fill(flightNumber);
      await getButton('common:actions.done').click();
    },
    increase: async (field, stepCount) => {
      const name = t('common:stepper.increase', {
        label: t(`transfer:form.${field}`),
      });
      for (let step = 0; step < stepCount; step += 1) {
        await page.getByRole('button', { name }).click();
      }
    },
  };
}

/** Assigns the fake driver and sets off. Returns functions that move the ride on. */
export async function startRide(agent, booking) {
  const bookingId = booking.id;
  let { revision } = await agent.callApi('assignDriver', {
    bookingId,
    expectedRevision: booking.revision,
    ...FAKE_DRIVER,
  });
  const access = await agent.callApi('getDriverAccess', { bookingId });

  async function advanceTo(status) {
    ({ revision } = await agent.callApi('advanceRide', {
      bookingId,
      expectedRevision: revision,
      status,
    }));
  }

  await advanceTo('en_route');
  return {
    advanceTo,
    postPosition: (point, recordedAt = Date.now()) =>
      postDriverPosition(access, { bookingId, ...point, recordedAt }),
  };
}
