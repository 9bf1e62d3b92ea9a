/** Steps of the rental search, in the phone's language. */
export function createRentalSteps(page, t) {
  const getOffer = model =>
    page.getByRole('button', { name: new RegExp(`^${model},`) });

  return {
    getOffer,
    getField: field =>
      page.getByRole('button', {
        name: new RegExp(`^${t(`rental:search.${field}`)},`),
      }),
    getSearchButton: () =>
      page.getByRole('button', { name: t('rental:search.submit') }),
    tickCompare: model =>
      page
        .getByRole('checkbox', {
          name: t('rental:results.compareVehicle', { model }),
        })
        .click(),
    confirmSheet: () =>
      page.getByRole('button', { name: t('common:actions.done') }).click(),

    /** With the period sheet open on the return day, moves the return to 09:00 on the pickup day. */
    selectReturnBeforePickup: async () => {
      await page.getByRole('checkbox', { checked: true }).first().click();
      await page
        .getByRole('radiogroup')
        .last()
        .getByRole('radio', { name: '09:00' })
        .click();
    },
  };
}
