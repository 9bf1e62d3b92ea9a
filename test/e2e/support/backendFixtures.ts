import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { TEST_LOGINS } from '../../../dev/seed/logins';
import {
  seedCustomer,
  VERIFIED_IDENTITY,
} from '../../../dev/seed/seedAccounts';
import { seedSavedCard } from '../../../dev/seed/seedSavedCard';
import { connectAdminApp } from '../../../dev/stack/adminApp';
import { createApiClient } from '../../../dev/stack/apiClient';
import { createEmailAddress } from './emails';

export const backendTest = test.extend({
  /** The server's `Database`, with admin access. */
  // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
  database: [({}, provide) => provide(connectAdminApp()), { scope: 'worker' }],

  /** `agent.callApi(operation, input)` calls as the test agent. */
  agent: [
    async ({}, provide) =>
      provide(await createApiClient(TEST_LOGINS.agent.email)),
    { scope: 'worker' },
  ],

  language: ({ locale }, provide) => provide(locale.slice(0, 2)),

  /** Creates a customer that no other test uses. `cardName` selects the saved test card; further options override fields of the user document. */
  createCustomer: ({ database, language }, provide) =>
    provide(
      async ({
        isVerified = true,
        hasSavedCard = true,
        cardName,
        ...fields
      } = {}) => {
        const user = await seedCustomer(database, {
          ...TEST_LOGINS.verifiedCustomer,
          ...(isVerified && VERIFIED_IDENTITY),
          id: randomUUID(),
          email: createEmailAddress(),
          language,
          ...fields,
        });
        const savedCard = hasSavedCard
          ? await seedSavedCard(database, user.id, cardName)
          : undefined;
        const { callApi } = await createApiClient(user.email);
        return { ...user, savedCardId: savedCard?.id, callApi };
      },
    ),

  /** A verified customer with a saved card. */
  customer: async ({ createCustomer }, provide) =>
    provide(await createCustomer()),
});
