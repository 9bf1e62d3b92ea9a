import { connectAdminApp } from '../stack/adminApp';
import { TEST_LOGINS } from './logins';
import { seedAgent, seedCustomer, VERIFIED_IDENTITY } from './seedAccounts';
import { seedCatalogue } from './seedCatalogue';
import { seedSavedCard } from './seedSavedCard';

const DEFAULT_UNIT_COUNT = 3;

/** Does nothing when the emulators were started with the data of an earlier run. */
export async function seedEmulators(
  unitCount = DEFAULT_UNIT_COUNT,
): Promise<void> {
  const database = connectAdminApp();
  const { agent, verifiedCustomer, newCustomer } = TEST_LOGINS;
  if ((await database.getReference('agents', agent.id).get()).exists) {
    return;
  }

  await seedCatalogue(database, unitCount);
  await seedAgent(database, agent);
  await seedCustomer(database, newCustomer);
  await seedCustomer(database, { ...verifiedCustomer, ...VERIFIED_IDENTITY });
  await seedSavedCard(database, verifiedCustomer.id);
}
