import { FIRESTORE_ORIGIN, PROJECT_ID } from '../stack/addresses';
import { runBrowserTests } from '../stack/browserTests';
import { assertIndexesDeclared } from '../stack/indexUsage';
import { runScript } from '../stack/processes';

void runScript(async () => {
  await runBrowserTests('playwright.config.ts', process.argv.slice(2));
  await assertIndexesDeclared(FIRESTORE_ORIGIN, PROJECT_ID);
});
