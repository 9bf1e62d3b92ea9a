import { formatFullName, type User } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { requireData } from '../core/database';

/** Resolves to the user's `providerCustomerId`, and creates it on first use. Never call it inside a transaction. */
export async function ensureProviderCustomer(
  {
    database,
    paymentProvider,
  }: Pick<ServerContext, 'database' | 'paymentProvider'>,
  user: User,
): Promise<string> {
  if (user.providerCustomerId) {
    return user.providerCustomerId;
  }

  const createdId = await paymentProvider.createCustomer({
    email: user.email,
    fullName: formatFullName(user),
  });
  const reference = database.getReference('users', user.id);
  const storedId = await database.runTransaction(async transaction => {
    const { providerCustomerId } = requireData(
      await transaction.get(reference),
    );
    if (providerCustomerId) {
      return providerCustomerId;
    }
    transaction.update(reference, { providerCustomerId: createdId });
    return createdId;
  });

  // A parallel request stored its own customer first.
  if (storedId !== createdId) {
    await paymentProvider.deleteCustomer(createdId);
  }
  return storedId;
}
