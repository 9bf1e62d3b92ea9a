import { ensureProviderCustomer } from '../../../functions/src/wallet/ensureProviderCustomer';
import { saveTestCard } from '../../fakes/payments/saveTestCard';
import { CUSTOMER_ID, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

const saveCard = cardName =>
  saveTestCard(backend.context, CUSTOMER_ID, cardName);
const readFirstCard = async () => (await backend.listAll('savedCards'))[0];
const callOnCard = (operation, card, userId = CUSTOMER_ID) =>
  backend.callAsCustomer(userId, operation, { savedCardId: card.id });
const startCardSetup = () =>
  backend.callAsCustomer(CUSTOMER_ID, 'startCardSetup', { language: 'en' });

/** Whether each card is the default, by its last digits. */
async function readDefaults() {
  const cards = await backend.listAll('savedCards');
  return Object.fromEntries(cards.map(card => [card.last4, card.isDefault]));
}

describe('saving', () => {
  test('keeps the first card as the default', async () => {
    await saveCard('challenged');

    expect(await readDefaults()).toEqual({ 4242: true, 3220: false });
  });

  test('lists a card that was saved twice once', async () => {
    const card = await saveCard('succeeds');

    expect(await backend.listAll('savedCards')).toEqual([
      { ...card, isDefault: true },
    ]);
  });

  test('gives parallel requests one provider customer', async () => {
    const user = await backend.saveCustomer({ id: 'customer-2' });

    const [firstId, secondId] = await Promise.all([
      ensureProviderCustomer(backend.context, user),
      ensureProviderCustomer(backend.context, user),
    ]);

    expect(firstId).toBe(secondId);
  });

  test('refuses the eleventh card setup of an hour', async () => {
    for (let count = 0; count < 10; count += 1) {
      await startCardSetup();
    }

    await expect(startCardSetup()).rejects.toMatchObject({
      code: 'too_many_card_setups',
      details: { limit: 10 },
    });
  });

  test('refuses an eleventh card', async () => {
    const card = await readFirstCard();
    await Promise.all(
      Array.from({ length: 9 }, (_, index) =>
        backend.saveDocument('savedCards', { ...card, id: `card-${index}` }),
      ),
    );

    await expect(startCardSetup()).rejects.toMatchObject({
      code: 'too_many_saved_cards',
      details: { limit: 10 },
    });
  });
});

describe('setDefaultCard', () => {
  test('moves the default', async () => {
    await callOnCard('setDefaultCard', await saveCard('challenged'));

    expect(await readDefaults()).toEqual({ 4242: false, 3220: true });
  });

  test("refuses another customer's card", async () => {
    await backend.saveCustomer({ id: 'customer-2' });

    await expect(
      callOnCard('setDefaultCard', await readFirstCard(), 'customer-2'),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleteSavedCard', () => {
  test('removes every copy of the card at the provider', async () => {
    await callOnCard('deleteSavedCard', await saveCard('succeeds'));

    const { providerCustomerId } = await driver.readCustomer();
    expect(
      await backend.context.paymentProvider.listSavedCards(providerCustomerId),
    ).toEqual([]);
  });

  test('passes the default to the remaining card', async () => {
    const defaultCard = await readFirstCard();
    await saveCard('challenged');

    await callOnCard('deleteSavedCard', defaultCard);

    expect(await readDefaults()).toEqual({ 3220: true });
  });

  test("leaves another customer's card alone", async () => {
    await backend.saveCustomer({ id: 'customer-2' });

    await callOnCard('deleteSavedCard', await readFirstCard(), 'customer-2');

    expect(await readDefaults()).toEqual({ 4242: true });
  });

  test('refuses the card that holds a deposit, and names the rental', async () => {
    const card = await readFirstCard();
    const { reference } = await driver.handOver(await driver.bookRental());
    await saveCard('challenged');

    await expect(callOnCard('deleteSavedCard', card)).rejects.toMatchObject({
      code: 'card_needed_for_rental',
      details: { reference },
    });
  });

  test("finishes on a retry after the provider's reply was lost", async () => {
    const card = await readFirstCard();
    backend.context.paymentProvider.injectFault({
      method: 'deleteSavedCard',
      timing: 'after',
    });
    await expect(callOnCard('deleteSavedCard', card)).rejects.toMatchObject({
      kind: 'unavailable',
    });

    await callOnCard('deleteSavedCard', card);

    expect(await readDefaults()).toEqual({});
  });
});
